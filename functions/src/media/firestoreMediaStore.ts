import {IMAGE_MIME_TYPES, getThumbnailKey} from '@postnook/domain/media/mediaStore';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {deleteAtSchema, getCollection} from '../shared/collection';
import {findOwnedDocument} from '../shared/database';
import type {ServerMediaStore} from './serverMediaStore';

/** The app uploads an image again before each attempt to refer to it, so a phone may stay offline for longer. */
const UNCLAIMED_MEDIA_LIFETIME_MS = 7 * DAY_MS;

export const storedMediaSchema = z.object({
  orgId: z.string(),
  bytes: z.custom<Buffer>(Buffer.isBuffer),
  mime: z.enum(IMAGE_MIME_TYPES),
  /** `null` once the image is claimed. */
  deleteAt: deleteAtSchema.nullable(),
});

export function createFirestoreMediaStore(firestore: Firestore, getTime: () => number): ServerMediaStore {
  const collection = getCollection(firestore, 'media', storedMediaSchema);
  const headers = getCollection(firestore, 'media', storedMediaSchema.partial({bytes: true, mime: true}));
  const getReferences = (key: string) => [headers.doc(key), headers.doc(getThumbnailKey(key))];

  return {
    putMedia: (orgId, key, media, thumbnail) =>
      firestore.runTransaction(async transaction => {
        const deleteAt = new Date(getTime() + UNCLAIMED_MEDIA_LIFETIME_MS);
        // The TTL policy deletes the two documents separately, so either can be missing.
        for (const snapshot of await transaction.getAll(...getReferences(key), {fieldMask: ['orgId', 'deleteAt']})) {
          const stored = findOwnedDocument(snapshot, orgId);
          if (!stored)
            transaction.create(snapshot.ref, {orgId, deleteAt, ...(snapshot.id === key ? media : thumbnail)});
          else if (stored.deleteAt) transaction.update(snapshot.ref, {deleteAt});
        }
      }),

    claimMedia(transaction, key) {
      for (const reference of getReferences(key)) transaction.update(reference, {deleteAt: null});
    },

    releaseMedia(transaction, key) {
      for (const reference of getReferences(key)) transaction.delete(reference);
    },

    async replaceThumbnail(key, {bytes, mime}) {
      await headers.doc(getThumbnailKey(key)).update({bytes, mime});
    },

    async getMedia(orgId, key) {
      const document = findOwnedDocument(await collection.doc(key).get(), orgId);
      return document ? {bytes: document.bytes, mime: document.mime} : null;
    },

    deleteMedia: (orgId, key) =>
      firestore.runTransaction(async transaction => {
        const thumbnailReference = collection.doc(getThumbnailKey(key));
        if (!findOwnedDocument(await transaction.get(thumbnailReference), orgId)) return;
        transaction.delete(collection.doc(key));
        transaction.delete(thumbnailReference);
      }),
  };
}
