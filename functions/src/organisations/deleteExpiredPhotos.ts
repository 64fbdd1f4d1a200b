import type {Item} from '@postnook/domain/items/item';
import {removePhotos} from '@postnook/domain/items/itemTransitions';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {DAY_MS, MINUTE_MS} from '@postnook/domain/shared/time';
import pMap from 'p-map';
import {readItem, writeItemChanges} from '../items/itemWriter';
import {getReadableDocuments} from '../shared/collection';
import type {Dependencies} from '../shared/dependencies';
import type {ScheduledJob} from '../shared/handler';
import {readPages} from '../shared/paging';
import {buildQuery} from '../shared/query';
import {forEachOrganisation} from './forEachOrganisation';

const ITEM_CONCURRENCY = 10;

/** Keeps one organisation's backlog from using the whole run; the next run continues it. */
const MAX_RUN_DURATION_MS = MINUTE_MS;
const PAGE_SIZE = 200;

// Each function deletes the image before the reference to it, so an interrupted run leaves nothing unreferenced.

async function deleteIntakePhotos(dependencies: Dependencies, {id, orgId, photoKey, damagePhotoKeys}: Item) {
  const {database, mediaStore} = dependencies;
  const keys = [photoKey, ...damagePhotoKeys].filter(key => key !== null);
  if (keys.length === 0) return;
  for (const key of keys) await mediaStore.deleteMedia(orgId, key);
  await database.firestore.runTransaction(async transaction => {
    writeItemChanges(dependencies, transaction, removePhotos(await readItem(dependencies, transaction, orgId, id)));
  });
}

/** A signature is not a photo, and stays as the proof. */
async function deletePickupPhoto({database, mediaStore}: Dependencies, {orgId, pickupProofId}: Item) {
  if (!pickupProofId) return;
  const reference = database.pickupProofs.doc(pickupProofId);
  const proof = (await reference.get()).data();
  if (proof?.method !== 'photo' || !proof.evidenceKey) return;
  await mediaStore.deleteMedia(orgId, proof.evidenceKey);
  await reference.update({evidenceKey: null});
}

async function deleteRequestPhotos({database, mediaStore}: Dependencies, {id, orgId}: Item) {
  const {docs} = await buildQuery(database.actionRequests, orgId).where('itemId', '==', id).get();
  for (const {id: requestId, resultPhotoKeys} of getReadableDocuments(docs)) {
    if (resultPhotoKeys.length === 0) continue;
    for (const key of resultPhotoKeys) await mediaStore.deleteMedia(orgId, key);
    await database.actionRequests.doc(requestId).update({resultPhotoKeys: []});
  }
}

/** Deletes the photos of the items that closed more than `photoRetentionDays` ago, from `photosDeletedUntil` on. */
export async function deleteExpiredPhotos(
  dependencies: Dependencies,
  {id: orgId, photoRetentionDays, photosDeletedUntil}: Organisation,
): Promise<void> {
  if (photoRetentionDays === null) return;
  const {database, getTime} = dependencies;
  const cutoff = getTime() - photoRetentionDays * DAY_MS;
  const expiredItems = buildQuery(database.items, orgId)
    .where('closedAt', '>=', photosDeletedUntil)
    .where('closedAt', '<', cutoff)
    .orderBy('closedAt');
  const saveProgress = (time: number) => database.organisations.doc(orgId).update({photosDeletedUntil: time});

  async function deleteItemPhotos(item: Item) {
    await deleteIntakePhotos(dependencies, item);
    await deletePickupPhoto(dependencies, item);
    await deleteRequestPhotos(dependencies, item);
  }

  const deadline = getTime() + MAX_RUN_DURATION_MS;
  let hasExpiredItems = false;
  for await (const items of readPages(expiredItems, PAGE_SIZE)) {
    await pMap(items, deleteItemPhotos, {concurrency: ITEM_CONCURRENCY});
    await saveProgress(items.at(-1)?.closedAt ?? photosDeletedUntil);
    hasExpiredItems = true;
    if (getTime() >= deadline) return;
  }
  if (hasExpiredItems) await saveProgress(cutoff);
}

export const deleteExpiredPhotosJob: ScheduledJob = {
  name: 'deleteExpiredPhotos',
  intervalMinutes: 60,
  run: dependencies =>
    forEachOrganisation(dependencies, organisation => deleteExpiredPhotos(dependencies, organisation)),
};
