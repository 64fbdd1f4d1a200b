import {findDuplicateIds} from '@postnook/functions/items/duplicateItems';
import {expect, test} from 'vitest';
import {UPGRADE_STAGES, openReleasedData} from './releasedData';

test.each(UPGRADE_STAGES)('%s: the copy that the release flagged is still flagged', async stage => {
  const {dependencies, getItem, itemIds, orgId} = await openReleasedData(stage);
  const items = [await getItem(itemIds.awaitingPickup), await getItem(itemIds.duplicate)];

  expect([...(await findDuplicateIds(dependencies.database, orgId, items))]).toEqual([itemIds.duplicate]);
});

test('the copy that the release flagged is among those that Home checks', async () => {
  const {getItem, itemIds} = await openReleasedData('migrated');

  expect(await getItem(itemIds.duplicate)).toMatchObject({mayHaveDuplicate: true});
});
