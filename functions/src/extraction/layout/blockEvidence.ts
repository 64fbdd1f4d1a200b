import type {LabelEvidence} from '@postnook/domain/labels/nameSpan';
import {percentile} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {LabelScan} from '../labelScan';
import {parseUsLocality} from '../patterns/addressLines';
import {restoreDigits} from '../patterns/confusions';
import {isKnownFullName} from '../patterns/lexicon';
import {findRetailer} from '../patterns/retailers';
import type {TextBlock} from './addressBlocks';
import {getCenter, type TextLine} from './textLine';

/** Fewer differing digits of a ZIP code may be a misreading. */
const MIN_ZIP_CODE_DISTANCE = 3;
const POST_OFFICE = /^(USPS ?\d{5}|POSTMASTER|POST ?OFFICE$|USPS$)/i;
/** The least `compareLayout` that tells the destination from the return address. */
const MIN_LAYOUT_MARGIN = 0.75;
/** As a fraction of the photo's width or height. */
const MIN_CENTER_MARGIN = 0.19;
const MIN_LOGO_HEIGHT_RATIO = 1.8;
const MIN_LABEL_LINE_COUNT = 10;

export interface LabelContext extends LabelScan {
  /** False for a carrier whose labels often have no return address. */
  expectsSender: boolean;
}

export interface NamedBlock extends TextBlock {
  /** True when some of the block's text could be a person's or an organisation's name. */
  hasName: boolean;
}

type AddressEvidence = 'destinationAddress' | 'unclearAddress' | 'returnAddress';

const getHeights = (lines: TextLine[]) => lines.map(line => line.height);
const getTextHeight = (lines: TextLine[]) => percentile(getHeights(lines), 50);
const isAddressed = ({role}: TextBlock) => role === 'recipient' || role === 'finalRecipient';
export const isPostOffice = ({lines}: TextBlock) => lines.some(({text}) => POST_OFFICE.test(text));

/** Compares the ZIP code of `block` with the destination that USPS and UPS barcodes hold after "420". */
function compareDestination({lines}: TextBlock, {barcodes}: LabelContext): 'equal' | 'inconclusive' | 'different' {
  const zipCode = lines.map(({text}) => parseUsLocality(text)?.zipCode).findLast(Boolean);
  const destinations = barcodes.flatMap(({payload}) => /^420(\d{5})(\d{4})?($|\D|9\d{21})/.exec(payload)?.[1] ?? []);
  if (!zipCode || destinations.length === 0) return 'inconclusive';
  const editCount = Math.min(...destinations.map(destination => distance(destination, restoreDigits(zipCode))));
  if (editCount === 0) return 'equal';
  return editCount >= MIN_ZIP_CODE_DISTANCE ? 'different' : 'inconclusive';
}

/** Positive when `block` is larger than `other` and lies below it or to its right, in the main reading direction. */
function compareLayout(block: TextBlock, other: TextBlock): number {
  const [[top], [otherTop]] = [block.lines, other.lines];
  if (!top || !otherTop) return 0;
  const sizeScore = 3 * Math.log(getTextHeight(block.lines) / getTextHeight(other.lines));
  if (top.groupIndex !== otherTop.groupIndex) return sizeScore + Math.sign(otherTop.groupIndex - top.groupIndex);
  // A sender's address may be a letterhead, so larger print above does not outweigh the position.
  const positionScore = Math.sign(top.y - otherTop.y + (top.left - otherTop.left) / 2);
  return 1.5 * positionScore + sizeScore;
}

/** The only address of a label may be the sender's, with the addressee torn off, if it is small and at the top. */
function isInReturnPosition({lines}: TextBlock, context: LabelContext): boolean {
  const [top] = lines;
  if (!top || !context.expectsSender) return false;
  const labelLines = context.lines.filter(line => line.groupIndex === top.groupIndex);
  const offsets = labelLines.map(line => line.y - top.y);
  const hasLinesBelow = offsets.filter(offset => offset > 0).length >= lines.length + 1;
  const isInUpperHalf = Math.max(...offsets) > -Math.min(...offsets);
  return hasLinesBelow && isInUpperHalf && getTextHeight(lines) <= 1.1 * getTextHeight(labelLines);
}

const isNameParagraph = ({lines}: TextBlock) => lines.length >= 2 || lines.some(({text}) => isKnownFullName(text));

