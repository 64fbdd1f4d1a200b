import {MAX_NAME_LENGTH, createRequiredTextSchema} from '../shared/fields';

export function createNameSchema(emptyMessage: string) {
  return createRequiredTextSchema(MAX_NAME_LENGTH, emptyMessage);
}
