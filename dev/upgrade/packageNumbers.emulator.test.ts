import {randomUUID} from 'node:crypto';
import {changeItems} from '@postnook/functions/itemActions/changeItems';
import {logItemAgain} from '@postnook/functions/itemActions/logItemAgain';
import {expect, test} from 'vitest';
import {UPGRADE_STAGES, openReleasedData} from './releasedData';

test.each(UPGRADE_STAGES)('%s: a package without a number closes, and gets one when logged again', async stage => {
  const {call, getItem, itemIds} = await openReleasedData(stage);
  const closedItemId = itemIds.unmatched;

  await call(changeItems, {changeId: randomUUID(), itemIds: [closedItemId], change: {action: 'discard'}});
  const {itemId} = await call(logItemAgain, {itemId: randomUUID(), closedItemId});

  expect(await getItem(closedItemId)).toMatchObject({status: 'discarded', packageNumber: null});
  expect(await getItem(itemId)).toMatchObject({packageNumber: 1});
});
