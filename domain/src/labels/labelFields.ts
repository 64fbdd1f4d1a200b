import {z} from 'zod';

/** A field read with less confidence than this is highlighted for staff to check. */
export const LOW_CONFIDENCE_THRESHOLD = 0.7;

export function isLowConfidence(confidence: number | undefined): boolean {
  return confidence !== undefined && confidence < LOW_CONFIDENCE_THRESHOLD;
}

/** The text fields of an item that are read from its label. `…Raw` fields describe the addressee as printed. */
export const labelFieldNameSchema = z.enum([
  'carrier',
  'trackingNumber',
  'retailer',
  'senderName',
  'senderAddress',
  'recipientNameRaw',
  'unitRaw',
  'businessNameRaw',
  'destinationAddress',
]);

export type LabelFieldName = z.infer<typeof labelFieldNameSchema>;

export interface LabelField {
  value: string;
  /** From 0 to 1. */
  confidence: number;
}

/** A field that is not on the label is absent. */
export type LabelFields = Partial<Record<LabelFieldName, LabelField>>;
