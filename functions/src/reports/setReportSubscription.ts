import {getCalendarMonth} from '@postnook/domain/analytics/period';
import {setReportSubscriptionCallable} from '@postnook/domain/reports/callables';
import {getOrganisation, getOwnedDocument} from '../shared/database';
import {defineHandler} from '../shared/handler';

export const setReportSubscription = defineHandler(
  setReportSubscriptionCallable,
  async ({database, getTime}, {id: staffId, orgId}, {isSubscribed}) => {
    const {timeZone} = await getOrganisation(database, orgId);
    const reference = database.staffUsers.doc(staffId);
    await database.firestore.runTransaction(async transaction => {
      const {nextReportMonth} = getOwnedDocument(await transaction.get(reference), orgId);
      // A repeat keeps the stored month, whose report may be due.
      const month = nextReportMonth ?? getCalendarMonth(getTime(), timeZone);
      transaction.update(reference, {nextReportMonth: isSubscribed ? month : null});
    });
    return {};
  },
);
