import {buildQuery} from '@postnook/functions/shared/query';
import {expect, test} from 'vitest';
import {UPGRADE_STAGES, openReleasedData, readReleasedDocuments} from './releasedData';

test.each(UPGRADE_STAGES)('%s: the shelves belong to a first mailroom', async stage => {
  const {dependencies, orgId} = await openReleasedData(stage);
  const released = (await readReleasedDocuments()).find(({path}) => path === `organisations/${orgId}`);

  const organisation = (await dependencies.database.organisations.doc(orgId).get()).data();

  expect(organisation.mailrooms).toEqual([
    {
      id: 'main',
      name: 'Main mailroom',
      directions: null,
      openingHours: null,
      shelves: released.fields.shelves,
      isClosed: false,
    },
  ]);
});

test.each(['items', 'batches', 'actionRequests'])("the first mailroom's query finds all migrated %s", async name => {
  const {dependencies, orgId} = await openReleasedData('migrated');
  const released = (await readReleasedDocuments()).filter(({path}) => path.startsWith(`${name}/`));

  const {size} = await buildQuery(dependencies.database[name], orgId, 'main').get();

  expect(size).toBe(released.length);
});