/** Tells the role of an address with no caption from the `others` on the label. */
function classifyAddress(block: NamedBlock, others: NamedBlock[], context: LabelContext): AddressEvidence {
  const destination = compareDestination(block, context);
  if (destination === 'different' || others.some(isAddressed)) return 'returnAddress';
  const competitors = others.filter(other => !other.role && other.addressPartCount >= block.addressPartCount);
  if (competitors.length > 0) {
    const margin = Math.min(...competitors.map(other => compareLayout(block, other)));
    if (Math.abs(margin) < MIN_LAYOUT_MARGIN) return 'unclearAddress';
    return margin > 0 ? 'destinationAddress' : 'returnAddress';
  }
  const hasSender = others.some(
    other => other.role === 'sender' || (other.addressPartCount > 0 && compareLayout(block, other) > 0),
  );
  if (hasSender || destination === 'equal') return 'destinationAddress';
  // A full return address must not win because the addressee's is short or partly unread.
  const hasShorterCompetitor = others.some(
    other => !other.role && isNameParagraph(other) && compareLayout(other, block) > 0,
  );
  return hasShorterCompetitor || isInReturnPosition(block, context) ? 'unclearAddress' : 'destinationAddress';
}

const isRetailer = ({role, lines}: TextBlock) =>
  !role && lines.some(({text}) => findRetailer(text) && !isKnownFullName(text));

/** Returns the role of each block that is an address or has an addressee's caption. */
function classifyAddresses(blocks: NamedBlock[], context: LabelContext): Map<TextBlock, AddressEvidence> {
  const hasTwoAddresses = blocks.filter(block => block.addressPartCount === 2).length >= 2;
  // Beside two whole addresses, a part of one is the carrier's data.
  const isAddress = (block: NamedBlock) =>
    block.addressPartCount === 2 || (block.addressPartCount === 1 && (block.role !== null || !hasTwoAddresses));
  const candidates = blocks
    .filter(
      block =>
        !isPostOffice(block) && (block.hasName || block.addressPartCount === 2 || (block.role && isAddress(block))),
    )
    .map(block => ({block, role: isRetailer(block) && isAddress(block) ? 'sender' : block.role}) as const);

  const classify = ({block, role}: (typeof candidates)[number]): AddressEvidence | null => {
    if (isAddressed(block)) return 'destinationAddress';
    if (!isAddress(block) || role === 'other') return null;
    if (role === 'sender') return 'returnAddress';
    const others = candidates.filter(other => other.block !== block).map(other => ({...other.block, role: other.role}));
    return classifyAddress(block, others, context);
  };
  return new Map(
    candidates.flatMap(candidate => {
      const evidence = classify(candidate);
      return evidence ? [[candidate.block, evidence]] : [];
    }),
  );
}

/** Staff aim at the label that they mean. Returns 0 for a block in the middle of the photo, and 0.5 at its edge. */
function getCenterDistance({lines}: TextBlock, {photoSize}: LabelContext): number {
  const {x, y} = getCenter({strips: lines.flatMap(line => line.strips)});
  return Math.max(Math.abs(x / photoSize.width - 0.5), Math.abs(y / photoSize.height - 0.5));
}

/** On a note, the largest text is the name. On a label of many lines it is a brand. */
function isLogo({lines}: TextBlock, context: LabelContext): boolean {
  const isLarge = getTextHeight(lines) > MIN_LOGO_HEIGHT_RATIO * getTextHeight(context.lines);
  return isLarge && context.lines.length >= MIN_LABEL_LINE_COUNT;
}

export const CAPTION_EVIDENCE = {
  finalRecipient: 'finalRecipientCaption',
  recipient: 'recipientCaption',
  for: 'forCaption',
  name: 'nameCaption',
  attention: 'attentionCaption',
  careOf: 'careOfCaption',
  unknown: 'unknownCaption',
  signOff: 'otherRoleCaption',
  sender: 'otherRoleCaption',
  other: 'otherRoleCaption',
} as const satisfies Record<string, LabelEvidence>;

/** Returns a function that lists what the caption, size and position of one of `blocks` say about its names. */
export function createEvidenceLister(blocks: NamedBlock[], context: LabelContext) {
  const addresses = classifyAddresses(blocks, context);
  const listAddresses = (evidence: AddressEvidence) => blocks.filter(block => addresses.get(block) === evidence);
  const destinations = listAddresses('destinationAddress');
  const minCenterDistance = Math.min(
    ...destinations.filter(({hasName}) => hasName).map(block => getCenterDistance(block, context)),
  );

  return (block: NamedBlock): LabelEvidence[] => {
    const evidence: LabelEvidence[] = block.role ? [CAPTION_EVIDENCE[block.role]] : [];
    const address = addresses.get(block);
    if (address) {
      const isOffCenter = getCenterDistance(block, context) > minCenterDistance + MIN_CENTER_MARGIN;
      return [...evidence, address, ...(isOffCenter && address === 'destinationAddress' ? ['offCenter' as const] : [])];
    }
    if (block.role) return evidence;
    const isAbove = (other: TextBlock) => (block.lines[0]?.y ?? 0) < (other.lines[0]?.y ?? 0);
    if (destinations.length > 0 || listAddresses('unclearAddress').some(isAbove)) return ['outsideAddress'];
    return isLogo(block, context) ? ['logo'] : [];
  };
}
