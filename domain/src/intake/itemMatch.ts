import type {Item} from '../items/item';
import {labelFieldNameSchema, type LabelFields} from '../labels/labelFields';
import {createFieldSpans, type NameSpan} from '../labels/nameSpan';
import type {MatchResult} from '../matching/decideMatch';
import {getLabelFieldChanges} from './itemFields';

/** Returns the label fields that `item` has. One without a confidence was typed or confirmed by staff. */
export function getLabelFields(item: Item): LabelFields {
  return Object.fromEntries(
    labelFieldNameSchema.options.flatMap(name => {
      const value = item[name];
      return value ? [[name, {value, confidence: item.fieldConfidence[name] ?? 1}]] : [];
    }),
  );
}

/** Returns what to look up in the roster: the evidence that was read from an inbound label, or else a name's fields. */
export function getItemSpans(item: Item): NameSpan[] {
  const fields = getLabelFields(item);
  if (item.direction === 'outbound') return createFieldSpans({recipientNameRaw: fields.senderName});
  return item.nameSpans.length > 0 ? item.nameSpans : createFieldSpans(fields);
}

/** Returns the fields that store `match` on `item`, which has no recipient. Its name and unit follow the mention. */
export function getMatchFields(item: Item, {score, suggestions, doubt, fields}: MatchResult): Partial<Item> {
  const changedFields = Object.fromEntries(
    labelFieldNameSchema.options.flatMap(name => (fields[name]?.value === item[name] ? [] : [[name, fields[name]]])),
  );
  return {
    ...(item.nameSpans.length > 0 && getLabelFieldChanges(item, changedFields)),
    matchConfidence: score,
    suggestions,
    matchDoubt: doubt,
  };
}
