import type {NameSpan} from '@postnook/domain/labels/nameSpan';
import {matchLabel} from '@postnook/domain/matching/matchLabel';
import {createMemoryCandidateFinder} from '@postnook/domain/matching/memoryCandidates';
import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';

type RosterEntry = string | (Pick<Recipient, 'name'> & Partial<Recipient>);

/** Matches `spans` against a roster in memory, whose ids are the recipients' names. */
export function matchInRoster(spans: NameSpan[], roster: RosterEntry[]) {
  const recipients = roster
    .map(entry => (typeof entry === 'string' ? {name: entry} : entry))
    .map(fields => buildRecipient({id: fields.name, orgId: 'org', email: 'a@example.com', updatedAt: 0, ...fields}));
  return matchLabel(spans, createMemoryCandidateFinder(recipients));
}
