import {getThumbnailKey} from '@postnook/domain/media/mediaStore';
import type {Firestore} from 'firebase-admin/firestore';
import {findOwnedDocument, getCollection} from '../shared/database';
import type {Media, ServerMediaStore} from './serverMediaStore';

export function createFirestoreMediaStore(firestore: Firestore): ServerMediaStore {
  const collection = getCollection<Media & {orgId: string}>(firestore, 'media');

  return {
    putMedia: (orgId, key, media, thumbnail) =>
      firestore.runTransaction(async transaction => {
        const thumbnailReference = collection.doc(getThumbnailKey(key));
        if (findOwnedDocument(await transaction.get(thumbnailReference), orgId)) return;
        transaction.create(collection.doc(key), {orgId, ...media});
        transaction.create(thumbnailReference, {orgId, ...thumbnail});
      }),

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
