import {saveMailroom} from '@postnook/functions/mailrooms/saveMailroom';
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

test('a second mailroom is refused until the documents are migrated', async () => {
  const {call} = await openReleasedData('deployed');

  await expect(call(saveMailroom, {mailroomId: 'north', changes: {name: 'North Hall'}})).rejects.toMatchObject({
    code: 'migration_pending',
  });
});

test('a second mailroom can be added after the migration', async () => {
  const {call, listDocuments} = await openReleasedData('migrated');

  await call(saveMailroom, {mailroomId: 'north', changes: {name: 'North Hall'}});

  expect(await listDocuments('organisations')).toMatchObject([{mailrooms: [{id: 'main'}, {id: 'north'}]}]);
});

test('a shelf that is added before the migration joins the released ones', async () => {
  const {call, dependencies, orgId} = await openReleasedData('deployed');
  const readShelves = async () =>
    (await dependencies.database.organisations.doc(orgId).get()).data().mailrooms[0].shelves;
  const releasedShelves = await readShelves();

  await call(saveMailroom, {mailroomId: 'main', changes: {addedShelves: ['Z9']}});

  expect(await readShelves()).toEqual([...releasedShelves, 'Z9']);
});
