import {MemoryStorage} from '@postnook/dev/app/memoryStores';
import {DAY_MS} from '@postnook/domain/shared/time';
import {range} from 'es-toolkit/math';
import {createConnectionStore} from '@app/store/connectionStore';
import {createPackageNumberStock} from './packageNumberStock';

let stop = () => undefined;

afterEach(() => stop());

function createPhone() {
  const storage = new MemoryStorage();
  const connectionStore = createConnectionStore();
  const clock = {now: 0};
  let maxNumber = 0;
  let idCount = 0;
  const call = jest.fn(async (_contract, {count}) => ({numbers: range(maxNumber + 1, (maxNumber += count) + 1)}));

  async function launch(orgId = 'harlow') {
    stop();
    const stock = createPackageNumberStock({
      storage,
      connectionStore,
      backend: {call},
      createId: () => `lease-${++idCount}`,
      getTime: () => clock.now,
    });
    stop = stock.start(orgId);
    await stock.refillStock();
    return stock;
  }

  const goOffline = () => connectionStore.setState({isConnected: false});
  const getRequests = () => call.mock.calls.map(([, request]) => request);
  return {storage, clock, call, launch, goOffline, getRequests};
}

const takeNumbers = (stock, count) => Promise.all(range(count).map(() => stock.takeNumber()));

test('gives concurrent shutter presses different numbers while offline', async () => {
  const phone = createPhone();
  const stock = await phone.launch();
  phone.goOffline();

  expect(await takeNumbers(stock, 2)).toEqual([
    {number: 1, leaseId: 'lease-1'},
    {number: 2, leaseId: 'lease-1'},
  ]);
});

test('continues with the next number after a restart', async () => {
  const phone = createPhone();
  await (await phone.launch()).takeNumber();
  phone.goOffline();

  expect(await (await phone.launch()).takeNumber()).toMatchObject({number: 2});
});

test('returns null once its 45 numbers are used offline', async () => {
  const phone = createPhone();
  const stock = await phone.launch();
  phone.goOffline();
  await takeNumbers(stock, 45);

  expect(await stock.takeNumber()).toBeNull();
});

test('leases more when fewer than 30 are left', async () => {
  const phone = createPhone();
  const stock = await phone.launch();

  await takeNumbers(stock, 16);
  await stock.refillStock();

  expect(phone.getRequests().map(request => request.count)).toEqual([45, 16]);
});

test('repeats the lease id of a lost response after a restart', async () => {
  const phone = createPhone();
  phone.call.mockRejectedValueOnce(new Error('The response was lost'));
  await phone.launch();

  await phone.launch();

  expect(phone.getRequests().map(request => request.leaseId)).toEqual(['lease-1', 'lease-1']);
});

test('returns the numbers of a lease that is 7 days old, and uses new ones', async () => {
  const phone = createPhone();
  await phone.launch();
  phone.clock.now = 7 * DAY_MS;

  const stock = await phone.launch();

  expect(phone.getRequests()[1].returnedNumbers).toHaveLength(45);
  expect(await stock.takeNumber()).toEqual({number: 46, leaseId: 'lease-2'});
});

test('does not give one organisation the numbers of another', async () => {
  const phone = createPhone();
  await phone.launch('harlow');
  phone.goOffline();

  expect(await (await phone.launch('newtown')).takeNumber()).toBeNull();
});

test('returns null when the removal of the number cannot be stored', async () => {
  const phone = createPhone();
  const stock = await phone.launch();
  jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('The storage is full'));

  expect(await stock.takeNumber()).toBeNull();
});
