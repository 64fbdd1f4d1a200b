import {MemoryFileStore, MemoryStorage} from '@postnook/dev/app/memoryStores';
import {AppError} from '@postnook/domain/shared/errors';
import {waitFor} from '@testing-library/react-native';
import {createCaptureQueueStore} from '@app/store/captureQueueStore';
import {createConnectionStore} from '@app/store/connectionStore';
import {createCaptureQueue} from './captureQueue';

const PHOTO = new Uint8Array([1, 2, 3]);

function buildDetails(id, orgId = 'harlow') {
  return {id, orgId, direction: 'inbound', batchId: 'batch', location: null, takenBy: 'jo', takenAt: 1};
}

/** `respond` answers each callable; `calls` lists them as "name id". */
function createQueue({
  storage = new MemoryStorage(),
  captureFiles = new MemoryFileStore(),
  respond = async () => {},
} = {}) {
  const calls = [];
  const connectionStore = createConnectionStore();
  const reportError = jest.fn();
  const queueStore = createCaptureQueueStore(storage, reportError);
  const backend = {
    runRequest: sendRequest => sendRequest(),
    call({name}, request) {
      if (name !== 'createBatch') calls.push(`${name} ${request.itemId ?? request.itemIds}`);
      return respond(name, request);
    },
  };
  const queue = createCaptureQueue({
    queueStore,
    connectionStore,
    captureFiles,
    backend,
    mediaStore: {put: async () => {}},
    retryDelayMs: 1,
  });
  const getIds = () => queue.store.getState().captures.map(({id}) => id);
  return {queue, queueStore, storage, captureFiles, connectionStore, calls, getIds, reportError};
}

test('a confirmed capture leaves the queue and the disk', async () => {
  const {queue, captureFiles, getIds} = createQueue();
  await queue.addCapture(buildDetails('a'), PHOTO);

  queue.start('harlow');

  await waitFor(() => expect(captureFiles.files.size).toBe(0));
  expect(getIds()).toEqual([]);
});

test('a lost response is retried with the same item id', async () => {
  let failureCount = 2;
  const respond = async name => {
    if (name === 'extractItem' && failureCount-- > 0) throw new AppError('timeout', 'Lost');
  };
  const {queue, calls, getIds} = createQueue({respond});
  await queue.addCapture(buildDetails('a'), PHOTO);

  queue.start('harlow');

  await waitFor(() => expect(getIds()).toEqual([]));
  expect(calls).toEqual(['extractItem a', 'extractItem a', 'extractItem a']);
});

test('an edit made while an earlier one is being sent is sent too', async () => {
  const sentDetails = [];
  const respond = async (name, {details}) => {
    if (name === 'updateItem' && sentDetails.push(details) === 1) await queue.editItem('a', {perishable: true});
  };
  const {queue, getIds} = createQueue({respond});
  await queue.addCapture(buildDetails('a'), PHOTO);
  await queue.editItem('a', {isLetter: true});

  queue.start('harlow');

  await waitFor(() => expect(getIds()).toEqual([]));
  expect(sentDetails).toEqual([{isLetter: true}, {isLetter: true, perishable: true}]);
});

test('an edit of an item that has closed meanwhile does not keep its capture queued', async () => {
  const respond = async name => {
    if (name === 'updateItem') throw new AppError('item_closed', 'Closed');
  };
  const {queue, getIds} = createQueue({respond});
  await queue.addCapture(buildDetails('a'), PHOTO);
  await queue.editItem('a', {isLetter: true});

  queue.start('harlow');

  await waitFor(() => expect(getIds()).toEqual([]));
});

test('refused captures do not block the ones behind them', async () => {
  const respond = async (_name, {itemId}) => {
    if (itemId === 'a' || itemId === 'b') throw new AppError('not_an_image', 'Refused');
  };
  const {queue, getIds} = createQueue({respond});
  for (const id of ['a', 'b', 'c']) await queue.addCapture(buildDetails(id), PHOTO);

  queue.start('harlow');

  await waitFor(() => expect(getIds()).toEqual(['a', 'b']));
});

