import {createEmptyProject} from '@postnook/dev/testing/emptyProject';
import {getFirestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {expect, test, vi} from 'vitest';
import {z} from 'zod';
import {getCollection} from './collection';
import {readPages} from './paging';

vi.mock('firebase-functions/logger');

const schema = z.object({count: z.number()});

async function createCollection(documentsById) {
  const firestore = getFirestore(createEmptyProject());
  for (const [id, document] of Object.entries(documentsById)) await firestore.doc(`rateLimits/${id}`).set(document);
  return getCollection(firestore, 'rateLimits', schema);
}

test('a document with a missing field throws an error that names both', async () => {
  const collection = await createCollection({a: {}});

  const snapshot = await collection.doc('a').get();

  expect(() => snapshot.data()).toThrow('Document rateLimits/a is unreadable: count:');
});

test('a field of a later release is kept', async () => {
  const collection = await createCollection({a: {count: 1, priority: 2}});

  expect((await collection.doc('a').get()).data()).toEqual({count: 1, priority: 2});
});

test('paging logs an unreadable document, and continues after its page', async () => {
  const collection = await createCollection({a: {count: 1}, b: {}, c: {count: 3}});

  const pages = [];
  for await (const page of readPages(collection, 2)) pages.push(page);

  expect(pages).toEqual([[{count: 1}], [{count: 3}]]);
  expect(logger.error).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('rateLimits/b'));
});
