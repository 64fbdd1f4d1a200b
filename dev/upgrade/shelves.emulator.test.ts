import {finishShelfCheck} from '@postnook/functions/shelves/finishShelfCheck';
import {renameShelf} from '@postnook/functions/shelves/renameShelf';
import {expect, test} from 'vitest';
import {UPGRADE_STAGES, openReleasedData} from './releasedData';

test.each(UPGRADE_STAGES)('%s: a released shelf can be renamed and checked', async stage => {
  const {call, getItem, itemIds} = await openReleasedData(stage);
  const observations = [{itemId: itemIds.held, shelfVersion: 0, isSeen: false}];

  await call(renameShelf, {mailroomId: 'main', oldName: 'B2', newName: 'Cage'});
  await call(finishShelfCheck, {mailroomId: 'main', shelf: 'Cage', observations});

  expect(await getItem(itemIds.held)).toMatchObject({location: 'Cage', isMissing: true});
});
