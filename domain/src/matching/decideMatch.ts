import {maxBy, uniqBy} from 'es-toolkit/array';
import type {Suggestion} from '../items/item';
import {isLowConfidence, type LabelFields} from '../labels/labelFields';
import type {MatchDoubt} from './matchDoubt';
import {
  getAddresseeMargin,
  listMentions,
  MIN_MISREADING_SIMILARITY,
  reachesThreshold,
  type Mention,
  type SpanLookup,
} from './mentions';
import {parsePersonName} from './personName';
import type {RecipientName} from './recipientNames';
import {MIN_ADDRESSEE_MARGIN, MIN_ADDRESSEE_WEIGHT} from './roleWeights';
import {HALF_NAME_SCORE, isMailContactMatch, type ScoredRecipient} from './scoreRecipient';

const MIN_NAME_CONFIDENCE = 0.3;
const MAX_SUGGESTION_COUNT = 3;
const MIN_SUGGESTION_SIMILARITY = 0.65;

export interface MatchResult {
  /** `null` unless the match is automatic. */
  recipientId: string | null;
  /** The name of that recipient that the label has. */
  matchedName: RecipientName | null;
  /** The best score of a recipient who is not archived. */
  score: number;
  /** Empty for an automatic match. */
  suggestions: Suggestion[];
  /** `null` for an automatic match, and for a label with no name. */
  doubt: MatchDoubt | null;
  /** The addressee's fields according to the chosen mention. Empty when there is none, or another name outweighs it. */
  fields: LabelFields;
}

/** A roommate who shares no part of the name is not the one that the label means. */
function isNamedInUnit({unitComparison, nameScore}: ScoredRecipient): boolean {
  return unitComparison === 'equal' && nameScore > 0;
}

/** An unsure name could be a misreading of a similar one (Chen for Chan), unless the unit rules that one out. */
function isConfusable(mention: Mention, other: ScoredRecipient): boolean {
  const isUnsure = isLowConfidence(mention.span.confidence) || mention.labelText !== mention.span.text;
  const isRuledOutByUnit = mention.unitComparison === 'equal' && other.unitComparison !== 'equal';
  return isUnsure && other.similarity >= MIN_MISREADING_SIMILARITY && !isRuledOutByUnit;
}

function findRoleDoubt({weight}: Mention, margin: number): MatchDoubt | null {
  if (margin < MIN_ADDRESSEE_MARGIN) return 'other_addressee';
  return weight < MIN_ADDRESSEE_WEIGHT ? 'other_role' : null;
}

/** Returns why the name of `mention` might not mean its recipient. */
function findIdentityDoubt(mention: Mention, lookups: SpanLookup[]): MatchDoubt | null {
  const {span, recipient, labelUnit} = mention;
  const lookup = lookups.find(other => other.span === span);
  const others = lookup?.candidates.filter(other => other.recipient.id !== recipient.id) ?? [];
  // Staff have said whom a saved spelling means, and a sender who keeps a spelling also keeps an old unit.
  const isSavedSpelling = mention.matchedName.kind === 'alias' && mention.nameScore === 1;
  const isUnitContradicted =
    (!isLowConfidence(labelUnit?.confidence) && !isSavedSpelling) || others.some(isNamedInUnit);

  if (mention.evidence.includes('partOfLongerName')) return 'partial_name';
  if (others.some(reachesThreshold)) return mention.isBusiness ? 'shared_business' : 'namesakes';
  if (recipient.archived) return 'archived';
  if (mention.unitComparison === 'different' && isUnitContradicted) return 'other_unit';
  const isUnclear = span.confidence < MIN_NAME_CONFIDENCE || others.some(other => isConfusable(mention, other));
  // The members that a query's limit hides cannot compete with their mail contact.
  const canHideNamesake = lookup?.isTruncated && !isMailContactMatch(recipient, mention);
  return isUnclear || canHideNamesake ? 'unclear_name' : null;
}

/** Returns false when `nameScore` is 0.5 or less, unless the unit agrees or the span is a person's only word. */
function isPlausible({span, nameScore, unitComparison, similarity}: Mention): boolean {
  if (nameScore > HALF_NAME_SCORE || unitComparison === 'equal' || similarity >= MIN_SUGGESTION_SIMILARITY) return true;
  return nameScore === HALF_NAME_SCORE && span.kind === 'person' && parsePersonName(span.text).words.length === 1;
}

/** Orders whole names before halves, and then by role, unit and score. */
function compareSuggestions(left: Mention, right: Mention): number {
  const isStrong = (mention: Mention) => Number(mention.nameScore > HALF_NAME_SCORE || isNamedInUnit(mention));
  return (
    isStrong(right) - isStrong(left) ||
    right.weight - left.weight ||
    Number(isNamedInUnit(right)) - Number(isNamedInUnit(left)) ||
    right.score - left.score ||
    Number(left.recipient.archived) - Number(right.recipient.archived) ||
    right.similarity - left.similarity
  );
}

function getMentionFields({span, labelText, labelUnit, isBusiness, businessSpan}: Mention): LabelFields {
  const name = {value: labelText, confidence: span.confidence};
  return {
    ...(isBusiness ? {businessNameRaw: name} : {recipientNameRaw: name}),
    ...(businessSpan && {businessNameRaw: {value: businessSpan.text, confidence: businessSpan.confidence}}),
    ...(labelUnit && {unitRaw: labelUnit}),
  };
}

function suggestRecipients(mentions: Mention[]): Pick<MatchResult, 'score' | 'suggestions'> {
  const ranked = uniqBy(mentions.filter(isPlausible).sort(compareSuggestions), ({recipient}) => recipient.id);
  return {
    score: Math.max(0, ...ranked.filter(({recipient}) => !recipient.archived).map(({score}) => score)),
    suggestions: ranked
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({recipient, score}) => ({recipientId: recipient.id, score})),
  };
}

/** Matches the strongest mention that reaches the threshold, unless there is a doubt about its role or its identity. */
export function decideMatch(lookups: SpanLookup[]): MatchResult {
  const mentions = listMentions(lookups);
  const unmatched = {recipientId: null, matchedName: null, ...suggestRecipients(mentions)};
  const best = maxBy(mentions.filter(reachesThreshold), ({weight}) => weight);
  if (!best) {
    if (!lookups.some(({span}) => span.text)) return {...unmatched, doubt: null, fields: {}};
    const isPartial = mentions.some(mention => mention.nameScore > 0 && isPlausible(mention));
    return {...unmatched, doubt: isPartial ? 'partial_name' : 'not_found', fields: {}};
  }

  const margin = getAddresseeMargin(best, lookups, mentions);
  const doubt = findRoleDoubt(best, margin) ?? findIdentityDoubt(best, lookups);
  const fields = margin > 0 && !best.evidence.includes('partOfLongerName') ? getMentionFields(best) : {};
  if (doubt) return {...unmatched, doubt, fields};
  return {
    recipientId: best.recipient.id,
    matchedName: best.matchedName,
    score: best.score,
    suggestions: [],
    doubt,
    fields,
  };
}
