import type {LabelFields} from '@postnook/domain/labels/labelFields';
import {sum} from 'es-toolkit';
import type {Barcode, BarcodeReader} from './barcodes/readBarcodes';
import {parseLabel} from './fields/parseLabel';
import {hasTrackingBarcode} from './fields/shipmentFields';
import type {GrayImage} from './image/grayImage';
import type {LabelScan} from './labelScan';
import {listLinePitches} from './layout/paragraphs';
import {findTextLines, getPixelSize, type TextLayout} from './ocr/findTextLines';
import type {OcrModels} from './ocr/models';
import {readLines} from './readLines';
import {hasReturnAddress} from './patterns/carriers';

/** The long edge of the photo as the detector sees it: by default, and for small print. */
const COARSE_EDGE_PIXELS = 960;
const FINE_EDGE_PIXELS = 1760;
/** The detector merges and drops lines that are tilted more, or closer together in its input, than this. */
const MAX_TILT = Math.PI / 12;
const MIN_LINE_PITCH_PIXELS = 11;

async function findBarcodes(reader: BarcodeReader, image: GrayImage, textAngle: number): Promise<Barcode[]> {
  const barcodes = await reader.scanWholeImage(image);
  return hasTrackingBarcode(barcodes) ? barcodes : [...barcodes, ...(await reader.scanAlong(image, textAngle))];
}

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

/** Finds the text and the barcodes of a photo. It looks a second time, upright or closer, only when the photo needs it. */
export async function scanLabel(models: OcrModels, reader: BarcodeReader, image: GrayImage): Promise<LabelScan> {
  const firstLayout = await findTextLines(models, image, {angle: 0, edgePixels: COARSE_EDGE_PIXELS});
  const angle = getViewAngle(firstLayout.angle);
  const isUpright = Math.cos(angle) > Math.cos(MAX_TILT);
  const layout = isUpright ? firstLayout : await findTextLines(models, image, {angle, edgePixels: COARSE_EDGE_PIXELS});

  const barcodes = await findBarcodes(reader, image, layout.angle);
  const photoSize = {width: image.width, height: image.height};
  const readLayout = ({lines}: TextLayout) => readLines(models, image, {lines, barcodes, photoSize});
  const scanClosely = async () => readLayout(await findTextLines(models, image, {angle, edgePixels: FINE_EDGE_PIXELS}));
  if (hasSmallPrint(layout, image)) return scanClosely();

  const scan = await readLayout(layout);
  if (!isIncomplete(parseLabel(scan))) return scan;
  const closeScan = await scanClosely();
  return sumConfidences(closeScan) > sumConfidences(scan) ? closeScan : scan;
}
