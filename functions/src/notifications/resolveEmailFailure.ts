import {resolveEmailFailureCallable} from '@postnook/domain/notifications/callables';
import {clearEmailFailure} from '@postnook/domain/items/itemTransitions';
import {AppError} from '@postnook/domain/shared/errors';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {getOutbox} from '../outbox/outboxEntry';
import {dismissEntry, requeueEntry} from '../outbox/undeliveredEmails';
import {defineHandler} from '../shared/handler';

export const resolveEmailFailure = defineHandler(resolveEmailFailureCallable, (dependencies, {orgId}, request) => {
  const {database} = dependencies;
  const {emailId, itemId, action} = request;

  return database.firestore.runTransaction(async transaction => {
    const entry = (await transaction.get(getOutbox(database).doc(emailId))).data();
    if (entry?.orgId === orgId) {
      await (action === 'resend' ? requeueEntry : dismissEntry)(dependencies, transaction, entry);
      return {};
    }
    if (!itemId) throw new AppError('not_found', `Outbox entry ${emailId} does not exist in organisation ${orgId}`);

    // An item can show a failure for longer than the outbox keeps its entry.
    const item = await readItem(dependencies, transaction, orgId, itemId);
    if (action === 'resend') throw new AppError('email_expired', `Outbox entry ${emailId} is past its retention`);
    writeItemChanges(dependencies, transaction, clearEmailFailure(item, emailId));
    return {};
  });
});
