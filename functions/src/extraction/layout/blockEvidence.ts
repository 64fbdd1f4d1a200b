import type {LabelEvidence, NameSpan} from '@postnook/domain/labels/nameSpan';
import {percentile} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {LabelScan} from '../labelScan';
import {isPostalLine, parseUsLocality} from '../patterns/addressLines';
import {CAPTION_EVIDENCE} from '../patterns/captions';
import {restoreDigits} from '../patterns/confusions';
import {isKnownFullName} from '../patterns/lexicon';
import {findRetailer} from '../patterns/retailers';
import type {TextBlock} from './addressBlocks';
import {getCenter, type TextLine} from './textLine';

/** Fewer differing digits of a ZIP code may be a misreading. */
const MIN_ZIP_CODE_DISTANCE = 3;
/** The least `compareLayout` that tells the destination from the return address. */
const MIN_LAYOUT_MARGIN = 0.75;
/** As a fraction of the photo's width or height. */
const MIN_CENTER_MARGIN = 0.19;
const MIN_LOGO_HEIGHT_RATIO = 1.8;
const MIN_LABEL_LINE_COUNT = 10;
const MAX_SMALL_PRINT_RATIO = 0.7;
/** In line heights. */
const MIN_INDENT = 3;
/** The least ratio of two measured heights of one print. */
const MIN_SAME_PRINT_RATIO = 0.9;
const MIN_LARGER_PRINT_RATIO = 1.3;
const MAX_MISREAD_LETTER_COUNT = 2;

/** `expectsSender` is false for a carrier whose labels often have no return address. */
export type LabelContext = LabelScan & {expectsSender: boolean};
type NamedBlock = TextBlock & {spans: Pick<NameSpan, 'kind' | 'text'>[]};
type AddressEvidence = 'destinationAddress' | 'unclearAddress' | 'returnAddress';

const getMedian = (lines: TextLine[], key: 'height' | 'left') =>
  percentile(
    lines.map(line => line[key]),
    50,
  );
const getTextHeight = ({lines}: {lines: TextLine[]}) => getMedian(lines, 'height');
const isAddressed = ({role}: TextBlock) => role === 'recipient' || role === 'finalRecipient';
const hasKind = ({spans}: NamedBlock, kind: NameSpan['kind']) => spans.some(span => span.kind === kind);
const hasName = (block: NamedBlock) => hasKind(block, 'person') || hasKind(block, 'organisation');
const isLoneWord = (text: string) => /^\p{Lu}\p{Ll}{3,}$/u.test(text);
const isPostOffice = ({lines}: TextBlock) =>
  lines.some(({text}) => /^(USPS ?\d{5}|POSTMASTER|POST ?OFFICE$|USPS$)/i.test(text));
const isSender = ({role, lines, addressPartCount}: TextBlock) =>
  role
    ? role === 'sender'
    : addressPartCount > 0 && lines.some(({text}) => findRetailer(text) && !isKnownFullName(text));

/** Returns in how many digits the ZIP code of `block` differs from a barcode's after "420", or `NaN` without both. */
function getZipCodeDistance({lines}: TextBlock, {barcodes}: LabelContext): number {
  const zipCode = lines.map(({text}) => parseUsLocality(text)?.zipCode).findLast(Boolean);
  const destinations = barcodes.flatMap(({payload}) => /^420(\d{5})(\d{4})?($|\D|9\d{21})/.exec(payload)?.[1] ?? []);
  if (!zipCode || destinations.length === 0) return NaN;
  return Math.min(...destinations.map(destination => distance(destination, restoreDigits(zipCode))));
}

/** Positive when `block` is larger than `other` and lies below it or to its right, in the main reading direction. */
function compareLayout(block: TextBlock, other: TextBlock): number {
  const [[top], [otherTop]] = [block.lines, other.lines];
  if (!top || !otherTop) return 0;
  const sizeScore = 3 * Math.log(getTextHeight(block) / getTextHeight(other));
  if (top.groupIndex !== otherTop.groupIndex) return sizeScore + Math.sign(otherTop.groupIndex - top.groupIndex);
  // A sender's address may be a letterhead, so larger print above does not outweigh the position.
  return 1.5 * Math.sign(top.y - otherTop.y + (top.left - otherTop.left) / 2) + sizeScore;
}

