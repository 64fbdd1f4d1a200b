import {readFileSync} from 'node:fs';
import {z} from 'zod';
import type {Filter, StructuredQuery} from '../testing/firestoreMessages';

// Firestore's rules for choosing an index: https://firebase.google.com/docs/firestore/query-data/index-overview

const DOCUMENT_ID = '__name__';
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

const indexFieldSchema = z.union([
  z.strictObject({fieldPath: z.string(), order: z.enum(['ASCENDING', 'DESCENDING'])}),
  z.strictObject({fieldPath: z.string(), arrayConfig: z.literal('CONTAINS')}),
]);

const indexFileSchema = z.strictObject({
  indexes: z.array(
    z.strictObject({
      collectionGroup: z.string(),
      queryScope: z.literal('COLLECTION'),
      fields: z.array(indexFieldSchema).min(2),
    }),
  ),
  /** Each one turns off the field's single-field indexes. */
  fieldOverrides: z.array(
    z.strictObject({
      collectionGroup: z.string(),
      fieldPath: z.string(),
      ttl: z.literal(true).optional(),
      indexes: z.tuple([]),
    }),
  ),
});

type IndexField = z.infer<typeof indexFieldSchema>;
export type IndexFile = z.infer<typeof indexFileSchema>;
export type CompositeIndex = IndexFile['indexes'][number];

/** What a query needs of an index: `filteredFields` first, in any order, and then `orderedFields` as they are. */
export interface QueryShape {
  collectionName: string;
  filteredFields: IndexField[];
  orderedFields: IndexField[];
}

export function readIndexFile(): IndexFile {
  return indexFileSchema.parse(JSON.parse(readFileSync('firestore.indexes.json', 'utf8')));
}

function listConditions(filter: Filter | undefined): {fieldPath: string; operator: string}[] {
  const condition = filter?.fieldFilter ?? filter?.unaryFilter;
  if (condition) return [{fieldPath: condition.field.fieldPath, operator: condition.op}];
  return filter?.compositeFilter?.filters.flatMap(listConditions) ?? [];
}

/** `aggregatedPaths` are the fields that the query sums or averages. */
export function getQueryShape({from, where, orderBy}: StructuredQuery, aggregatedPaths: string[] = []): QueryShape {
  const filteredFields: IndexField[] = [];
  const rangePaths: string[] = [];
  for (const {fieldPath, operator} of listConditions(where)) {
    if (EQUALITY_OPERATORS.includes(operator)) filteredFields.push({fieldPath, order: 'ASCENDING'});
    else if (ARRAY_OPERATORS.includes(operator)) filteredFields.push({fieldPath, arrayConfig: 'CONTAINS'});
    else rangePaths.push(fieldPath);
  }

  // Firestore appends the fields that the query does not order explicitly, in the direction of the last that it does.
  const orders = new Map(orderBy.map(({field, direction}) => [field.fieldPath, direction]));
  const implicitOrder = orderBy.at(-1)?.direction ?? 'ASCENDING';
  for (const fieldPath of [...rangePaths.sort(), ...aggregatedPaths]) {
    if (!orders.has(fieldPath)) orders.set(fieldPath, implicitOrder);
  }

  // Every index ends with the document id, in the direction of its last field.
  const orderedFields = [...orders].map(([fieldPath, order]) => ({fieldPath, order}));
  const [lastField, previousField] = orderedFields.toReversed();
  if (lastField?.fieldPath === DOCUMENT_ID && lastField.order === (previousField?.order ?? 'ASCENDING'))
    orderedFields.pop();
  return {collectionName: from[0].collectionId, filteredFields, orderedFields};
}

function formatField(field: IndexField): string {
  return `${field.fieldPath} ${'order' in field ? field.order : field.arrayConfig}`;
}

/** Describes the composite index that would serve the query. */
export function formatShape({collectionName, filteredFields, orderedFields}: QueryShape): string {
  return `${collectionName}(${[...filteredFields, ...orderedFields].map(formatField).join(', ')})`;
}

export function isServedByCompositeIndex(shape: QueryShape, {collectionGroup, fields}: CompositeIndex): boolean {
  const indexFields = fields.map(formatField);
  const prefix = indexFields.splice(0, shape.filteredFields.length);
  return (
    collectionGroup === shape.collectionName &&
    prefix.sort().join() === shape.filteredFields.map(formatField).sort().join() &&
    indexFields.join() === shape.orderedFields.map(formatField).join()
  );
}

/** Single-field indexes serve a query on one field, and one with equality filters only. */
function isServedBySingleFieldIndexes({collectionName, filteredFields, orderedFields}: QueryShape, file: IndexFile) {
  const fields = [...filteredFields, ...orderedFields];
  const hasEqualityFiltersOnly = orderedFields.length === 0 && filteredFields.every(field => 'order' in field);
  const isExempt = ({fieldPath}: IndexField) =>
    file.fieldOverrides.some(
      override => override.collectionGroup === collectionName && `${fieldPath}.`.startsWith(`${override.fieldPath}.`),
    );
  return (fields.length <= 1 || hasEqualityFiltersOnly) && !fields.some(isExempt);
}

/** It is stricter than Firestore, which can also merge several composite indexes. */
export function hasIndex(shape: QueryShape, file: IndexFile): boolean {
  return (
    isServedBySingleFieldIndexes(shape, file) || file.indexes.some(index => isServedByCompositeIndex(shape, index))
  );
}
