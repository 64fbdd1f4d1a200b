import {z} from 'zod';
import {confidenceSchema} from '../shared/fields';
import type {LabelFields} from './labelFields';

/** What a label's wording and layout say about the role of a name. `ROLE_WEIGHTS` has the weight of each. */
export const labelEvidenceSchema = z.enum([
  'finalRecipientCaption',
  'recipientCaption',
  'forCaption',
  'nameCaption',
  'attentionCaption',
  'careOfCaption',
  'unknownCaption',
  'otherRoleCaption',
  'destinationAddress',
  'unclearAddress',
  'returnAddress',
  'outsideAddress',
  'positionOnly',
  'offCenter',
  'laterName',
  'partOfLongerName',
  'ordinaryWords',
  'placeName',
  'streetName',
  'logo',
]);

export type LabelEvidence = z.infer<typeof labelEvidenceSchema>;

/** Words on a label that could be a recipient's name. Spans do not depend on the roster, so items store them. */
export const nameSpanSchema = z.object({
  /** Empty for an address that has a unit and no name. */
  text: z.string(),
  confidence: confidenceSchema,
  /** The recogniser's other plausible readings of `text`. */
  alternatives: z.array(z.string()),
  /** What the span is taken for when the roster does not have it. Only a `person` can be a competing addressee. */
  kind: z.enum(['person', 'organisation', 'other']),
  /** Spans of one address or paragraph share this index. */
  blockIndex: z.number(),
  /** The text of the block's lines, which can name a building. Absent when the span was not read from a photo. */
  blockLines: z.array(z.string()).optional(),
  /** The units in the span's block, the most specific first. */
  units: z.array(z.object({value: z.string(), confidence: confidenceSchema})),
  evidence: z.array(labelEvidenceSchema),
});

export type NameSpan = z.infer<typeof nameSpanSchema>;

/** Returns the spans of an addressee who is known only by fields, such as one whom staff typed. */
export function createFieldSpans({recipientNameRaw, businessNameRaw, unitRaw}: LabelFields): NameSpan[] {
  const name = recipientNameRaw ?? businessNameRaw;
  if (!name && !unitRaw) return [];
  return [
    {
      text: name?.value ?? '',
      confidence: name?.confidence ?? 0,
      alternatives: [],
      kind: recipientNameRaw ? 'person' : 'organisation',
      blockIndex: 0,
      units: unitRaw ? [unitRaw] : [],
      evidence: ['destinationAddress'],
    },
  ];
}
