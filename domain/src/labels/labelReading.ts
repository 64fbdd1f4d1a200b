import type {LabelFields} from './labelFields';

/** What a photo of a label says. It does not depend on the roster. */
export interface LabelReading {
  /** The addressee's fields come from the layout alone; a match replaces them with those of its mention. */
  fields: LabelFields;
}
