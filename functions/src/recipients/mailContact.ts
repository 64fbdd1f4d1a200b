import {getMailContactKey} from '@postnook/domain/matching/matchKeys';
import {CANDIDATE_QUERY_LIMIT} from '@postnook/domain/matching/matchLabel';
import {getBusinessKey, type Recipient} from '@postnook/domain/recipients/recipient';
import type {Transaction} from 'firebase-admin/firestore';
import {createCandidateFinder} from '../matching/matchItem';
import type {Dependencies} from '../shared/dependencies';
import {readRecipients} from './recipientWriter';

/** Returns whether a recipient is a mail contact after `fields`. The role does not follow them to another business. */
export function isMailContactAfter(stored: Recipient | undefined, fields: Partial<Recipient>): boolean {
  const {businessName = null} = {...stored, ...fields};
  const isSameBusiness = getBusinessKey(businessName) === getBusinessKey(stored?.businessName ?? null);
  return businessName !== null && (fields.isMailContact ?? (isSameBusiness && stored?.isMailContact === true));
}

/** Returns the mail contacts whom `recipient` replaces, without the role. The caller holds the `recipientEmails` lock. */
export async function readReplacedContacts(
  dependencies: Dependencies,
  transaction: Transaction,
  {id, orgId, businessName, isMailContact}: Recipient,
): Promise<Recipient[]> {
  if (!isMailContact || !businessName) return [];
  const findCandidates = createCandidateFinder(dependencies, orgId);
  const contactIds = (await findCandidates([getMailContactKey(businessName)], CANDIDATE_QUERY_LIMIT))
    .filter(contact => contact.id !== id && getBusinessKey(contact.businessName) === getBusinessKey(businessName))
    .map(contact => contact.id);
  const contacts = await readRecipients(dependencies, transaction, orgId, contactIds);
  return contacts.map(contact => ({...contact, isMailContact: false}));
}
