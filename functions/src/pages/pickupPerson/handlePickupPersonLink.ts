import type {Recipient} from '@postnook/domain/recipients/recipient';
import {emailSchema} from '@postnook/domain/shared/fields';
import {HOUR_MS} from '@postnook/domain/shared/time';
import {replaceEmail} from '../../outbox/replaceEmail';
import {getOwnedDocument, type Database} from '../../shared/database';
import type {Dependencies} from '../../shared/dependencies';
import {createPageUrl} from '../../shared/pageLinks';
import {buildQuery} from '../../shared/query';
import {padResponseTime} from '../../shared/responseTime';
import type {Page, PageRequest} from '../page';
import {getSubmissionId} from '../submission';
import {withRateLimit, type PageRateLimit} from '../withRateLimit';
import {pickupPersonConfirmationEmail} from '../../pickups/pickupPersonEmails';
import {
  CHECK_INBOX_FOR_REMOVAL_PAGE,
  CHECK_INBOX_PAGE,
  NO_PERSON_PAGE,
  buildPickupPersonFormPage,
} from './pickupPersonPages';

const PICKUP_PERSON_LIMIT: PageRateLimit = {name: 'pickup-person', maxCount: 5, windowMs: HOUR_MS};

/** An archived pickup person cannot collect, so the page treats the recipient as having none. */
async function readCurrentPerson(database: Database, {orgId, designatedPickupId}: Recipient) {
  if (!designatedPickupId) return null;
  const person = getOwnedDocument(await database.recipients.doc(designatedPickupId).get(), orgId);
  return person.archived ? null : person;
}

async function findActiveRecipient(database: Database, orgId: string, email: string): Promise<Recipient | undefined> {
  const query = buildQuery(database.recipients, orgId).where('email', '==', email);
  const {docs} = await query.where('archived', '==', false).limit(1).get();
  return docs[0]?.data();
}

/** Only mails a confirmation link to the recipient, because anyone with a forwarded e-mail can open this page. */
export async function handlePickupPersonLink(dependencies: Dependencies, pageRequest: PageRequest): Promise<Page> {
  const {database} = dependencies;
  const {token, recipient, form} = pageRequest;
  const currentPerson = await readCurrentPerson(database, recipient);
  const guestUrl = await createPageUrl(dependencies, recipient, {page: 'guest'}, token.expiresAt);
  const formOptions = {recipient, currentPerson, guestUrl, timeZone: pageRequest.organisation.timeZone};
  if (!form) return buildPickupPersonFormPage(formOptions);

  const sendConfirmation = (pickupPersonId: string | null) =>
    replaceEmail(dependencies, {
      id: getSubmissionId(dependencies, token, form),
      orgId: recipient.orgId,
      content: pickupPersonConfirmationEmail.buildContent({recipientId: recipient.id, pickupPersonId}),
    });

  if (form.intent === 'remove') {
    if (!currentPerson) return NO_PERSON_PAGE;
    return withRateLimit(dependencies, PICKUP_PERSON_LIMIT, pageRequest, async () => {
      await sendConfirmation(null);
      return CHECK_INBOX_FOR_REMOVAL_PAGE;
    });
  }

  const {data: email, error} = emailSchema
    .refine(address => address !== recipient.email, 'That’s your own address. Enter someone else’s.')
    .safeParse(form.email ?? '');
  if (error) {
    return buildPickupPersonFormPage({...formOptions, email: form.email, error: error.issues[0]?.message});
  }

  return withRateLimit(dependencies, PICKUP_PERSON_LIMIT, pageRequest, async () => {
    const startedAt = dependencies.getTime();
    const person = await findActiveRecipient(database, recipient.orgId, email);
    if (person) await sendConfirmation(person.id);
    await padResponseTime(dependencies, startedAt);
    return CHECK_INBOX_PAGE;
  });
}
