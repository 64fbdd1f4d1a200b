import {DATA_VERSION, FIRST_DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {parseDocument} from '@postnook/domain/migrations/parseDocument';
import {recipientSchema, type Recipient} from '@postnook/domain/recipients/recipient';
import type {AppError} from '@postnook/domain/shared/errors';
import {MINUTE_MS, SECOND_MS} from '@postnook/domain/shared/time';
import {z} from 'zod';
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

const rosterFileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  dataVersion: z.number().default(FIRST_DATA_VERSION),
  cursor: z.number(),
  recipients: z.custom<Recipient[]>(Array.isArray),
});

/** Recipients as the server reported them at `readAt` or later. */
interface RosterChanges {
  recipients: Recipient[];
  readAt: number;
}

interface RosterState {
  recipientsById: ReadonlyMap<string, Recipient>;
  /** True once the whole roster is here, from the device or from the server. */
  isLoaded: boolean;
  error: AppError | null;
}

interface RosterSyncDependencies {
  scope: Scope;
  backend: Pick<Backend, 'runWithTimeout' | 'subscribeToSource'>;
  /** A university's roster exceeds what Android's AsyncStorage can hold, so it is a file. */
  cacheFiles: FileStore;
  reportError(error: unknown): void;
  getTime?: () => number;
}

export function getRosterFileName(orgId: string): string {
  return `roster-${orgId}.json`;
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
  const fileName = getRosterFileName(scope.orgId);
  let cursor = 0;
  let unfinishedFetch: RosterChanges | undefined;

  async function loadFile(): Promise<void> {
    const bytes = await cacheFiles.readFile(fileName);
    if (!bytes) return;
    const file = rosterFileSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    const isCurrent = file.dataVersion === DATA_VERSION;
    const recipients = isCurrent
      ? file.recipients
      : file.recipients.map(recipient => parseDocument('recipients', recipient.id, recipient, recipientSchema));
    // An app of another version may have left out recipients that it could not read, so all are fetched again.
    cursor = isCurrent ? file.cursor : 0;
    store.setState({recipientsById: new Map(recipients.map(recipient => [recipient.id, recipient])), isLoaded: true});
  }

  /** Merges the changes, and saves the roster when anything is new. */
  function applyChanges({recipients: changedRecipients, readAt}: RosterChanges): void {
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

    const file = {version: FORMAT_VERSION, dataVersion: DATA_VERSION, cursor, recipients: [...recipientsById.values()]};
    cacheFiles.writeFile(fileName, new TextEncoder().encode(JSON.stringify(file))).catch(reportError);
  }

  /** After a failure, the next call continues behind the pages that were already fetched. */
  async function fetchChanges(): Promise<RosterChanges> {
    const changes = unfinishedFetch ?? {recipients: [], readAt: getTime()};
    unfinishedFetch = undefined;
    try {
      for (;;) {
        const fetchPage = () => fetchChangedRecipients(scope, cursor, changes.recipients.at(-1));
        const page = await backend.runWithTimeout(fetchPage, PAGE_TIMEOUT_MS);
        changes.recipients.push(...page);
        if (page.length < ROSTER_PAGE_SIZE) return changes;
      }
    } catch (error) {
      unfinishedFetch = changes;
      throw error;
    }
  }

  /** Loads the saved roster, catches up and then listens for changes. Returns the function that stops it. */
  function start(): () => void {
    let isActive = true;
    let cancelSync = () => {};

    async function synchronize(): Promise<void> {
      try {
        const changes = await fetchChanges();
        if (!isActive) return;
        applyChanges(changes);
        cancelSync = backend.subscribeToSource(
          watchChangedRecipients(scope, cursor),
          recipients => applyChanges({recipients, readAt: getTime()}),
          error => store.setState({error}),
        );
      } catch (error) {
        if (!isActive) return;
        store.setState({error: convertToAppError(error)});
        const timer = setTimeout(() => void synchronize(), RETRY_DELAY_MS);
        cancelSync = () => clearTimeout(timer);
      }
    }

    void loadFile().catch(reportError).then(synchronize);
    return () => {
      isActive = false;
      cancelSync();
    };
  }

  return {store, start, refresh: async () => applyChanges(await fetchChanges())};
}

export type RosterSync = ReturnType<typeof createRosterSync>;
