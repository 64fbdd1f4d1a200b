import {createMailroom, prepareDevice} from '@postnook/dev/app/testing/launchApp';
import {waitFor} from '@testing-library/react-native';
import {reportUnreadableDocuments} from '@app/firebase/snapshots';
import {createSearchIndex, watchItemList} from './itemLists';

test('pages through items that share a time, and keeps the earlier page live', async () => {
  const mailroom = await createMailroom();
  const items = await Promise.all(Array.from({length: 25}, () => mailroom.addItem({receivedAt: 1000})));
  const {services} = await prepareDevice(mailroom);
  const scope = {firestore: services.firebase.firestore, orgId: mailroom.orgId};
  const {source, loadMore} = watchItemList(scope, {statuses: ['unmatched']});
  const onList = jest.fn();
  const getListedIds = () => onList.mock.lastCall[0].items.map(item => item.id);
  const unsubscribe = source(onList, jest.fn());
  await waitFor(() => expect(getListedIds()).toHaveLength(20));

  loadMore();
  const newItem = await mailroom.addItem({receivedAt: 2000});

  const expectedIds = [
    newItem.id,
    ...items
      .map(item => item.id)
      .sort()
      .reverse(),
  ];
  await waitFor(() => expect(getListedIds()).toEqual(expectedIds));
  unsubscribe();
});

/** Stores 25 UPS items, of which the newest is unreadable. */
async function prepareUnreadableItem() {
  const mailroom = await createMailroom();
  const items = await Promise.all(
    Array.from({length: 25}, (_, index) => mailroom.addItem({receivedAt: 1000 - index, carrier: 'UPS'})),
  );
  await mailroom.setDocument(`items/${items[0].id}`, {extractionStatus: 'from_a_later_release'});
  const {firestore} = (await prepareDevice(mailroom)).services.firebase;
  const reportError = jest.fn();
  reportUnreadableDocuments(firestore, reportError);
  return {scope: {firestore, orgId: mailroom.orgId}, items, reportError};
}

test('an unreadable item is reported once and left out, and the list pages past it', async () => {
  const {scope, items, reportError} = await prepareUnreadableItem();
  const {source, loadMore} = watchItemList(scope, {statuses: ['unmatched']});
  const onList = jest.fn();
  const unsubscribe = source(onList, jest.fn());
  await waitFor(() => expect(onList.mock.lastCall[0].hasMore).toBe(true));

  loadMore();

  await waitFor(() => expect(onList.mock.lastCall[0].items).toHaveLength(24));
  expect(reportError.mock.calls).toMatchObject([[{message: expect.stringContaining(items[0].id)}]]);
  unsubscribe();
});

test('a fetched page replaces an unreadable item with the next one', async () => {
  const {scope} = await prepareUnreadableItem();

  const page = await createSearchIndex(scope).findItems(['c:ups'], null, 3);

  expect(page.map(item => item.receivedAt)).toEqual([999, 998, 997]);
});
