import type {LabelReading} from '@postnook/domain/labels/labelReading';

export interface LabelExtractor {
  /** Reads a JPEG or PNG photo of a label. Stops working and rejects when `signal` aborts. */
  extractLabel(photo: Buffer, signal: AbortSignal): Promise<LabelReading>;
  /** Loads whatever the first `extractLabel` would have to wait for. */
  warmUp(): Promise<void>;
}
