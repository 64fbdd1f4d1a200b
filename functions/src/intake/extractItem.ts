import {extractItemCallable} from '@postnook/domain/intake/callables';
import {applyPhoneBarcodes} from '@postnook/domain/intake/phoneBarcodes';
import {buildItem} from '@postnook/domain/items/item';
import type {LabelReading} from '@postnook/domain/labels/labelReading';
import {withTimeout} from '@postnook/domain/shared/timeout';
import {alertIfReopened} from '../mailrooms/mailroomWriter';
import {requireMedia} from '../media/requireMedia';
import {saveFramedThumbnail} from '../media/saveFramedThumbnail';
import {findOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import {defineHandler} from '../shared/handler';
import {runQueuedTransaction} from '../shared/queuedTransaction';
import {createItem, listContendedDocuments} from './createItem';
import {getPhotographer} from './photographer';
import {isAwaitingExtraction, saveExtractionResult} from './saveExtractionResult';

/** Returns no fields when the extractor fails or runs out of time; staff then enter the details. */
async function readLabel(
  {labelExtractor, extractionTimeoutMs, logger}: Dependencies,
  itemId: string,
  photo: Buffer,
): Promise<LabelReading> {
  try {
    const extraction = labelExtractor.extractLabel(photo, AbortSignal.timeout(extractionTimeoutMs));
    return await withTimeout(extraction, extractionTimeoutMs);
  } catch (error) {
    logger.warn('Label extraction failed', {itemId, error: String(error)});
    return {fields: {}, nameSpans: []};
  }
}

/** Saves the item before it reads the label, so the item exists whatever happens to the reading. */
export const extractItem = defineHandler(extractItemCallable, async (dependencies, caller, request) => {
  if (request.warmUp) {
    await dependencies.labelExtractor.warmUp();
    return {};
  }
  const {itemId, takenBy, takenAt, direction, batchId, mailroomId, location, leasedNumber = null} = request;
  const {database, mediaStore, getTime} = dependencies;
  const {orgId} = caller;
  const [photo, photographer] = await Promise.all([
    requireMedia(mediaStore, orgId, itemId),
    getPhotographer(database, caller, takenBy),
  ]);
  const newItem = buildItem({
    direction,
    batchId,
    mailroomId,
    location,
    id: itemId,
    orgId,
    photoKey: itemId,
    extractionStatus: 'pending',
    createdBy: photographer.id,
    receivedAt: Math.min(takenAt, getTime()),
  });

  const contendedDocuments = listContendedDocuments(database, newItem, leasedNumber);
  const creation = await runQueuedTransaction(database, contendedDocuments, async transaction => {
    const storedItem = findOwnedDocument(await transaction.get(database.items.doc(itemId)), orgId);
    if (storedItem) return {item: storedItem, reopenedMailroom: null};
    const newCreation = await createItem(dependencies, transaction, newItem, leasedNumber, {
      kind: 'scanned',
      actor: photographer,
    });
    mediaStore.claimMedia(transaction, itemId);
    return newCreation;
  });
  await alertIfReopened(dependencies, creation);
  const {item} = creation;
  if (!isAwaitingExtraction(item)) return {};

  const reading = await readLabel(dependencies, itemId, photo.bytes);
  // Phones fetch the thumbnail again when the item gets its framing, so the thumbnail is replaced first.
  if (reading.framing) await saveFramedThumbnail(dependencies, itemId, photo.bytes, reading.framing);
  const fields = applyPhoneBarcodes(reading.fields, request.barcodes ?? []);
  await saveExtractionResult(dependencies, item, {...reading, fields});
  return {};
});
