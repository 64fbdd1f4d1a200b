import {pick} from 'es-toolkit/object';
import type {Item} from '../items/item';
import {labelFieldNameSchema, type LabelFields} from '../labels/labelFields';
import type {LabelReading} from '../labels/labelReading';
import type {NameSpan} from '../labels/nameSpan';
import {truncateText} from '../text/truncate';
import {MAX_LABEL_FIELD_LENGTHS, itemDetailsSchema, type ItemDetails} from './callables';
import {findPerishableSender} from './perishableSenders';

/** Returns the item's fields that store `labelFields`. */
export function getLabelFieldChanges(item: Item, labelFields: LabelFields): Partial<Item> {
  const fieldConfidence = {...item.fieldConfidence};
  const fields: Partial<Item> = {fieldConfidence};
  for (const name of labelFieldNameSchema.options) {
    const field = labelFields[name];
    if (!field) continue;
    fields[name] = truncateText(field.value, MAX_LABEL_FIELD_LENGTHS[name]);
    fieldConfidence[name] = field.confidence;
  }
  return fields;
}

function replaceUnits(nameSpans: NameSpan[], typedUnit: string | null): NameSpan[] {
  return nameSpans.map(span => ({...span, units: typedUnit ? [{value: typedUnit, confidence: 1}] : []}));
}

/** Returns the fields that a reading of the label sets. It fills only those that staff have left empty. */
export function getReadFields(item: Item, {fields, nameSpans}: LabelReading): Partial<Item> {
  const emptyNames = labelFieldNameSchema.options.filter(name => item[name] === null);
  const spans = item.direction === 'inbound' && item.recipientNameRaw === null ? nameSpans : [];
  const labelFields = getLabelFieldChanges(item, pick(fields, emptyNames));
  const isFromGrocer = item.direction === 'inbound' && findPerishableSender({...item, ...labelFields}) !== undefined;
  return {
    ...labelFields,
    perishable: item.perishable || isFromGrocer,
    nameSpans: item.unitRaw ? replaceUnits(spans, item.unitRaw) : spans,
    extractionStatus: Object.keys(fields).length > 0 ? 'done' : 'failed',
  };
}

/** Returns the fields that a staff edit changes. A label field in `details` counts as confirmed, even unchanged. */
export function getEditedFields(item: Item, details: Partial<ItemDetails>): Partial<Item> {
  const changedNames = itemDetailsSchema
    .keyof()
    .options.filter(name => details[name] !== undefined && details[name] !== item[name]);
  const fields: Partial<Item> = Object.fromEntries(changedNames.map(name => [name, details[name]]));

  const enteredNames = labelFieldNameSchema.options.filter(name => name in details);
  if (enteredNames.some(name => name in item.fieldConfidence)) {
    fields.fieldConfidence = Object.fromEntries(
      Object.entries(item.fieldConfidence).filter(([name]) => !(name in details)),
    );
  }
  if (enteredNames.some(name => name in fields) && item.extractionStatus !== 'pending')
    fields.extractionStatus = 'manual';
  if (fields.unitRaw !== undefined) fields.nameSpans = replaceUnits(item.nameSpans, fields.unitRaw);
  if (fields.recipientNameRaw !== undefined) return {...fields, nameSpans: [], suggestions: [], matchDoubt: null};
  return fields;
}