/** Tells whether `block` lies below `other` and is not laid out as the destination of an envelope or a shop's label. */
function isOnlyLower(block: TextBlock, other: NamedBlock): boolean {
  const [[top, second], [otherTop]] = [block.lines, other.lines];
  if (!top || !otherTop || top.groupIndex !== otherTop.groupIndex || top.y < otherTop.y) return false;
  const isBelowPerson = !isSender(other) && other.spans.some(({kind, text}) => kind === 'person' && text.includes(' '));
  if (other.addressPartCount < block.addressPartCount && !isBelowPerson) return false;
  if (!second || block.lines.every(line => line.strips === top.strips)) return true;
  const isIndented = top.left - otherTop.left > top.height;
  const heightRatio = getTextHeight(block) / getTextHeight(other);
  if (isBelowPerson) return !isIndented || heightRatio < MIN_SAME_PRINT_RATIO;
  // Shops fill a label's company and contact fields with the customer's name.
  const hasRepeatedName = distance(top.text, second.text) <= MAX_MISREAD_LETTER_COUNT;
  return !isIndented && !hasRepeatedName && heightRatio < MIN_LARGER_PRINT_RATIO;
}

/** The only whole address may be the sender's, with the addressee's short or torn off. */
function mayBeReturnAddress(block: TextBlock, others: NamedBlock[], context: LabelContext): boolean {
  const [top] = block.lines;
  if (!top || !context.expectsSender) return false;
  const isAddressee = (other: NamedBlock) =>
    (hasKind(other, 'person') && (other.lines.length >= 2 || other.lines.some(({text}) => isKnownFullName(text)))) ||
    (getTextHeight(other) > getTextHeight(block) &&
      getMedian(other.lines, 'left') > top.left + MIN_INDENT * top.height);
  if (others.some(other => !isSender(other) && compareLayout(other, block) > 0 && isAddressee(other))) return true;

  const lines = context.lines.filter(line => line.groupIndex === top.groupIndex);
  const offsets = lines.map(line => line.y - top.y);
  const linesBelow = lines.filter(line => line.y > top.y).slice(block.lines.length - 1);
  const isTopLeft =
    Math.max(...offsets) > -Math.min(...offsets) && top.left < getMedian(linesBelow, 'left') + MIN_INDENT * top.height;
  return linesBelow.length >= 2 && isTopLeft && getTextHeight(block) <= 1.1 * getTextHeight({lines});
}

/** Tells the role of an address with no caption from the `others` on the label. */
function classifyAddress(block: NamedBlock, others: NamedBlock[], context: LabelContext): AddressEvidence {
  const zipCodeDistance = getZipCodeDistance(block, context);
  if (zipCodeDistance >= MIN_ZIP_CODE_DISTANCE || others.some(isAddressed)) return 'returnAddress';
  const addresses = others.filter(other => !other.role && !isSender(other) && other.addressPartCount > 0);
  const competitors = addresses.filter(
    other =>
      other.addressPartCount >= block.addressPartCount &&
      !(getZipCodeDistance(other, context) >= MIN_ZIP_CODE_DISTANCE),
  );
  if (competitors.length > 0) {
    const margin = Math.min(...competitors.map(other => compareLayout(block, other)));
    if (Math.abs(margin) >= MIN_LAYOUT_MARGIN) return margin > 0 ? 'destinationAddress' : 'returnAddress';
    const isOnlyPerson =
      hasKind(block, 'person') &&
      competitors.every(other => !hasKind(other, 'person') && hasKind(other, 'organisation'));
    return isOnlyPerson ? 'destinationAddress' : 'unclearAddress';
  }
  // A retailer is the sender of most parcels, but the destination of a return.
  const isReturn = others.some(
    other => !other.role && isSender(other) && compareLayout(other, block) >= MIN_LAYOUT_MARGIN,
  );
  if (isReturn && zipCodeDistance !== 0) return 'unclearAddress';
  const hasSender = others.some(isSender) || addresses.some(other => compareLayout(block, other) > 0);
  const isClear = hasSender || zipCodeDistance === 0 || !mayBeReturnAddress(block, others, context);
  return isClear ? 'destinationAddress' : 'unclearAddress';
}

