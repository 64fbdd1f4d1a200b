import {randomUUID} from 'node:crypto';
import type {Callable, CallableRequest} from '@postnook/domain/shared/callable';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import {getFirestore} from 'firebase-admin/firestore';
import {deleteApp} from 'firebase/app';
import {connectAuthEmulator, inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {callFunction} from '@app/firebase/callables';
import {createFirebaseClient} from '@app/firebase/client';
import {EMULATOR_FIREBASE_OPTIONS} from '../app/emulatorClient';
import {LOOPBACK_HOST, PORTS} from '../config';
import {getEmulatorApp} from '../functions/emulatorApp';
import {startFirestoreRecorder} from './firestoreRecorder';
import {TEST_PASSWORD} from './password';
import {startTestBackend} from './testBackend';

/** The emulator scans a whole collection for each query, so on a large one the app's own timeouts would expire. */
const CALL_TIMEOUT_MS = 30 * MINUTE_MS;

/**
 * Serves the real functions from this process, and records the Firestore traffic of the server and of each client.
 * It must run before anything else in the process opens Firestore.
 */
export async function startRecordedBackend() {
  const recorder = await startFirestoreRecorder();
  const adminApp = getEmulatorApp();
  // The Admin SDK reads this variable once, when it creates the app's Firestore instance.
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${recorder.port}`;
  const serverFirestore = getFirestore(adminApp);
  const backend = await startTestBackend();

  /** Returns a Firebase client of its own, as one phone has, signed in as `staffUser`. */
  async function connectClient(staffUser: StaffUser) {
    const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, inMemoryPersistence, randomUUID());
    connectAuthEmulator(firebase.auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, {disableWarnings: true});
    connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, recorder.port);
    connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, backend.port);
    await signInWithEmailAndPassword(firebase.auth, staffUser.email, TEST_PASSWORD);
    return {
      firebase,
      staffUser,
      scope: {firestore: firebase.firestore, orgId: staffUser.orgId},
      call: <Contract extends Callable>(contract: Contract, request: CallableRequest<Contract>) =>
        callFunction(firebase.functions, {...contract, timeoutMs: CALL_TIMEOUT_MS}, request),
      disconnect: () => deleteApp(firebase.app),
    };
  }

  async function stop(): Promise<void> {
    await backend.stop();
    await serverFirestore.terminate();
    recorder.stop();
  }

  return {server: backend.getServer(), recorder, connectClient, stop};
}

export type RecordedBackend = Awaited<ReturnType<typeof startRecordedBackend>>;
export type RecordedClient = Awaited<ReturnType<RecordedBackend['connectClient']>>;
