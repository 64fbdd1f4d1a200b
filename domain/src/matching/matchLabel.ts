import {chunk, uniqBy} from 'es-toolkit/array';
import {isLowConfidence} from '../labels/labelFields';
import type {NameSpan} from '../labels/nameSpan';
import type {Recipient} from '../recipients/recipient';
import {decideMatch, type MatchResult} from './decideMatch';
import {getDecisiveKeys, getMailContactKey, getSuggestionKeys} from './matchKeys';
import {reachesThreshold, type SpanLookup} from './mentions';
import {weighEvidence} from './roleWeights';
import {scoreRecipients} from './scoreRecipient';

export const CANDIDATE_QUERY_LIMIT = 60;
export const SUGGESTION_QUERY_LIMIT = 15;
/** Firestore's limit for `array-contains-any`. */
const MAX_KEYS_PER_QUERY = 30;
const MAX_WIDENED_SPAN_COUNT = 2;

/** Returns up to `limit` recipients, archived ones included, whose match keys contain any of `matchKeys`. */
export type CandidateFinder = (matchKeys: string[], limit: number) => Promise<Recipient[]>;

/** Returns `lookup` with the recipients that a query for each of `keyGroups` finds. */
async function addCandidates(
  {span, candidates, isTruncated}: SpanLookup,
  keyGroups: string[][],
  limit: number,
  findCandidates: CandidateFinder,
): Promise<SpanLookup> {
  const results = await Promise.all(keyGroups.map(matchKeys => findCandidates(matchKeys, limit)));
  const recipients = uniqBy([...candidates.map(({recipient}) => recipient), ...results.flat()], ({id}) => id);
  return {
    span,
    candidates: scoreRecipients(span, recipients),
    isTruncated: isTruncated || results.some(found => found.length >= limit),
  };
}

async function lookUpSpan(span: NameSpan, findCandidates: CandidateFinder): Promise<SpanLookup> {
  const keyGroups = chunk(getDecisiveKeys(span), MAX_KEYS_PER_QUERY);
  const emptyLookup = {span, candidates: [], isTruncated: false};
  const lookup = await addCandidates(emptyLookup, keyGroups, CANDIDATE_QUERY_LIMIT, findCandidates);
  if (!lookup.isTruncated || !lookup.candidates.some(({isBusiness}) => isBusiness)) return lookup;
  return addCandidates(lookup, [[getMailContactKey(span.text)]], CANDIDATE_QUERY_LIMIT, findCandidates);
}

/** An unsure name could be a misreading of one that no decisive key finds, unless the unit agrees. */
function needsMisreadingCheck({candidates}: SpanLookup, recipientId: string): boolean {
  return candidates.some(
    candidate =>
      candidate.recipient.id === recipientId &&
      reachesThreshold(candidate) &&
      !candidate.isBusiness &&
      candidate.unitComparison !== 'equal' &&
      (isLowConfidence(candidate.span.confidence) || candidate.labelText !== candidate.span.text),
  );
}

/** Returns the lookups that are worth the broad keys' reads, given the `result` of the decisive keys. */
function selectWidenedLookups(lookups: SpanLookup[], {recipientId}: MatchResult): SpanLookup[] {
  if (recipientId) return lookups.filter(lookup => needsMisreadingCheck(lookup, recipientId));
  const rankLookup = ({span}: SpanLookup) => weighEvidence(span.evidence) + Number(span.kind === 'person');
  return [...lookups].sort((left, right) => rankLookup(right) - rankLookup(left)).slice(0, MAX_WIDENED_SPAN_COUNT);
}

/** Looks the `spans` of a label up in the roster, and returns the one recipient whom it addresses or the likeliest few. */
export async function matchLabel(spans: NameSpan[], findCandidates: CandidateFinder): Promise<MatchResult> {
  const lookups = await Promise.all(spans.map(span => lookUpSpan(span, findCandidates)));
  const result = decideMatch(lookups);

  const widenedLookups = selectWidenedLookups(lookups, result);
  const finalLookups = await Promise.all(
    lookups.map(async lookup => {
      if (!widenedLookups.includes(lookup)) return lookup;
      // Each broad key has its own query, so that a common given name cannot crowd out the surname's recipients.
      const keyGroups = getSuggestionKeys(lookup.span).map(matchKey => [matchKey]);
      return addCandidates(lookup, keyGroups, SUGGESTION_QUERY_LIMIT, findCandidates);
    }),
  );
  return decideMatch(finalLookups);
}
