import type {Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {deliverEmails, enqueueEmail} from '../../mail/outbox';
import {readRecipient, writeRecipient} from '../../recipients/recipientWriter';
import type {Dependencies} from '../../shared/dependencies';
import type {LinkTo, PageToken} from '../links';
import {SPENT_LINK_PAGE} from '../noticePages';
import type {Page, PageRequest} from '../page';
import {readTokenState, spendToken} from '../spentTokens';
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

/** Stores the designation, and returns the ids of the e-mails to the recipient, the new person and the replaced one. */
function writeDesignation(
  dependencies: Dependencies,
  transaction: Transaction,
  token: PageToken,
  {recipient, currentPerson, newPerson}: Designation,
): string[] {
  writeRecipient(dependencies, transaction, {...recipient, designatedPickupId: newPerson?.id ?? null});
  spendToken(dependencies, transaction, token);

  const enqueueNotice = (addressee: Recipient | null, person: Recipient | null) => {
    if (!addressee || !person) return [];
    return enqueueEmail(dependencies, transaction, {
      id: `pickup-person-${token.id}-${addressee.id}`,
      orgId: recipient.orgId,
      content: {
        kind: 'pickup_person_changed',
        addresseeId: addressee.id,
        recipientId: recipient.id,
        pickupPersonId: person.id,
        isRemoved: person !== newPerson,
      },
    });
  };
  return [
    enqueueNotice(recipient, newPerson ?? currentPerson),
    enqueueNotice(newPerson, newPerson),
    enqueueNotice(currentPerson, currentPerson),
  ].flat();
}

function buildResultPage(person: Recipient | null): Page {
  return person ? buildDesignatedPage(person) : NO_PERSON_PAGE;
}

function buildConfirmationPage({recipient, currentPerson, newPerson}: Designation): Page {
  if (newPerson) return buildConfirmDesignationPage(recipient, newPerson, currentPerson);
  return currentPerson ? buildConfirmRemovalPage(currentPerson) : NO_PERSON_PAGE;
}

export async function handleConfirmationLink(
  dependencies: Dependencies,
  {token, form}: PageRequest,
  link: LinkTo<'confirm_pickup_person'>,
): Promise<Page> {
  const {page, emailIds = []} = await dependencies.database.firestore.runTransaction(
    async (transaction): Promise<{page: Page; emailIds?: string[]}> => {
      const designation = await readDesignation(dependencies, transaction, link);
      const {currentPerson, newPerson} = designation;
      if (newPerson?.archived) return {page: PERSON_UNAVAILABLE_PAGE};
      // This precedes the token's state, so that a double press shows the result.
      if (newPerson?.id === currentPerson?.id) return {page: buildResultPage(newPerson)};
      if ((await readTokenState(dependencies, transaction, token)) !== 'usable') return {page: SPENT_LINK_PAGE};
      if (!form) return {page: buildConfirmationPage(designation)};
      return {
        page: buildResultPage(newPerson),
        emailIds: writeDesignation(dependencies, transaction, token, designation),
      };
    },
  );
  await deliverEmails(dependencies, emailIds);
  return page;
}
