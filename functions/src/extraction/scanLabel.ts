import type {LabelFields} from '@postnook/domain/labels/labelFields';
import {sum} from 'es-toolkit';
import {findBarcodes, findSmallBarcodes} from './barcodes/findBarcodes';
import type {BarcodeReader} from './barcodes/readBarcodes';
import {parseLabel} from './fields/parseLabel';
import {mayHaveUnreadBarcode} from './fields/shipmentFields';
import type {GrayImage} from './image/grayImage';
import {getBoundingStrip, getCoveringStrip, type Strip} from './image/strip';
import type {LabelScan} from './labelScan';
import {listLinePitches} from './layout/paragraphs';
import {findTextLines, getPixelSize, type TextLayout} from './ocr/findTextLines';
import type {OcrModels} from './ocr/models';
import {readLines} from './readLines';
import {readReversedLines} from './readReversedLines';
import {hasReturnAddress} from './patterns/carriers';

/** The long edge of the photo as the detector sees it: by default, and for small print. */
const COARSE_EDGE_PIXELS = 960;
const FINE_EDGE_PIXELS = 1760;
/** The detector merges and drops lines that are tilted more, or closer together in its input, than this. */
const MAX_TILT = Math.PI / 12;
const MIN_LINE_PITCH_PIXELS = 11;
/** A second detection covers the text that the first found, and this fraction of the photo's long edge around it. */
const TEXT_REGION_MARGIN = 0.08;

/** Rounds `angle` to a quarter turn when it is near one, because any other view of the photo has empty corners. */
function getViewAngle(angle: number): number {
  const quarterTurn = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
  return Math.abs(angle - quarterTurn) <= MAX_TILT ? quarterTurn : angle;
}

function hasSmallPrint({lines}: TextLayout, image: GrayImage): boolean {
  const minPitch = MIN_LINE_PITCH_PIXELS * getPixelSize(image, COARSE_EDGE_PIXELS);
  return listLinePitches(lines).filter(pitch => pitch < minPitch).length >= 2;
}

/** Tells whether the photo shows a label, but not all that such a label has. */
function isIncomplete(fields: LabelFields): boolean {
  const {carrier, trackingNumber, recipientNameRaw, destinationAddress, senderAddress} = fields;
  if (!recipientNameRaw) return [carrier, trackingNumber, destinationAddress, senderAddress].some(Boolean);
  return carrier !== undefined && hasReturnAddress(carrier.value) && !senderAddress;
}

function sumConfidences(scan: LabelScan): number {
  return sum(Object.values(parseLabel(scan)).map(field => field.confidence));
}

/** Returns the part of the photo around the text of `layout`, seen in the direction `angle`. */
function getTextRegion({lines}: TextLayout, image: GrayImage, angle: number): Strip {
  const wholePhoto = getCoveringStrip(image, angle);
  const strips = lines.flatMap(line => line.strips);
  if (strips.length === 0) return wholePhoto;
  const bounds = getBoundingStrip(strips, angle);
  const margins = 2 * TEXT_REGION_MARGIN * Math.max(image.width, image.height);
  const region = {...bounds, length: bounds.length + margins, height: bounds.height + margins};
  return region.length * region.height < wholePhoto.length * wholePhoto.height ? region : wholePhoto;
}

/** Finds the text and the barcodes of a photo. It detects again, upright or at a higher resolution, only when needed. */
export async function scanLabel(models: OcrModels, reader: BarcodeReader, image: GrayImage): Promise<LabelScan> {
  const findLines = (region: Strip, edgePixels: number) => findTextLines(models, image, {region, edgePixels});
  const firstLayout = await findLines(getCoveringStrip(image, 0), COARSE_EDGE_PIXELS);
  const angle = getViewAngle(firstLayout.angle);
  const isUpright = Math.cos(angle) > Math.cos(MAX_TILT);
  const textRegion = getTextRegion(firstLayout, image, angle);
  const isSmallPrint = hasSmallPrint(firstLayout, image);
  const layout = isUpright || isSmallPrint ? firstLayout : await findLines(textRegion, COARSE_EDGE_PIXELS);

  const barcodes = await findBarcodes(reader, image, layout.angle);
  const photoSize = {width: image.width, height: image.height};
  const readLayout = ({lines}: TextLayout) => readLines(models, image, {lines, barcodes, photoSize});
  const readAtHighResolution = async () => readLayout(await findLines(textRegion, FINE_EDGE_PIXELS));
  const readText = async () => {
    if (isSmallPrint || hasSmallPrint(layout, image)) return readAtHighResolution();
    const coarseScan = await readLayout(layout);
    if (layout.isDense || !isIncomplete(parseLabel(coarseScan))) return coarseScan;
    const fineScan = await readAtHighResolution();
    return sumConfidences(fineScan) > sumConfidences(coarseScan) ? fineScan : coarseScan;
  };

  const scan = await readReversedLines(models, image, await readText(), layout.angle);
  if (!mayHaveUnreadBarcode(barcodes, scan.lines)) return scan;
  return {...scan, barcodes: [...barcodes, ...(await findSmallBarcodes(reader, image, textRegion))]};
}
