import type {Item} from '../items/item';
import {labelFieldNameSchema, type LabelFields} from '../labels/labelFields';
import {truncateText} from '../text/truncate';
import {MAX_LABEL_FIELD_LENGTHS, itemDetailsSchema, type ItemDetails} from './callables';

/** Returns the fields that a reading of the label sets. It fills only those that staff have left empty. */
export function getReadFields(item: Item, labelFields: LabelFields): Partial<Item> {
  const fieldConfidence = {...item.fieldConfidence};
  const fields: Partial<Item> = {
    fieldConfidence,
    extractionStatus: Object.keys(labelFields).length > 0 ? 'done' : 'failed',
  };
  for (const name of labelFieldNameSchema.options) {
    const field = labelFields[name];
    if (!field || item[name] !== null) continue;
    fields[name] = truncateText(field.value, MAX_LABEL_FIELD_LENGTHS[name]);
    fieldConfidence[name] = field.confidence;
  }
  return fields;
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
  if ('recipientNameRaw' in fields) fields.suggestions = [];
  return fields;
}
