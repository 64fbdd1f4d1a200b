import {LOW_CONFIDENCE_THRESHOLD, type LabelField} from '../labels/labelFields';
import {normalizeBusinessName} from './businessName';
import {parsePersonName, type PersonName} from './personName';

const MIN_NAME_CONFIDENCE = 0.3;

/** The addressee block of a label. */
export interface Addressee {
  name?: LabelField;
  unit?: LabelField;
  businessName?: LabelField;
}

export interface ParsedAddressee {
  name: PersonName;
  unit: string;
  isUnitConfident: boolean;
  isNameConfident: boolean;
  /** False when the reader doubts that the name is the addressee's at all, as with two labels in one photo. */
  isNameReliable: boolean;
  /** Normalized, and empty when the label names a person. */
  businessName: string;
}

export function parseAddressee({name, unit, businessName}: Addressee): ParsedAddressee {
  const personName = parsePersonName(name?.value ?? '');
  return {
    name: personName,
    unit: unit?.value ?? '',
    isUnitConfident: (unit?.confidence ?? 0) >= LOW_CONFIDENCE_THRESHOLD,
    isNameConfident: (name?.confidence ?? 0) >= LOW_CONFIDENCE_THRESHOLD,
    isNameReliable: ((name ?? businessName)?.confidence ?? 0) >= MIN_NAME_CONFIDENCE,
    businessName: personName.words.length === 0 ? normalizeBusinessName(businessName?.value) : '',
  };
}
