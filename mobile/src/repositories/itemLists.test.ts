import {createMailroom, prepareDevice} from '@postnook/dev/app/testing/launchApp';
import {waitFor} from '@testing-library/react-native';
import {watchItemList} from './itemLists';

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
