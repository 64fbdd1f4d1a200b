import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {enqueueEmail} from '../../outbox/enqueueEmail';
import {readRecipient, writeRecipient} from '../../recipients/recipientWriter';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo, PageToken} from '../../shared/pageLinks';
import {SPENT_LINK_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {readTokenState, spendToken} from '../spentTokens';
import {pickupPersonChangedEmail} from './pickupPersonEmails';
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

/** Stores the designation, and enqueues a notice to the recipient, the new person and the replaced one. */
function writeDesignation(
  dependencies: Dependencies,
  transaction: Transaction,
  token: PageToken,
  {recipient, currentPerson, newPerson}: Designation,
): void {
  writeRecipient(dependencies, transaction, {...recipient, designatedPickupId: newPerson?.id ?? null});
  spendToken(dependencies, transaction, token);

  const enqueueNotice = (addressee: Recipient | null, person: Recipient | null) => {
    if (!addressee || !person) return;
    enqueueEmail(dependencies, transaction, {
      id: `pickup-person-${token.id}-${addressee.id}`,
      orgId: recipient.orgId,
      content: pickupPersonChangedEmail.buildContent({
        addresseeId: addressee.id,
        recipientId: recipient.id,
        pickupPersonId: person.id,
        isRemoved: person !== newPerson,
      }),
    });
  };
  enqueueNotice(recipient, newPerson ?? currentPerson);
  enqueueNotice(newPerson, newPerson);
  enqueueNotice(currentPerson, currentPerson);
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
    const {currentPerson, newPerson} = designation;
    if (newPerson?.archived) return PERSON_UNAVAILABLE_PAGE;
    // This precedes the token's state, so that a double press shows the result.
    if (newPerson?.id === currentPerson?.id) return buildResultPage(newPerson);
    if ((await readTokenState(dependencies, transaction, token)) !== 'usable') return SPENT_LINK_PAGE;
    if (!form) return buildConfirmationPage(designation);
    writeDesignation(dependencies, transaction, token, designation);
    return buildResultPage(newPerson);
  });
}
