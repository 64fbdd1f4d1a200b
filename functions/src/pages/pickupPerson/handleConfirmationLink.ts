import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {enqueueDesignationEmails} from '../../pickups/pickupPersonEmails';
import {readRecipient, writeRecipient} from '../../recipients/recipientWriter';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo} from '../../shared/pageLinks';
import {SPENT_LINK_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {isTokenSpent, spendToken} from '../spentTokens';
import {
  NO_PERSON_PAGE,
  PERSON_UNAVAILABLE_PAGE,
  buildConfirmDesignationPage,
  buildConfirmRemovalPage,
  buildDesignatedPage,
} from './pickupPersonPages';

interface Designation {
  recipient: Recipient;
  currentPerson: Recipient | null;
  /** `null` when the link removes the current person. */
  newPerson: Recipient | null;
}

async function readDesignation(
  dependencies: Dependencies,
  transaction: Transaction,
  {orgId, recipientId, pickupPersonId}: LinkTo<'confirm_pickup_person'>,
): Promise<Designation> {
  const readPerson = (id: string | null) => (id ? readRecipient(dependencies, transaction, orgId, id) : null);
  const recipient = await readRecipient(dependencies, transaction, orgId, recipientId);
  return {
    recipient,
    currentPerson: await readPerson(recipient.designatedPickupId),
    newPerson: await readPerson(pickupPersonId),
  };
}

function buildResultPage(person: Recipient | null): Page {
  return person ? buildDesignatedPage(person) : NO_PERSON_PAGE;
}

function buildConfirmationPage({recipient, currentPerson, newPerson}: Designation): Page {
  if (newPerson) return buildConfirmDesignationPage(recipient, newPerson, currentPerson);
  return currentPerson ? buildConfirmRemovalPage(currentPerson) : NO_PERSON_PAGE;
}

export function handleConfirmationLink(
  dependencies: Dependencies,
  {token, form}: PageRequest,
  link: LinkTo<'confirm_pickup_person'>,
): Promise<Page> {
  return dependencies.database.firestore.runTransaction(async transaction => {
    const designation = await readDesignation(dependencies, transaction, link);
    const {recipient, currentPerson, newPerson} = designation;
    if (newPerson?.archived) return PERSON_UNAVAILABLE_PAGE;
    // This precedes the token's state, so that a double press shows the result.
    if (newPerson?.id === currentPerson?.id) return buildResultPage(newPerson);
    if (await isTokenSpent(dependencies, transaction, token)) return SPENT_LINK_PAGE;
    if (!form) return buildConfirmationPage(designation);
    const {pickupPersonId} = link;
    writeRecipient(dependencies, transaction, {...recipient, designatedPickupId: pickupPersonId, designatedBy: 'link'});
    spendToken(dependencies, transaction, token);
    enqueueDesignationEmails(dependencies, transaction, recipient, pickupPersonId);
    return buildResultPage(newPerson);
  });
}