/** Staff aim at the label that they mean. Returns 0 for a block in the middle of the photo, and 0.5 at its edge. */
function getCenterDistance({lines}: TextBlock, {photoSize}: LabelContext): number {
  const {x, y} = getCenter({strips: lines.flatMap(line => line.strips)});
  return Math.max(Math.abs(x / photoSize.width - 0.5), Math.abs(y / photoSize.height - 0.5));
}

/** Returns, for each of `blocks`, what its caption, size and position say about the names in it. */
export function listBlockEvidence(blocks: NamedBlock[], context: LabelContext): LabelEvidence[][] {
  const wholeAddresses = blocks.filter(block => block.addressPartCount === 2);
  const maxAddressHeight = Math.max(0, ...wholeAddresses.map(getTextHeight));
  const isSmallPrint = (block: TextBlock) =>
    block.addressPartCount === 0 && getTextHeight(block) < MAX_SMALL_PRINT_RATIO * maxAddressHeight;
  // Beside two whole addresses, a part of one is the carrier's data.
  const isAddress = (block: NamedBlock) =>
    block.addressPartCount === 2 ||
    (block.addressPartCount === 1 && (block.role !== null || (hasName(block) && wholeAddresses.length < 2)));
  const candidates = blocks.filter(
    block =>
      !isPostOffice(block) &&
      !isSmallPrint(block) &&
      (isAddress(block) ||
        hasName(block) ||
        (!block.role && block.lines.some(({text}) => isPostalLine(text) || isLoneWord(text)))),
  );
  const addressRoles = blocks.map((block): AddressEvidence | null => {
    if (!candidates.includes(block) || block.role === 'other') return null;
    if (isAddressed(block)) return 'destinationAddress';
    if (!isAddress(block)) return null;
    return isSender(block)
      ? 'returnAddress'
      : classifyAddress(
          block,
          candidates.filter(other => other !== block),
          context,
        );
  });
  const destinations = blocks.filter((_block, index) => addressRoles[index] === 'destinationAddress');
  const returnAddresses = blocks.filter((other, index) => addressRoles[index] && !destinations.includes(other));
  const minCenterDistance = Math.min(...destinations.filter(hasName).map(block => getCenterDistance(block, context)));

  return blocks.map((block, index) => {
    const evidence: LabelEvidence[] = block.role && !isPostOffice(block) ? [CAPTION_EVIDENCE[block.role]] : [];
    const addressRole = addressRoles[index];
    if (addressRole) {
      evidence.push(addressRole);
      if (!destinations.includes(block)) return evidence;
      if (getCenterDistance(block, context) > minCenterDistance + MIN_CENTER_MARGIN) evidence.push('offCenter');
      const isConfirmed =
        block.role !== null || getZipCodeDistance(block, context) === 0 || blocks.some(({role}) => role === 'sender');
      if (!isConfirmed && returnAddresses.some(other => isOnlyLower(block, other))) evidence.push('positionOnly');
      return evidence;
    }
    if (block.role && !isSmallPrint(block)) return evidence;
    const isAboveAddress = blocks.some(
      (other, otherIndex) => addressRoles[otherIndex] === 'unclearAddress' && otherIndex > index,
    );
    if (destinations.length > 0 || isAboveAddress) return [...evidence, 'outsideAddress'];
    // On a note, the largest text is the name. On a label of many lines it is a brand.
    const isLogo =
      context.lines.length >= MIN_LABEL_LINE_COUNT &&
      getTextHeight(block) > MIN_LOGO_HEIGHT_RATIO * getTextHeight(context);
    return isLogo ? ['logo'] : evidence;
  });
}
