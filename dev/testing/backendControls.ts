import {randomUUID} from 'node:crypto';
import type {Item} from '@postnook/domain/items/item';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {CALLABLE_HANDLERS} from '@postnook/functions/features';
import {saveExpectedPickup} from '@postnook/functions/pickups/expectedPickups';
import {sendMonthlyReports} from '@postnook/functions/reports/sendMonthlyReports';
import {getOrganisation} from '@postnook/functions/shared/database';
import type {FakeExtraction} from '../FakeLabelExtractor';
import {addItemsInBatch} from './addItemsInBatch';
import {runRetryJob} from './emails';
import {createFixtures} from './fixtures';
import {TEST_PASSWORD} from './password';
import type {TestServer} from './testServer';

/** What a test of the app can do behind its back. Parameters and results are JSON, to cross a process boundary. */
export function createBackendControls(
  {dependencies, inbox, clock, extractor, waitForDeliveries}: TestServer,
  orgId: string,
) {
  return {
    ...createFixtures(dependencies, orgId),
    addItemsInBatch: (items: Partial<Item>[]) => addItemsInBatch(dependencies, orgId, items),
    addExpectedPickup: (recipient: Recipient, items: Item[], createdAt: number) =>
      saveExpectedPickup(dependencies, recipient, items, createdAt),

    /** Creates an account with TEST_PASSWORD and no organisation, and returns its address. */
    async addAccount(claims: object = {}): Promise<{email: string}> {
      const email = `${randomUUID()}@example.com`;
      const {uid} = await dependencies.auth.createUser({email, password: TEST_PASSWORD});
      await dependencies.auth.setCustomUserClaims(uid, claims);
      return {email};
    },

    /** Calls a function as the staff member `staffId`, as another phone would. */
    async callAs(staffId: string, name: string, request: object): Promise<unknown> {
      const handler = CALLABLE_HANDLERS.find(({contract}) => contract.name === name);
      if (!handler) throw new Error(`No callable is named ${name}`);
      return handler.run(dependencies, {uid: staffId, orgId}, request).finally(waitForDeliveries);
    },

    async updateOrganisation(fields: Partial<Organisation>): Promise<void> {
      await dependencies.database.organisations.doc(orgId).update(fields);
    },

    async getEmails() {
      await waitForDeliveries();
      return inbox.emails.map(({address, subject = '', text = '', html}) => ({
        address,
        subject,
        text,
        html: html || '',
      }));
    },
    /** Retries the delayed e-mails, as the scheduled function would. */
    runRetryJob: () => waitForDeliveries().then(() => runRetryJob({dependencies, clock})),
    async runMonthlyReportJob(): Promise<void> {
      await sendMonthlyReports(dependencies, await getOrganisation(dependencies.database, orgId));
      await waitForDeliveries();
    },
    setSmtpReplyCode: async (replyCode: number) => inbox.setReplyPolicy(() => replyCode),
    /** Makes the mail server give no reply to any message. */
    suspendSmtpReplies: async () => inbox.setReplyPolicy(() => new Promise(() => {})),
    enqueueExtractions: async (...extractions: FakeExtraction[]) => extractor.enqueue(...extractions),
    getWarmUpCount: async () => extractor.warmUpCount,
    advanceServerClock: async (durationMs: number) => clock.advance(durationMs),

    /** Stops the server's clock at `time`. */
    setServerTime: async (time: number) => clock.setTime(time),

    async setExtractionTimeout(timeoutMs: number): Promise<void> {
      dependencies.extractionTimeoutMs = timeoutMs;
    },
  };
}

export type BackendControls = ReturnType<typeof createBackendControls>;
