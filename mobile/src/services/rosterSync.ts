import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {AppError} from '@postnook/domain/shared/errors';
import {MINUTE_MS, SECOND_MS} from '@postnook/domain/shared/time';
import {createStore} from 'zustand/vanilla';
import type {Scope} from '@app/firebase/documents';
import {convertToAppError} from '@app/firebase/errors';
import {ROSTER_PAGE_SIZE, fetchChangedRecipients, watchChangedRecipients} from '@app/repositories/roster';
import type {Backend} from './backend';
import type {FileStore} from './services';

const FORMAT_VERSION = 1;
const PAGE_TIMEOUT_MS = MINUTE_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;
/** A write can commit some time after its `updatedAt`, so the cursor stays this far behind the present. */
const COMMIT_LAG_MS = 2 * MINUTE_MS;

interface RosterFile {
  version: number;
  cursor: number;
  recipients: Recipient[];
}

interface RosterState {
  recipientsById: ReadonlyMap<string, Recipient>;
  /** True once the whole roster is here, from the device or from the server. */
  isLoaded: boolean;
  error: AppError | null;
}

interface RosterSyncDependencies {
  scope: Scope;
  backend: Pick<Backend, 'runWithTimeout' | 'watch'>;
  /** A university's roster exceeds what Android's AsyncStorage can hold, so it is a file. */
  cacheFiles: FileStore;
  reportError(error: unknown): void;
  getTime?: () => number;
}

/** Keeps a copy of the organisation's recipients on the device, and fetches only those that changed. */
export function createRosterSync({
  scope,
  backend,
  cacheFiles,
  reportError,
  getTime = Date.now,
}: RosterSyncDependencies) {
  const store = createStore<RosterState>(() => ({recipientsById: new Map(), isLoaded: false, error: null}));
  const fileName = `roster-${scope.orgId}.json`;
  let cursor = 0;

  async function loadFile(): Promise<void> {
    const bytes = await cacheFiles.readFile(fileName);
    if (!bytes) return;
    const file: RosterFile = JSON.parse(new TextDecoder().decode(bytes));
    if (file.version !== FORMAT_VERSION) return;
    cursor = file.cursor;
    store.setState({
      recipientsById: new Map(file.recipients.map(recipient => [recipient.id, recipient])),
      isLoaded: true,
    });
  }

  /** Merges recipients that the server reported as of `readAt`, and saves the roster when anything is new. */
  function applyChanges(changedRecipients: Recipient[], readAt: number): void {
    const {isLoaded, recipientsById: previous} = store.getState();
    if (isLoaded && changedRecipients.length === 0) return store.setState({error: null});

    const recipientsById = new Map(previous);
    let newestUpdate = cursor;
    for (const recipient of changedRecipients) {
      recipientsById.set(recipient.id, recipient);
      newestUpdate = Math.max(newestUpdate, recipient.updatedAt);
    }
    cursor = Math.max(cursor, Math.min(newestUpdate, readAt - COMMIT_LAG_MS));
    store.setState({recipientsById, isLoaded: true, error: null});

    const file: RosterFile = {version: FORMAT_VERSION, cursor, recipients: [...recipientsById.values()]};
    cacheFiles.writeFile(fileName, new TextEncoder().encode(JSON.stringify(file))).catch(reportError);
  }

  async function fetchAllChanges(): Promise<Recipient[]> {
    const recipients: Recipient[] = [];
    for (;;) {
      const fetchPage = () => fetchChangedRecipients(scope, cursor, recipients.at(-1));
      const page = await backend.runWithTimeout(fetchPage, PAGE_TIMEOUT_MS);
      recipients.push(...page);
      if (page.length < ROSTER_PAGE_SIZE) return recipients;
    }
  }

  async function refresh(): Promise<void> {
    const readAt = getTime();
    applyChanges(await fetchAllChanges(), readAt);
  }

  /** Loads the saved roster, catches up and then listens for changes. Returns the function that stops it. */
  function start(): () => void {
    let isActive = true;
    let stopWaiting = () => {};

    async function synchronize(): Promise<void> {
      try {
        const readAt = getTime();
        const changedRecipients = await fetchAllChanges();
        if (!isActive) return;
        applyChanges(changedRecipients, readAt);
        stopWaiting = backend.watch(
          watchChangedRecipients(scope, cursor),
          recipients => applyChanges(recipients, getTime()),
          error => store.setState({error}),
        );
      } catch (error) {
        if (!isActive) return;
        store.setState({error: convertToAppError(error)});
        const timer = setTimeout(() => void synchronize(), RETRY_DELAY_MS);
        stopWaiting = () => clearTimeout(timer);
      }
    }

    void loadFile().catch(reportError).then(synchronize);
    return () => {
      isActive = false;
      stopWaiting();
    };
  }

  return {store, start, refresh};
}

export type RosterSync = ReturnType<typeof createRosterSync>;
