import {readLabel} from '@postnook/functions/extraction/fields/parseLabel';
import type {TextLine} from '@postnook/functions/extraction/layout/textLine';
import {buildParagraph, buildScan} from './labelScans';
import {matchInRoster} from './rosterMatching';

export const POSTAL = '900 LARKSPUR CIR|PALO ALTO CA 94305';

/** `lines` are separated by "|". */
export function buildText(left: number, top: number, height: number, lines: string): TextLine[] {
  return buildParagraph({left, top, height}, lines.split('|'));
}

/** Returns `lines` as the destination, below a company's return address. */
export function buildAddress(lines: string): TextLine[][] {
  return [buildText(100, 150, 22, 'ACME INC|12 MAPLE ST|RENO NV 89501'), buildText(250, 600, 34, lines)];
}

export const buildNote = (lines: string) => [buildText(250, 600, 44, lines)];

/** The lower half of a carrier's label. */
export const BODY = [
  buildText(100, 950, 60, 'CA 941 9-03'),
  buildText(100, 1100, 44, 'UPS GROUND|TRACKING #: 1Z 999 AA1 01 2345 6784'),
  buildText(100, 1400, 24, 'BILLING: P/P'),
];

/** Returns the automatic match of `paragraphs` in a roster of Ana Ruiz and Leo Park. */
export async function findRecipientId(paragraphs: TextLine[][]): Promise<string | null> {
  return (await matchInRoster(readLabel(buildScan(paragraphs)).nameSpans, ['Ana Ruiz', 'Leo Park'])).recipientId;
}
