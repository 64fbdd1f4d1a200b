import type {Barcode} from './barcodes/readBarcodes';
import type {TextLine} from './layout/textLine';

/** What was found in a photo, before any of it is interpreted. */
export interface LabelScan {
  /** Every line that was located. Those that no field needs are left unread, with empty text. */
  lines: TextLine[];
  barcodes: Barcode[];
  photoSize: {width: number; height: number};
}
