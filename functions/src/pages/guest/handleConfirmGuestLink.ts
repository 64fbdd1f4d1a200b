import {writeGuest} from '../../guests/guestWriter';
import {enqueueDesignationEmails} from '../../pickups/pickupPersonEmails';
import {readRecipient} from '../../recipients/recipientWriter';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo} from '../../shared/pageLinks';
import {DATE_PASSED_PAGE} from '../away/awayPages';
import {SPENT_LINK_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {buildDesignatedPage} from '../pickupPerson/pickupPersonPages';
import {isTokenSpent, spendToken} from '../spentTokens';
import {buildConfirmGuestPage} from './guestPages';

export async function handleConfirmGuestLink(
  dependencies: Dependencies,
  pageRequest: PageRequest,
  {orgId, recipientId, name, guestUntil}: LinkTo<'confirm_guest'>,
): Promise<Page> {
  const {token, form} = pageRequest;
  if (guestUntil !== null && guestUntil < dependencies.getTime()) return DATE_PASSED_PAGE;
  const id = `guest-${token.id}`;

  return dependencies.database.firestore.runTransaction(async transaction => {
    const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
    const {designatedPickupId: personId} = recipient;
    const currentPerson = personId ? await readRecipient(dependencies, transaction, orgId, personId) : null;
    // This precedes the token's state, so that a double press shows the result.
    if (currentPerson?.id === id) return buildDesignatedPage(currentPerson);
    if (await isTokenSpent(dependencies, transaction, token)) return SPENT_LINK_PAGE;
    if (!form) return buildConfirmGuestPage(pageRequest, {name, guestUntil}, currentPerson);

    const guest = writeGuest(dependencies, transaction, recipient, {id, name, guestUntil, designatedBy: 'link'});
    spendToken(dependencies, transaction, token);
    enqueueDesignationEmails(dependencies, transaction, recipient, id);
    return buildDesignatedPage(guest);
  });
}
