import type {LabelField} from '@postnook/domain/labels/labelFields';
import {createFieldSpans, type NameSpan} from '@postnook/domain/labels/nameSpan';
import {matchLabel} from '@postnook/domain/matching/matchLabel';
import {createMemoryCandidateFinder} from '@postnook/domain/matching/memoryCandidates';
import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';

type RecipientFields = Pick<Recipient, 'name'> & Partial<Recipient>;
type RosterEntry = string | RecipientFields;
type Addressee = Partial<Record<'name' | 'unit' | 'businessName', string | LabelField>> & {alternatives?: string[]};

/** Matches `spans` against a roster in memory, whose ids are the recipients' names. */
export function matchInRoster(spans: NameSpan[], roster: RosterEntry[]) {
  const recipients = roster
    .map(entry => (typeof entry === 'string' ? {name: entry} : entry))
    .map(fields => buildRecipient({id: fields.name, orgId: 'org', email: 'a@example.com', updatedAt: 0, ...fields}));
  return matchLabel(spans, createMemoryCandidateFinder(recipients));
}

/** Matches against a roster whose ids are its indexes. A field given as a string is read confidently. */
export function matchFields({name, unit, businessName, alternatives = []}: Addressee, roster: RecipientFields[]) {
  const [recipientNameRaw, unitRaw, businessNameRaw] = [name, unit, businessName].map(value =>
    typeof value === 'string' ? {value, confidence: 0.95} : value,
  );
  return matchInRoster(
    createFieldSpans({recipientNameRaw, unitRaw, businessNameRaw}).map(span => ({...span, alternatives})),
    roster.map((fields, index) => ({id: String(index), ...fields})),
  );
}
