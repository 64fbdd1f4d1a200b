import {putMediaCallable} from '@postnook/domain/media/callables';
import type {MediaStore} from '@postnook/domain/media/mediaStore';
import {AppError} from '@postnook/domain/shared/errors';
import {fromByteArray} from 'base64-js';
import {Bytes, doc} from 'firebase/firestore';
import {z} from 'zod';
import {callFunction} from '@app/firebase/callables';
import type {FirebaseClient} from '@app/firebase/client';
import {fetchDocument} from '@app/firebase/documents';
import type {FileStore} from '@app/services/services';

const mediaDocumentSchema = z.object({bytes: z.custom<Bytes>(value => value instanceof Bytes)});

export function getImageFileName(key: string, revision?: string): string {
  return revision ? `${key}_${revision}` : key;
}

/** Uploads through the `putMedia` callable, and downloads into `imageFiles`. */
export function createFirestoreMediaStore({firestore, functions}: FirebaseClient, imageFiles: FileStore): MediaStore {
  return {
    async put(key, bytes, mime) {
      await callFunction(functions, putMediaCallable, {key, base64: fromByteArray(bytes), mime});
    },

    async url(key, revision) {
      const document = await fetchDocument(doc(firestore, 'media', key), mediaDocumentSchema);
      if (!document) throw new AppError('not_found', `Media ${key} does not exist`);
      return imageFiles.writeFile(getImageFileName(key, revision), document.bytes.toUint8Array());
    },
  };
}
