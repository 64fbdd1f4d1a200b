import type {Organisation} from '@postnook/domain/organisations/organisation';
import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import {finishShelfCheck} from '@postnook/functions/shelves/finishShelfCheck';
import {buildShelfItemsQuery} from '@postnook/functions/shelves/shelfItems';

const CHECKS = [
  {shelf: 'A1', dayCount: 0, missingCount: 1},
  {shelf: 'A2', dayCount: 1, missingCount: 0},
  {shelf: 'B1', dayCount: 6, missingCount: 0},
];

/** Checks a few shelves through the callable, and leaves one package missing. */
export async function seedShelfChecks(dependencies: Dependencies, organisation: Organisation, staffUser: StaffUser) {
  const identity = {uid: staffUser.id, orgId: organisation.id};
  for (const {shelf, dayCount, missingCount} of CHECKS) {
    const reference = {mailroomId: FIRST_MAILROOM_ID, shelf};
    const {docs} = await buildShelfItemsQuery(dependencies.database, organisation, reference).get();
    const observations = docs.map((snapshot, index) => ({
      itemId: snapshot.id,
      shelfVersion: snapshot.data().shelfVersion,
      isSeen: index >= missingCount,
    }));
    const getTime = () => dependencies.getTime() - dayCount * DAY_MS;
    await finishShelfCheck.run({...dependencies, getTime}, identity, {...reference, observations});
  }
}
