import {MemoryFileStore, MemoryStorage} from '@postnook/dev/app/memoryStores';
import {DAY_MS} from '@postnook/domain/shared/time';
import {purgeImagesAfterRetention} from './cachePurge';

const FIRST_PURGE = {orgId: 'org', photosDeletedUntil: 1000, now: 100 * DAY_MS};

async function countImagesAfterPurge(services, options) {
  await services.imageFiles.writeFile('photo', new Uint8Array(1));
  await purgeImagesAfterRetention(services, options);
  return services.imageFiles.files.size;
}

function createServices() {
  return {storage: new MemoryStorage(), imageFiles: new MemoryFileStore()};
}

test('keeps the images while retention has deleted nothing', async () => {
  expect(await countImagesAfterPurge(createServices(), {...FIRST_PURGE, photosDeletedUntil: 0})).toBe(1);
});

test.each([
  ['keeps the images until retention deletes more', 1000, 30 * DAY_MS, 1],
  ['keeps the images for a day', 2000, DAY_MS - 1, 1],
  ['deletes the images a day later', 2000, DAY_MS, 0],
])('after a purge, %s', async (_description, photosDeletedUntil, elapsedMs, expectedCount) => {
  const services = createServices();
  await purgeImagesAfterRetention(services, FIRST_PURGE);

  const options = {...FIRST_PURGE, photosDeletedUntil, now: FIRST_PURGE.now + elapsedMs};

  expect(await countImagesAfterPurge(services, options)).toBe(expectedCount);
});
