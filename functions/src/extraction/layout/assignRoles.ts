import {distance} from 'fastest-levenshtein';
import {maxBy, percentile} from 'es-toolkit';
import type {LabelScan} from '../labelScan';
import {compactText, isLocalityLine, isStreetLine, parseUsLocality} from '../patterns/addressLines';
import {restoreDigits} from '../patterns/confusions';
import {isKnownFullName} from '../patterns/lexicon';
import {findRetailer} from '../patterns/retailers';
import {findDesignatedUnit} from '../patterns/units';
import type {AddressBlock} from './addressBlocks';
import {getCenter, type TextLine} from './textLine';

const MARKER_SCORES = {finalRecipient: 9, recipient: 5, sender: -9};
const UNIT_SCORE = 0.5;
const RETAILER_SCORE = -3;
const OTHER_DESTINATION_SCORE = -3;
/** Fewer differing digits of a ZIP code may be a misreading. */
const MIN_ZIP_CODE_DISTANCE = 3;
const POST_OFFICE = /^(USPS ?\d{5}|POSTMASTER|POST ?OFFICE$|USPS$)/i;
/** The addressee is certain when its score, and its lead over any other block, reach this. */
const CLEAR_SCORE = 0.75;
const DOUBTFUL_SCORE = 0.1;

export interface AddressRoles {
  addressee?: AddressBlock;
  sender?: AddressBlock;
  /** False when `addressee` might be the sender, or the addressee of another label in the photo. */
  isAddresseeCertain: boolean;
}

export interface LabelContext extends Pick<LabelScan, 'lines' | 'barcodes' | 'photoSize'> {
  /** False for a carrier whose labels often have no return address. */
  expectsSender: boolean;
}

function getTextHeight(lines: TextLine[]): number {
  const heights = lines.map(line => line.height);
  return percentile(heights, 50);
}

const getFirstText = (block?: AddressBlock) => compactText(block?.lines[0]?.text ?? '');

/** Returns from 0 to 2 how much of a postal address `block` holds. */
function countAddressParts({lines}: AddressBlock): number {
  return [isStreetLine, isLocalityLine].filter(isPart => lines.some(({text}) => isPart(text))).length;
}

/** Like every score here, it is positive for an addressee and negative for a sender. */
function scoreWording({lines, marker}: AddressBlock): number {
  const hasUnit = lines.some(({text}) => findDesignatedUnit(text));
  const hasRetailer = lines.some(({text}) => findRetailer(text) && !isKnownFullName(text));
  return (marker ? MARKER_SCORES[marker] : 0) + (hasUnit ? UNIT_SCORE : 0) + (hasRetailer ? RETAILER_SCORE : 0);
}

/** Compares the ZIP code of `block` with the destination that USPS and UPS barcodes hold after "420". */
function compareDestination({lines}: AddressBlock, {barcodes}: LabelContext): 'equal' | 'inconclusive' | 'different' {
  const zipCode = lines.map(({text}) => parseUsLocality(text)?.zipCode).findLast(Boolean);
  const destinations = barcodes.flatMap(({payload}) => /^420(\d{5})(\d{4})?($|\D|9\d{21})/.exec(payload)?.[1] ?? []);
  if (!zipCode || destinations.length === 0) return 'inconclusive';
  const editCount = Math.min(...destinations.map(destination => distance(destination, restoreDigits(zipCode))));
  if (editCount === 0) return 'equal';
  return editCount >= MIN_ZIP_CODE_DISTANCE ? 'different' : 'inconclusive';
}

/** An addressee is larger than the sender and lies below it or to its right, in the main reading direction. */
function compareLayout(block: AddressBlock, other: AddressBlock): number {
  const [[top], [otherTop]] = [block.lines, other.lines];
  if (!top || !otherTop) return 0;
  const sizeScore = 3 * Math.log(getTextHeight(block.lines) / getTextHeight(other.lines));
  if (top.groupIndex !== otherTop.groupIndex) return sizeScore + Math.sign(otherTop.groupIndex - top.groupIndex);
  // A sender's address may be a letterhead, so larger print above does not outweigh the position.
  const positionScore = Math.sign(top.y - otherTop.y + (top.left - otherTop.left) / 2);
  return 1.5 * positionScore + sizeScore;
}

