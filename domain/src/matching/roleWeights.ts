import {sumBy} from 'es-toolkit/math';
import type {LabelEvidence} from '../labels/nameSpan';

/** The evidence that a recipient's own record adds to a mention of them. */
type RosterEvidence = 'unitAgrees' | 'businessAgrees' | 'businessOnly';

export type RoleEvidence = LabelEvidence | RosterEvidence;

/** How much each piece of evidence says that a name is the addressee's. A name's weight is the sum. */
const ROLE_WEIGHTS: Record<RoleEvidence, number> = {
  /** "USPS deliver to", on a label whose "ship to" is a post office. */
  finalRecipientCaption: 8,
  /** "To", "Ship to", "Consignee". */
  recipientCaption: 4,
  /** "For", "Give to", "Dear". */
  forCaption: 3,
  /** "Name:", "Customer:". */
  nameCaption: 3,
  /** "ATTN", which outweighs an earlier name of the address. */
  attentionCaption: 5,
  careOfCaption: -2,
  /** Any other words before a colon. */
  unknownCaption: -3,
  /** "From", "Bill to", "Packed by", or a sign-off. */
  otherRoleCaption: -12,
  /** The address that its caption, size and position, or the routing barcode show to be the destination. */
  destinationAddress: 4,
  /** An address that could be the destination or the return address. */
  unclearAddress: -6,
  returnAddress: -8,
  /** Text apart from the destination, on a label that has one. */
  outsideAddress: -3,
  /** A destination only by lying below another address, as some return addresses do too. */
  positionOnly: -5,
  /** The destination of a second label, further from the middle of the photo. */
  offCenter: -5,
  /** Follows another name in its block that could be a person's. */
  laterName: -2,
  /** "Rosa Parks" in "Rosa Parks School", or "Paul Smith" in "John Paul Smith". */
  partOfLongerName: -3,
  /** English words that are not all names, as in "Sunrise Yoga". It weighs only on a name that the roster does not have. */
  ordinaryWords: -6,
  /** Where the address has its town, district or estate. */
  placeName: -13,
  /** On the street's or the postcode's line. */
  streetName: -20,
  /** Print far larger than the label's other text. */
  logo: -3,
  unitAgrees: 1,
  businessAgrees: 1,
  /** The label names the recipient's business and no person. */
  businessOnly: -2,
};

/** An automatic match needs this weight, and this lead over every other addressee on the label. */
export const MIN_ADDRESSEE_WEIGHT = 0;
export const MIN_ADDRESSEE_MARGIN = 2;

export function weighEvidence(evidence: RoleEvidence[]): number {
  return sumBy(evidence, name => ROLE_WEIGHTS[name]);
}
