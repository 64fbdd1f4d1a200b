import type {LabelFields} from '@postnook/domain/labels/labelFields';

export interface LabelExtractor {
  /** Reads a JPEG or PNG photo of a label. Stops working and rejects when `signal` aborts. */
  extractLabel(photo: Buffer, signal: AbortSignal): Promise<LabelFields>;
}
