import {MemoryFileStore} from '@postnook/dev/app/memoryStores';
import {DAY_MS} from '@postnook/domain/shared/time';
import {createScanDrafts} from './scanDrafts';

const buildPage = key => ({key, jpegBytes: new TextEncoder().encode(key)});

function createDrafts() {
  const cacheFiles = new MemoryFileStore();
  return {cacheFiles, ...createScanDrafts({cacheFiles, reportError: () => undefined})};
}

test('loads the pages of the last save, in order', async () => {
  const {savePages, loadPages} = createDrafts();
  void savePages('request', ['a', 'b'].map(buildPage));
  void savePages('other', ['d'].map(buildPage));
  void savePages('request', ['c', 'a'].map(buildPage));

  expect(await loadPages('request')).toEqual(['c', 'a'].map(buildPage));
});

test('deletes the file of a removed page', async () => {
  const {savePages, cacheFiles} = createDrafts();
  await savePages('request', ['a', 'b'].map(buildPage));

  await savePages('request', ['b'].map(buildPage));

  expect((await cacheFiles.listFileNames()).sort()).toEqual(['scan.request.b.jpg', 'scan.request.json']);
});

test.each([
  [2, 3],
  [4, 1],
])('after %i days, a draft of one page and another file leave %i files', async (dayCount, expectedFileCount) => {
  const {savePages, deleteExpiredDrafts, cacheFiles} = createDrafts();
  await cacheFiles.writeFile('roster.json', new Uint8Array());
  await savePages('request', [buildPage('a')]);

  await deleteExpiredDrafts(Date.now() + dayCount * DAY_MS);

  expect(await cacheFiles.listFileNames()).toHaveLength(expectedFileCount);
});
