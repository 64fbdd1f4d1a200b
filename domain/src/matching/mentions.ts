import type {NameSpan} from '../labels/nameSpan';
import {normalizeText} from '../text/normalize';
import {listRecipientNames} from './recipientNames';
import {weighEvidence, type RoleEvidence} from './roleWeights';
import {AUTO_MATCH_THRESHOLD, getNameSimilarity, scoreBusinessName, type ScoredRecipient} from './scoreRecipient';

/** One letter in four, as between Li Wu and Li Xu. */
export const MIN_MISREADING_SIMILARITY = 0.75;

/** A span, and the recipients that its index keys found. */
export interface SpanLookup {
  span: NameSpan;
  candidates: ScoredRecipient[];
  /** True when a query reached its limit, and so could hide a namesake or a similar name. */
  isTruncated: boolean;
}

/** A span that is, or is like, a name of a recipient. */
export interface Mention extends ScoredRecipient {
  evidence: RoleEvidence[];
  weight: number;
  /** The span of the same block that names the recipient's business. */
  businessSpan: NameSpan | undefined;
}

export const reachesThreshold = ({score}: ScoredRecipient) => score >= AUTO_MATCH_THRESHOLD;

/** The roster overrules the wording: "Kevin Co" is a person if it has one of that name, and "Red Oak" a business. */
function namesPerson({span, candidates}: SpanLookup): boolean {
  const matches = candidates.filter(reachesThreshold);
  return matches.length > 0 ? matches.some(({isBusiness}) => !isBusiness) : span.kind === 'person';
}

const containsText = (outer: NameSpan, inner: NameSpan) =>
  outer.blockIndex === inner.blockIndex && normalizeText(outer.text).includes(normalizeText(inner.text));

function createMention(candidate: ScoredRecipient, blockSpans: NameSpan[]): Mention {
  const {span, recipient, unitComparison, isBusiness} = candidate;
  const businessNames = listRecipientNames(recipient).filter(({kind}) => kind === 'business');
  const businessSpan = blockSpans.find(
    other => other !== span && businessNames.some(({text}) => scoreBusinessName(other.text, text) > 0),
  );
  // In "Ana Ruiz Lumen Labs", the recipient's business accounts for the rest of the longer name.
  const evidence: RoleEvidence[] = span.evidence.filter(
    name => name !== 'ordinaryWords' && !(businessSpan && name === 'partOfLongerName'),
  );
  if (unitComparison === 'equal') evidence.push('unitAgrees');
  if (businessSpan) evidence.push('businessAgrees');
  if (isBusiness) evidence.push('businessOnly');
  return {...candidate, evidence, weight: weighEvidence(evidence), businessSpan};
}

/** Weighs the role of every candidate. A business counts only in a block that names no person. */
export function listMentions(lookups: SpanLookup[]): Mention[] {
  return lookups.flatMap(({span, candidates}) => {
    const blockLookups = lookups.filter(lookup => lookup.span.blockIndex === span.blockIndex);
    const hasPerson = blockLookups.some(lookup => lookup.span !== span && namesPerson(lookup));
    const blockSpans = blockLookups.map(lookup => lookup.span);
    return candidates
      .filter(({isBusiness}) => !(isBusiness && hasPerson))
      .map(candidate => createMention(candidate, blockSpans));
  });
}

/** Returns the lead of `mention` over the strongest other person that the label names, on the roster or not. */
export function getAddresseeMargin(mention: Mention, lookups: SpanLookup[], mentions: Mention[]): number {
  const otherMentions = mentions.filter(
    other => other.span !== mention.span && other.recipient.id !== mention.recipient.id && reachesThreshold(other),
  );
  const strangers = lookups
    .filter(({span, candidates}) => span.kind === 'person' && !candidates.some(reachesThreshold))
    .map(({span}) => span)
    .filter(span => !containsText(span, mention.span) && !containsText(mention.span, span))
    // A parcel that was labelled twice has the same name twice, and one may be misread.
    .filter(
      span =>
        span.blockIndex === mention.span.blockIndex ||
        getNameSimilarity(span.text, [mention.labelText]) < MIN_MISREADING_SIMILARITY,
    );
  const weights = [...otherMentions.map(({weight}) => weight), ...strangers.map(span => weighEvidence(span.evidence))];
  return mention.weight - Math.max(...weights);
}
