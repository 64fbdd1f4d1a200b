import type {LabelScan} from '@postnook/functions/extraction/labelScan';
import {createTextLine, type TextLine} from '@postnook/functions/extraction/layout/textLine';

const PHOTO_SIZE = {width: 1200, height: 1600};
const CHARACTER_ASPECT_RATIO = 0.5;
const LINE_SPACING = 1.1;

interface ParagraphLayout {
  left: number;
  top: number;
  height?: number;
  confidence?: number;
  groupIndex?: number;
}

/** Returns left-aligned lines as OCR would report them from a 1200 by 1600 photo. An empty text leaves a gap. */
export function buildParagraph(layout: ParagraphLayout, texts: string[]): TextLine[] {
  const {left, top, height = 34, confidence = 0.98, groupIndex = 0} = layout;
  return texts.flatMap((text, index) => {
    const length = text.length * height * CHARACTER_ASPECT_RATIO;
    const center = {x: left + length / 2, y: top + index * height * LINE_SPACING};
    return text
      ? {...createTextLine({center, angle: 0, length, height, bend: 0}, 0, groupIndex), text, confidence}
      : [];
  });
}

/** A barcode given as a string lies in the lower middle of the photo. */
export function buildScan(
  paragraphs: TextLine[][],
  barcodes: (string | LabelScan['barcodes'][number])[] = [],
): LabelScan {
  return {
    lines: paragraphs.flat(),
    barcodes: barcodes.map(barcode =>
      typeof barcode === 'string' ? {payload: barcode, center: {x: 600, y: 1100}, isLinear: true} : barcode,
    ),
    photoSize: PHOTO_SIZE,
  };
}
