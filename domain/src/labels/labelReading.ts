import type {PhotoFraming} from '../media/photoFraming';
import type {LabelFields} from './labelFields';
import type {NameSpan} from './nameSpan';

/** What a photo of a label says. It does not depend on the roster. */
export interface LabelReading {
  /** The addressee's fields come from the layout alone; a match replaces them with those of its mention. */
  fields: LabelFields;
  /** The text that could name the addressee, the strongest first. */
  nameSpans: NameSpan[];
  /** Absent when the photo shows no text. */
  framing?: PhotoFraming;
}
