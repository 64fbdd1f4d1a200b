import type {LabelField} from '@postnook/domain/labels/labelFields';
import type {LabelEvidence, NameSpan} from '@postnook/domain/labels/nameSpan';
import {weighEvidence} from '@postnook/domain/matching/roleWeights';
import {maxBy, union, without} from 'es-toolkit';
import {findTextBlocks, type TextBlock} from '../layout/addressBlocks';
import {listBlockEvidence, type LabelContext} from '../layout/blockEvidence';
import type {TextLine} from '../layout/textLine';
import {isKnownFullName} from '../patterns/lexicon';
import {splitAddress} from './addressParts';
import {listBlockSpans} from './nameSpans';
import {listUnits} from './unitFields';

export interface WeighedBlock extends TextBlock {
  evidence: LabelEvidence[];
  spans: NameSpan[];
  units: LabelField[];
}

/** In "From Leo Park for Ana Ruiz", the second name's own caption replaces its block's. */
function combineEvidence(blockEvidence: LabelEvidence[], spanEvidence: LabelEvidence[]): LabelEvidence[] {
  const evidence = union(blockEvidence, spanEvidence);
  const isAddressed = spanEvidence.includes('recipientCaption') || spanEvidence.includes('forCaption');
  return isAddressed && evidence.includes('otherRoleCaption')
    ? without(evidence, 'otherRoleCaption', 'laterName')
    : evidence;
}

/** Groups `lines` into blocks, and gives each block and each name in it its evidence. */
export function listWeighedBlocks(lines: TextLine[], context: LabelContext): WeighedBlock[] {
  const blocks = findTextBlocks(lines).map(block => ({...block, spans: listBlockSpans(block)}));
  const evidenceLists = listBlockEvidence(blocks, context);
  return blocks.map((block, blockIndex) => {
    const evidence = evidenceLists[blockIndex] ?? [];
    const units = listUnits(splitAddress(block.lines));
    const shared = {blockIndex, units, blockLines: block.lines.map(({text}) => text)};
    const spans = block.spans.map(span => ({...span, ...shared, evidence: combineEvidence(evidence, span.evidence)}));
    return {...block, evidence, units, spans};
  });
}

/** Outside an address, layout alone takes a name for the addressee only with a caption, a unit or familiar words. */
function isNameTag({text, kind, units, evidence}: NameSpan): boolean {
  const isFamiliar = isKnownFullName(text) || (units.length > 0 && text.includes(' '));
  return kind === 'person' && weighEvidence(evidence) + Number(isFamiliar) > 0;
}

/** Returns the blocks that layout alone takes for the addressee's and the sender's. */
export function findParties(blocks: WeighedBlock[]): {addressee?: WeighedBlock; sender?: WeighedBlock} {
  const isUnclear = ({evidence}: WeighedBlock) => evidence.includes('unclearAddress');
  const addressee = maxBy(
    blocks.filter(
      block => block.evidence.includes('destinationAddress') || isUnclear(block) || block.spans.some(isNameTag),
    ),
    ({evidence, spans, addressPartCount}) =>
      weighEvidence(evidence) + addressPartCount + Number(spans.some(({kind}) => kind === 'person')),
  );
  const senders = blocks.filter(block =>
    block.role
      ? block.role === 'sender'
      : block.evidence.includes('returnAddress') || (isUnclear(block) && block !== addressee),
  );
  return {addressee, sender: maxBy(senders, block => 2 * block.addressPartCount + (block.role ? 3 : 0))};
}
