import {z} from 'zod';

// The parts of the google.firestore.v1 messages that the index test and the scale benchmark read.

const fieldReferenceSchema = z.object({fieldPath: z.string()});
const fieldConditionSchema = z.looseObject({field: fieldReferenceSchema, op: z.string()});

const filterSchema = z.object({
  fieldFilter: fieldConditionSchema.optional(),
  unaryFilter: fieldConditionSchema.optional(),
  get compositeFilter() {
    return z.object({op: z.literal('AND'), filters: z.array(filterSchema)}).optional();
  },
});

export type Filter = z.infer<typeof filterSchema>;

const structuredQuerySchema = z.object({
  from: z.tuple([z.strictObject({collectionId: z.string(), allDescendants: z.literal(false).optional()})]),
  where: filterSchema.optional(),
  orderBy: z.array(z.object({field: fieldReferenceSchema, direction: z.enum(['ASCENDING', 'DESCENDING'])})).default([]),
});

export type StructuredQuery = z.infer<typeof structuredQuerySchema>;

const aggregatedFieldSchema = z.object({field: fieldReferenceSchema}).optional();
const timestampSchema = z.object({seconds: z.number().default(0), nanos: z.number().default(0)});
const documentSchema = z.object({name: z.string(), updateTime: timestampSchema});

export const queryRequestSchema = z.object({structuredQuery: structuredQuerySchema});
export const queryResponseSchema = z.object({document: documentSchema.optional()});

export const aggregationRequestSchema = z.object({
  structuredAggregationQuery: z.object({
    structuredQuery: structuredQuerySchema,
    aggregations: z.array(z.object({sum: aggregatedFieldSchema, avg: aggregatedFieldSchema})),
  }),
});

const aggregationResponseSchema = z.object({
  result: z.object({aggregateFields: z.record(z.string(), z.object({integerValue: z.number().optional()}))}).optional(),
});

export const batchGetRequestSchema = z.object({documents: z.array(z.string())});

export const listenRequestSchema = z.object({
  addTarget: z
    .object({
      targetId: z.number(),
      query: queryRequestSchema.optional(),
      documents: batchGetRequestSchema.optional(),
    })
    .optional(),
});

export const listenResponseSchema = z.object({
  targetChange: z
    .object({targetChangeType: z.string().optional(), targetIds: z.array(z.number()).default([])})
    .optional(),
  documentChange: z.object({document: documentSchema, targetIds: z.array(z.number()).default([])}).optional(),
});

export const commitRequestSchema = z.object({
  writes: z
    .array(
      z.object({
        update: z.object({name: z.string(), fields: z.record(z.string(), z.unknown()).default({})}).optional(),
      }),
    )
    .default([]),
});

/** Returns the collection in a name of the form `projects/<id>/databases/<id>/documents/<collection>/<id>`. */
export function getCollectionName(documentName: string): string | undefined {
  return documentName.split('/').at(-2);
}

/** Returns the result in the responses to a count query. */
export function getAggregatedCount(responses: object[]): number {
  const values = responses.flatMap(response =>
    Object.values(aggregationResponseSchema.parse(response).result?.aggregateFields ?? {}),
  );
  return z.number().parse(values[0]?.integerValue);
}
