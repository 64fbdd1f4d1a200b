import type {Organisation} from '@postnook/domain/organisations/organisation';
import pMap from 'p-map';
import type {Dependencies} from '../shared/dependencies';
import {readPages} from '../shared/paging';

const PAGE_SIZE = 50;
const CONCURRENCY = 5;

/** Runs `runForOrganisation` for every organisation. A failure is logged and does not stop the others. */
export async function forEachOrganisation(
  {database, logger}: Dependencies,
  runForOrganisation: (organisation: Organisation) => Promise<void>,
): Promise<void> {
  async function runAndLogFailure(organisation: Organisation) {
    try {
      await runForOrganisation(organisation);
    } catch (error) {
      logger.error('Scheduled job failed for an organisation', {orgId: organisation.id, error: String(error)});
    }
  }

  for await (const organisations of readPages(database.organisations, PAGE_SIZE)) {
    await pMap(organisations, runAndLogFailure, {concurrency: CONCURRENCY});
  }
}
