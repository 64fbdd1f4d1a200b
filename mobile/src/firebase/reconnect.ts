import {disableNetwork, enableNetwork, type Firestore} from 'firebase/firestore';

/**
 * Restarts Firestore's streams and resets their backoff, which reaches 90 s. On React Native the SDK has no connectivity
 * monitor to do this. Both calls are queued at once, so that no later read can run while the network is disabled.
 */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
