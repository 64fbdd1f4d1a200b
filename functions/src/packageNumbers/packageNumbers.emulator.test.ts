import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@postnook/domain/shared/time';
import {describe, expect, test} from 'vitest';
import {createTestMailroom} from '@postnook/dev/testing/testMailroom';
import {addItem} from '../intake/addItem';
import {extractItem} from '../intake/extractItem';
import {changeItems} from '../itemActions/changeItems';
import {logItemAgain} from '../itemActions/logItemAgain';
import {updateMailroomSettings} from '../organisations/updateMailroomSettings';
import {leasePackageNumbers} from './leasePackageNumbers';
import {IN_USE, allocateNumbers} from './numberPool';

async function setUp(organisationFields = {}) {
  const mailroom = await createTestMailroom(organisationFields);
  const {getItem} = mailroom;
  return {
    ...mailroom,
    async leaseNumbers(leaseId, count, returnedNumbers = []) {
      return (await mailroom.call(leasePackageNumbers, {leaseId, count, returnedNumbers})).numbers;
    },
    async uploadPhoto(leasedNumber, direction = 'inbound') {
      const itemId = await mailroom.addPhoto();
      const placement = {direction, batchId: null, location: null, takenBy: mailroom.staff.id, takenAt: 1};
      await mailroom.call(extractItem, {itemId, leasedNumber, ...placement});
      return getItem(itemId);
    },
    async addByHand(itemId = randomUUID()) {
      await mailroom.call(addItem, {itemId, batchId: null, recipientId: null, details: {}});
      return getItem(itemId);
    },
    async logAgain({id}) {
      return getItem((await mailroom.call(logItemAgain, {itemId: randomUUID(), closedItemId: id})).itemId);
    },
    discardItem: ({id}) =>
      mailroom.call(changeItems, {changeId: randomUUID(), itemIds: [id], change: {action: 'discard'}}),
  };
}

describe('leases', () => {
  test('two phones that lease at once get different numbers', async () => {
    const {leaseNumbers} = await setUp();

    const leases = await Promise.all([leaseNumbers('first', 2), leaseNumbers('second', 2)]);

    expect(leases.flat().sort()).toEqual([1, 2, 3, 4]);
  });

  test('two instances that allocate at once get different numbers', async () => {
    const {dependencies, orgId} = await setUp();
    const allocate = transaction => allocateNumbers(dependencies, transaction, orgId, 2, IN_USE);

    const numbers = await Promise.all([1, 2].map(() => dependencies.database.firestore.runTransaction(allocate)));

    expect(numbers.flat().sort()).toEqual([1, 2, 3, 4]);
  });

  test('a repeated request returns the same numbers', async () => {
    const {leaseNumbers} = await setUp();
    await leaseNumbers('first', 2);

    expect(await leaseNumbers('first', 2)).toEqual([1, 2]);
    expect(await leaseNumbers('second', 1)).toEqual([3]);
  });

  test('a returned number is leased again', async () => {
    const {leaseNumbers} = await setUp();
    await leaseNumbers('first', 2);

    expect(await leaseNumbers('second', 2, [{number: 2, leaseId: 'first'}])).toEqual([2, 3]);
  });

  test('returning a number that an item has does not free it', async () => {
    const {leaseNumbers, uploadPhoto} = await setUp();
    await leaseNumbers('first', 1);
    await uploadPhoto({number: 1, leaseId: 'first'});

    expect(await leaseNumbers('second', 1, [{number: 1, leaseId: 'first'}])).toEqual([2]);
  });

  test('the numbers of a lost phone are leased again after 90 days', async () => {
    const {leaseNumbers, clock, dependencies} = await setUp();
    await leaseNumbers('first', 2);
    clock.setTime(dependencies.getTime() + 90 * DAY_MS);

    expect(await leaseNumbers('second', 3)).toEqual([1, 2, 3]);
  });
});

describe('a scanned package', () => {
  test('keeps the number that its phone showed', async () => {
    const {leaseNumbers, uploadPhoto} = await setUp();
    await leaseNumbers('first', 3);

    expect(await uploadPhoto({number: 2, leaseId: 'first'})).toMatchObject({
      packageNumber: 2,
      replacedPackageNumber: null,
    });
  });

  test.each([
    ['no number', null],
    ['the number of another lease', {number: 1, leaseId: 'other'}],
    ['a number that was never allocated', {number: 900, leaseId: 'first'}],
  ])('with %s gets the next free one', async (_name, leasedNumber) => {
    const {leaseNumbers, uploadPhoto} = await setUp();
    await leaseNumbers('first', 3);

    expect((await uploadPhoto(leasedNumber)).packageNumber).toBe(4);
  });

  test('whose lease has expired and been reused records the number that is on its box', async () => {
    const {leaseNumbers, uploadPhoto, clock} = await setUp();
    await leaseNumbers('first', 1);
    clock.advance(90 * DAY_MS);
    await leaseNumbers('second', 1);

    expect(await uploadPhoto({number: 1, leaseId: 'first'})).toMatchObject({
      packageNumber: 2,
      replacedPackageNumber: 1,
    });
  });

  test('with the number of an open package gets another', async () => {
    const {leaseNumbers, uploadPhoto} = await setUp();
    await leaseNumbers('first', 1);
    await uploadPhoto({number: 1, leaseId: 'first'});

    expect((await uploadPhoto({number: 1, leaseId: 'first'})).packageNumber).toBe(2);
  });

  test('gets no number when it is outbound', async () => {
    const {uploadPhoto} = await setUp();

    expect((await uploadPhoto(null, 'outbound')).packageNumber).toBeNull();
  });
});

describe('a package added by hand', () => {
  test('takes the lowest number that a closed package has freed', async () => {
    const {addByHand, discardItem} = await setUp();
    const [first, second] = [await addByHand(), await addByHand(), await addByHand()];
    await discardItem(second);
    await discardItem(first);

    expect((await addByHand()).packageNumber).toBe(1);
  });

  test('takes one number when its request is repeated', async () => {
    const {addByHand} = await setUp();
    await addByHand((await addByHand()).id);

    expect((await addByHand()).packageNumber).toBe(2);
  });
});

describe('a package logged again', () => {
  test('keeps the number on its box while that is free', async () => {
    const {addByHand, discardItem, logAgain} = await setUp();
    const [first, second] = [await addByHand(), await addByHand()];
    await discardItem(first);
    await discardItem(second);

    expect((await logAgain(second)).packageNumber).toBe(2);
  });

  test('gets a new number when a phone has leased its own', async () => {
    const {addByHand, discardItem, logAgain, leaseNumbers} = await setUp();
    const item = await addByHand();
    await discardItem(item);
    await leaseNumbers('first', 1);

    expect((await logAgain(item)).packageNumber).toBe(2);
  });
});

describe('with numbers off', () => {
  test('a phone leases none', async () => {
    const {leaseNumbers} = await setUp({hasPackageNumbers: false});

    expect(await leaseNumbers('first', 2)).toEqual([]);
  });

  test('a new package gets none', async () => {
    const {addByHand} = await setUp({hasPackageNumbers: false});

    expect((await addByHand()).packageNumber).toBeNull();
  });

  test('a photo from before the change keeps the number on its box', async () => {
    const {leaseNumbers, uploadPhoto, call, admin} = await setUp();
    await leaseNumbers('first', 1);
    await call(updateMailroomSettings, {hasPackageNumbers: false}, admin);

    expect((await uploadPhoto({number: 1, leaseId: 'first'})).packageNumber).toBe(1);
  });
});