/** The only address of a label may be the sender's, with the addressee torn off, if it is small and at the top. */
function scoreLoneLayout(block: AddressBlock, context: LabelContext): number {
  const [top] = block.lines;
  if (!top || !context.expectsSender || compareDestination(block, context) === 'equal') return 1;
  const labelLines = context.lines.filter(line => line.groupIndex === top.groupIndex);
  const offsets = labelLines.map(line => line.y - top.y);
  const hasLinesBelow = offsets.filter(offset => offset > 0).length > block.lines.length;
  const isInUpperHalf = Math.max(...offsets) > -Math.min(...offsets);
  const isSmall = getTextHeight(block.lines) <= 1.1 * getTextHeight(labelLines);
  return hasLinesBelow && isInUpperHalf && isSmall ? DOUBTFUL_SCORE : 1;
}

/** Scores an unmarked `block` by how it lies among `others`. */
function scoreLayout(block: AddressBlock, others: AddressBlock[], context: LabelContext): number {
  if (others.some(other => other.marker && other.marker !== 'sender')) return -1;
  const rivals = others.filter(other => !other.marker && countAddressParts(other) >= countAddressParts(block));
  if (rivals.length > 0) return Math.min(...rivals.map(rival => compareLayout(block, rival)));
  const hasSender = others.some(
    other => other.marker === 'sender' || (countAddressParts(other) > 0 && compareLayout(block, other) > 0),
  );
  if (hasSender) return 1;
  // A full return address must not win because the addressee's is short or partly unread.
  const hasShorterRival = others.some(other => other.lines.length >= 2 && compareLayout(other, block) > 0);
  return hasShorterRival ? DOUBTFUL_SCORE : scoreLoneLayout(block, context);
}

function scoreBlock(block: AddressBlock, blocks: AddressBlock[], context: LabelContext): number {
  const others = blocks.filter(other => other !== block);
  const destinationScore = compareDestination(block, context) === 'different' ? OTHER_DESTINATION_SCORE : 0;
  return scoreWording(block) + destinationScore + (block.marker ? 0 : scoreLayout(block, others, context));
}

/** Staff aim at the label that they mean. Returns 2 for a block in the middle of the photo, and 0 at its edge. */
function scoreCentrality({lines}: AddressBlock, {photoSize}: LabelContext): number {
  const {x, y} = getCenter({strips: lines.flatMap(line => line.strips)});
  return 2 - 4 * Math.max(Math.abs(x / photoSize.width - 0.5), Math.abs(y / photoSize.height - 0.5));
}

/** Chooses the addressee's and the sender's among `blocks`. */
export function assignRoles(blocks: AddressBlock[], context: LabelContext): AddressRoles {
  const privateBlocks = blocks.filter(({lines}) => !lines.some(({text}) => POST_OFFICE.test(text)));
  const addresses = privateBlocks.filter(block => countAddressParts(block) > 0);
  // A block with neither street nor locality is what is left of an address only when one of the two is missing.
  const candidates = addresses.filter(block => countAddressParts(block) === 2).length >= 2 ? addresses : privateBlocks;
  const [best, ...others] = candidates
    .map(block => ({block, score: scoreBlock(block, candidates, context)}))
    .filter(({score}) => score > 0)
    .map(({block, score}) => ({
      block,
      score,
      rank: score + 2 * countAddressParts(block) + scoreCentrality(block, context),
    }))
    .sort((first, second) => second.rank - first.rank);
  // A parcel that was labelled twice has the same addressee on both labels.
  const runnerUp = others.find(({block}) => getFirstText(block) !== getFirstText(best?.block));

  const possibleSenders = candidates.filter(
    block => block !== best?.block && (block.marker === 'sender' || (!block.marker && countAddressParts(block) > 0)),
  );
  return {
    addressee: best?.block,
    sender: maxBy(possibleSenders, block => 2 * countAddressParts(block) - scoreWording(block)),
    isAddresseeCertain: best !== undefined && Math.min(best.score, best.rank - (runnerUp?.rank ?? 0)) >= CLEAR_SCORE,
  };
}
