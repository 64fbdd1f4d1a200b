import {computeQuantile, findBest} from '../statistics';
import {isLocalityLine, isStreetLine} from '../wording/addressLines';
import {findRetailer} from '../wording/retailers';
import {findDesignatedUnit} from '../wording/units';
import type {AddressBlock} from './addressBlocks';
import type {TextLine} from './textLine';

const MARKER_SCORES = {finalRecipient: 9, recipient: 5, sender: -9};
const POST_OFFICE = /^(USPS ?\d{5}|POSTMASTER|POST ?OFFICE$|USPS$)/i;
/** An addressee's score exceeds the next block's by at least this much when the label leaves no doubt. */
const CLEAR_MARGIN = 1;
const DOUBTFUL_ROLE_CONFIDENCE = 0.6;

export interface AddressRoles {
  addressee?: AddressBlock;
  sender?: AddressBlock;
  /** The confidence that `addressee` is the right block. */
  addresseeConfidence: number;
}

const getTextHeight = (lines: TextLine[]) =>
  computeQuantile(
    lines.map(line => line.height),
    0.5,
  );
const isPostOffice = (block: AddressBlock) => block.lines.some(({text}) => POST_OFFICE.test(text));

/** Returns from 0 to 2 how much of a postal address `block` holds. */
function countAddressParts({lines}: AddressBlock): number {
  return [isStreetLine, isLocalityLine].filter(isPart => lines.some(({text}) => isPart(text))).length;
}

/** Returns evidence for `block` being the addressee (positive) or the sender (negative), from its wording. */
function scoreWording(block: AddressBlock): number {
  const hasUnit = block.lines.some(({text}) => findDesignatedUnit(text));
  const hasRetailer = block.lines.some(({text}) => findRetailer(text));
  return (block.marker ? MARKER_SCORES[block.marker] : 0) + (hasUnit ? 0.5 : 0) - (hasRetailer ? 3 : 0);
}

/** An addressee is larger than the sender and lies below it or to its right, in the main reading direction. */
function compareLayout(block: AddressBlock, other: AddressBlock): number {
  const [[top], [otherTop]] = [block.lines, other.lines];
  if (!top || !otherTop) return 0;
  const sizeScore = 3 * Math.log(getTextHeight(block.lines) / getTextHeight(other.lines));
  if (top.groupIndex !== otherTop.groupIndex) return sizeScore + (top.groupIndex < otherTop.groupIndex ? 0.5 : -0.5);
  return sizeScore + Math.sign(top.y - otherTop.y + (top.left - otherTop.left) / 2);
}

/** With no other address to compare with, a block in the label's smallest print at its very top is the sender's. */
function scoreLoneLayout({lines}: AddressBlock, labelLines: TextLine[]): number {
  const [top] = lines;
  if (!top) return 0;
  const otherLines = labelLines.filter(line => line.groupIndex === top.groupIndex);
  const linesBelow = otherLines.filter(line => line.y > top.y);
  const isAtTop = linesBelow.length >= Math.max(lines.length + 2, 0.7 * otherLines.length);
  const smallHeight = computeQuantile(
    otherLines.map(line => line.height),
    0.15,
  );
  return isAtTop && getTextHeight(lines) < 1.12 * smallHeight ? -1 : 1;
}

/** Chooses the addressee's and the sender's among `blocks`. `labelLines` are all lines of the photo, read or not. */
export function assignRoles(blocks: AddressBlock[], labelLines: TextLine[]): AddressRoles {
  const candidates = blocks.filter(block => !isPostOffice(block));
  const addresses = candidates.filter(block => countAddressParts(block) > 0);

  const scoreBlock = (block: AddressBlock) => {
    const others = addresses.filter(other => other !== block && other.marker !== 'recipient');
    const layoutScore =
      others.length > 0
        ? Math.min(...others.map(other => compareLayout(block, other) + 2 - countAddressParts(other)))
        : scoreLoneLayout(block, labelLines);
    return scoreWording(block) + layoutScore;
  };
  const rankBlock = (block: AddressBlock) => scoreBlock(block) + 2 * countAddressParts(block);

  const plausibleAddressees = candidates.filter(block => scoreBlock(block) > 0);
  const addressee = findBest(plausibleAddressees, rankBlock);
  const rivals = plausibleAddressees.filter(block => block !== addressee);
  const isClear =
    addressee &&
    scoreBlock(addressee) >= CLEAR_MARGIN / 2 &&
    rivals.every(rival => rankBlock(addressee) - rankBlock(rival) >= CLEAR_MARGIN);

  const plausibleSenders = candidates.filter(
    block => block !== addressee && (block.marker === 'sender' || (!block.marker && countAddressParts(block) > 0)),
  );
  const sender = findBest(plausibleSenders, block => 2 * countAddressParts(block) - scoreWording(block));
  return {addressee, sender, addresseeConfidence: isClear ? 1 : DOUBTFUL_ROLE_CONFIDENCE};
}
