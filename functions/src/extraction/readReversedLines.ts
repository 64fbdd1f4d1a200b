import {difference} from 'es-toolkit';
import {locateAddresses} from './fields/parseLabel';
import type {GrayImage} from './image/grayImage';
import {reverseStrip} from './image/strip';
import type {LabelScan} from './labelScan';
import {createTextLine} from './layout/textLine';
import type {OcrModels} from './ocr/models';
import {readLines} from './readLines';

const MIN_LEGIBLE_CONFIDENCE = 0.5;
/** A photo with more lines is a label, whose lines share one direction. */
const MAX_NOTE_LINE_COUNT = 10;

/**
 * A note can lie upside down among the print of its box, which then decides the direction `angle`. When `scan` has no
 * addressee, this reads the main group's illegible lines in the other direction, as a group of their own.
 */
export async function readReversedLines(
  models: OcrModels,
  image: GrayImage,
  scan: LabelScan,
  angle: number,
): Promise<LabelScan> {
  const illegibleLines = scan.lines.filter(line => line.groupIndex === 0 && line.confidence < MIN_LEGIBLE_CONFIDENCE);
  if (illegibleLines.length === 0 || scan.lines.length > MAX_NOTE_LINE_COUNT) return scan;
  if (locateAddresses(scan).addresseeLines.length > 0) return scan;

  const groupIndex = 1 + Math.max(...scan.lines.map(line => line.groupIndex));
  const lines = illegibleLines
    .flatMap(line => line.strips)
    .map(strip => createTextLine(reverseStrip(strip), angle + Math.PI, groupIndex));
  const reversedLines = (await readLines(models, image, {...scan, lines})).lines;
  if (reversedLines.every(line => line.confidence < MIN_LEGIBLE_CONFIDENCE)) return scan;
  return {...scan, lines: [...difference(scan.lines, illegibleLines), ...reversedLines]};
}
