import {subtractInPersonItems} from './useInPersonItems';

test('a flagged copy that is also told in person is subtracted once', () => {
  const counts = {awaitingNotification: 2, readyToNotify: 2, duplicateItemIds: ['copy']};

  expect(subtractInPersonItems(counts, [{id: 'copy'}])).toEqual({
    awaitingNotification: 1,
    readyToNotify: 1,
    duplicateItemIds: [],
  });
});
