import type {Suggestion} from '../items/item';
import type {Recipient} from '../recipients/recipient';
import {parseAddressee, type Addressee, type ParsedAddressee} from './addressee';
import {getDecisiveKeys, getSuggestionKeys} from './matchKeys';
import {scoreRecipient, type ScoredRecipient} from './scoreRecipient';

export const AUTO_MATCH_THRESHOLD = 0.85;
export const CANDIDATE_QUERY_LIMIT = 60;
export const SUGGESTION_QUERY_LIMIT = 15;
const MAX_SUGGESTION_COUNT = 3;
const HALF_NAME_SCORE = 0.5;
const MIN_SUGGESTION_SIMILARITY = 0.65;
/** One letter in four, as between Li Wu and Li Xu. */
const MIN_MISREADING_SIMILARITY = 0.75;

/** Returns up to `limit` recipients, archived ones included, whose match keys contain `matchKey`. */
export type CandidateFinder = (matchKey: string, limit: number) => Promise<Recipient[]>;

export interface MatchResult {
  /** `null` unless the match is automatic. */
  recipientId: string | null;
  /** The best score of a recipient who is not archived. */
  score: number;
  /** Empty for an automatic match. */
  suggestions: Suggestion[];
}

function scoreCandidates(addressee: ParsedAddressee, candidates: Recipient[]): ScoredRecipient[] {
  const candidatesById = new Map(candidates.map(candidate => [candidate.id, candidate]));
  return [...candidatesById.values()].map(candidate => scoreRecipient(addressee, candidate));
}

/** Tells whether the label could be a misreading of `other`'s, although only `match` scores enough. */
function isConfusable(addressee: ParsedAddressee, match: ScoredRecipient, other: ScoredRecipient): boolean {
  if (match.unitComparison === 'different' && isNamedInUnit(other)) return true;
  const isRuledOutByUnit = match.unitComparison === 'equal' && other.unitComparison !== 'equal';
  return !addressee.isNameConfident && other.similarity >= MIN_MISREADING_SIMILARITY && !isRuledOutByUnit;
}

function findAutomaticMatch(addressee: ParsedAddressee, candidates: ScoredRecipient[]): ScoredRecipient | undefined {
  const [match, ...rivals] = candidates.filter(({score}) => score >= AUTO_MATCH_THRESHOLD);
  if (!match || rivals.length > 0 || match.recipient.archived || !addressee.isNameReliable) return undefined;
  if (addressee.isUnitConfident && match.unitComparison === 'different') return undefined;
  return candidates.some(other => other !== match && isConfusable(addressee, match, other)) ? undefined : match;
}

/** An unsure name could be a misreading of one that no decisive key finds (Chen for Chan), unless the unit agrees. */
function needsMisreadingCheck({name, isNameConfident}: ParsedAddressee, match: ScoredRecipient): boolean {
  return name.words.length > 0 && !isNameConfident && match.unitComparison !== 'equal';
}

/** A query that reaches its `limit` could hide a namesake or a similar name. */
function isAnyTruncated(queryResults: Recipient[][], limit: number): boolean {
  return queryResults.some(candidates => candidates.length >= limit);
}

function createAutomaticResult({recipient, score}: ScoredRecipient): MatchResult {
  return {recipientId: recipient.id, score, suggestions: []};
}

/** Half a name is not worth a suggestion, unless it is all that the label has or the unit agrees. */
function isPlausible(addressee: ParsedAddressee, {nameScore, unitComparison, similarity}: ScoredRecipient): boolean {
  if (nameScore > HALF_NAME_SCORE || unitComparison === 'equal' || similarity >= MIN_SUGGESTION_SIMILARITY) return true;
  return addressee.name.words.length === 1 && nameScore === HALF_NAME_SCORE;
}

/** A roommate who shares no part of the name is not the one that the label means. */
function isNamedInUnit({unitComparison, nameScore}: ScoredRecipient): boolean {
  return unitComparison === 'equal' && nameScore > 0;
}

function compareCandidates(left: ScoredRecipient, right: ScoredRecipient): number {
  return (
    Number(isNamedInUnit(right)) - Number(isNamedInUnit(left)) ||
    right.score - left.score ||
    Number(left.recipient.archived) - Number(right.recipient.archived) ||
    right.similarity - left.similarity
  );
}

/** Finds the one recipient whom a label addresses, or else the likeliest few. */
export async function matchAddressee(label: Addressee, findCandidates: CandidateFinder): Promise<MatchResult> {
  const addressee = parseAddressee(label);
  const queryKeys = (keys: string[], limit: number) => Promise.all(keys.map(key => findCandidates(key, limit)));

  const decisiveResults = await queryKeys(getDecisiveKeys(addressee), CANDIDATE_QUERY_LIMIT);
  const match = isAnyTruncated(decisiveResults, CANDIDATE_QUERY_LIMIT)
    ? undefined
    : findAutomaticMatch(addressee, scoreCandidates(addressee, decisiveResults.flat()));
  if (match && !needsMisreadingCheck(addressee, match)) return createAutomaticResult(match);

  const suggestionResults = await queryKeys(getSuggestionKeys(addressee), SUGGESTION_QUERY_LIMIT);
  const allCandidates = scoreCandidates(addressee, [...decisiveResults, ...suggestionResults].flat());
  if (
    match &&
    !isAnyTruncated(suggestionResults, SUGGESTION_QUERY_LIMIT) &&
    findAutomaticMatch(addressee, allCandidates)
  ) {
    return createAutomaticResult(match);
  }

  const candidates = allCandidates.filter(candidate => isPlausible(addressee, candidate)).sort(compareCandidates);
  return {
    recipientId: null,
    score: Math.max(0, ...candidates.filter(({recipient}) => !recipient.archived).map(({score}) => score)),
    suggestions: candidates
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({recipient, score}) => ({recipientId: recipient.id, score})),
  };
}