test("another organisation's captures stay in the queue", async () => {
  const {queue, calls, getIds} = createQueue();
  await queue.addCapture(buildDetails('theirs', 'newtown'), PHOTO);
  await queue.addCapture(buildDetails('ours'), PHOTO);

  queue.start('harlow');

  await waitFor(() => expect(getIds()).toEqual(['theirs']));
  expect(calls).toEqual(['extractItem ours']);
});

test('an upload in progress stops when another organisation signs in', async () => {
  const {queue, calls, getIds} = createQueue({
    async respond(name) {
      if (name === 'createBatch' && calls.length === 0) queue.start('newtown');
    },
  });
  await queue.addCapture(buildDetails('theirs'), PHOTO);
  queue.start('harlow');

  await queue.addCapture(buildDetails('ours', 'newtown'), PHOTO);

  await waitFor(() => expect(getIds()).toEqual(['theirs']));
  expect(calls).toEqual(['extractItem ours']);
});

test('discarding a capture during its upload removes the item that it created', async () => {
  const {queue, calls, getIds} = createQueue({
    respond: async name => name === 'extractItem' && queue.discardCapture('a'),
  });
  await queue.addCapture(buildDetails('a'), PHOTO);

  queue.start('harlow');

  await waitFor(() => expect(getIds()).toEqual([]));
  expect(calls).toEqual(['extractItem a', 'changeItems a']);
});

test.each(['storage', 'captureFiles'])('a full %s is reported and leaves nothing half stored', async storeName => {
  const context = createQueue();
  context[storeName].isFull = true;

  await expect(context.queue.addCapture(buildDetails('a'), PHOTO)).rejects.toMatchObject({code: 'storage_full'});
  expect([context.getIds(), context.captureFiles.files.size]).toEqual([[], 0]);
});

test('a queue stored in format version 1 opens whole', async () => {
  const storage = new MemoryStorage();
  const capture = {...buildDetails('a'), hasStarted: true, isDiscarded: false, refusalCode: 'batch_full'};
  await storage.setItem('captureQueue', JSON.stringify({version: 1, captures: [capture]}));

  const {queue, queueStore} = createQueue({storage});
  await queueStore.loading;

  expect(queue.store.getState().captures).toEqual([{...capture, mailroomId: 'main'}]);
});

test.each(['{"version":2}', '{"version":1,"captures":[{"id":"old"'])(
  'the unreadable queue %s is backed up and reported, and new captures are queued',
  async json => {
    const storage = new MemoryStorage();
    await storage.setItem('captureQueue', json);
    const {queue, getIds, reportError} = createQueue({storage});

    await queue.addCapture(buildDetails('a'), PHOTO);

    expect(getIds()).toEqual(['a']);
    expect(await storage.getItem('captureQueueBackup')).toBe(json);
    expect(reportError).toHaveBeenCalledTimes(1);
  },
);

test('one unreadable capture keeps its photo, and leaves the others queued', async () => {
  const {queue, storage, captureFiles} = createQueue();
  await queue.addCapture(buildDetails('a'), PHOTO);
  await queue.addCapture({...buildDetails('b'), direction: 'sideways'}, PHOTO);
  await createQueue({storage, captureFiles}).queueStore.loading;

  const relaunched = createQueue({storage, captureFiles});
  await relaunched.queue.addCapture(buildDetails('c'), PHOTO);

  expect(relaunched.getIds()).toEqual(['a', 'c']);
  expect([...captureFiles.files.keys()]).toEqual(['a', 'b', 'c']);
});

test('a launch deletes a photo that has no queue entry, and keeps the queued one', async () => {
  const {queue, storage, captureFiles} = createQueue();
  await queue.addCapture(buildDetails('queued'), PHOTO);
  await captureFiles.writeFile('orphan', PHOTO);

  createQueue({storage, captureFiles});

  await waitFor(() => expect([...captureFiles.files.keys()]).toEqual(['queued']));
});
