import type {LabelField} from '@postnook/domain/labels/labelFields';
import type {LabelEvidence, NameSpan} from '@postnook/domain/labels/nameSpan';
import {weighEvidence} from '@postnook/domain/matching/roleWeights';
import {maxBy, uniq, without} from 'es-toolkit';
import {findTextBlocks, type TextBlock} from '../layout/addressBlocks';
import {createEvidenceLister, isPostOffice, type LabelContext} from '../layout/blockEvidence';
import type {TextLine} from '../layout/textLine';
import {isKnownFullName} from '../patterns/lexicon';
import {splitAddress} from './addressParts';
import {listBlockSpans, type BlockSpan} from './nameSpans';
import {listUnits} from './unitFields';

export interface WeighedBlock extends TextBlock {
  evidence: LabelEvidence[];
  spans: NameSpan[];
  units: LabelField[];
}

/** In "From Leo Park for Ana Ruiz", the second name's own caption replaces its block's. */
function combineEvidence(blockEvidence: LabelEvidence[], {evidence}: BlockSpan): LabelEvidence[] {
  const isAddressed = evidence.includes('recipientCaption') || evidence.includes('forCaption');
  if (!isAddressed || !blockEvidence.includes('otherRoleCaption')) return uniq([...blockEvidence, ...evidence]);
  return without([...blockEvidence, ...evidence], 'otherRoleCaption', 'laterName');
}

/** Groups `lines` into blocks, and gives each block and each name in it its evidence. */
export function listWeighedBlocks(lines: TextLine[], context: LabelContext): WeighedBlock[] {
  const blocks = findTextBlocks(lines).map(block => {
    const spans = listBlockSpans(block);
    return {
      ...block,
      spans,
      hasName: spans.some(
        ({kind}) => kind === 'person' || (kind === 'organisation' && (block.addressPartCount > 0 || block.role)),
      ),
    };
  });
  const listEvidence = createEvidenceLister(blocks, context);
  return blocks.map((block, blockIndex) => {
    const evidence = listEvidence(block);
    const units = listUnits(splitAddress(block.lines));
    const blockLines = block.lines.map(({text}) => text);
    const spans = block.spans.map(span => ({
      ...span,
      blockIndex,
      blockLines,
      units,
      evidence: combineEvidence(evidence, span),
    }));
    return {...block, evidence, units, spans};
  });
}

/** Outside an address, layout alone takes a name for the addressee only with a caption, a unit or familiar words. */
function isNameTag({text, kind, units, evidence}: NameSpan): boolean {
  const weight = weighEvidence(evidence);
  return (
    kind === 'person' &&
    (weight > 0 || (weight === 0 && (isKnownFullName(text) || (units.length > 0 && text.includes(' ')))))
  );
}

/** Returns the block that layout alone takes for the addressee's. */
export function findAddressee(blocks: WeighedBlock[]): WeighedBlock | undefined {
  const candidates = blocks.filter(
    ({evidence, spans}) =>
      evidence.includes('destinationAddress') || evidence.includes('unclearAddress') || spans.some(isNameTag),
  );
  return maxBy(
    candidates,
    ({evidence, spans, addressPartCount}) =>
      weighEvidence(evidence) + addressPartCount + Number(spans.some(({kind}) => kind === 'person')),
  );
}

export function findSender(blocks: WeighedBlock[], addressee: WeighedBlock | undefined): WeighedBlock | undefined {
  const candidates = blocks.filter(
    block =>
      block !== addressee &&
      !isPostOffice(block) &&
      (block.role === 'sender' ||
        (!block.role && block.evidence.some(name => name === 'returnAddress' || name === 'unclearAddress'))),
  );
  return maxBy(candidates, ({role, addressPartCount}) => 2 * addressPartCount + (role ? 3 : 0));
}
