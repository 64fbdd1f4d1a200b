import {createPreferencesStore} from './preferencesStore';

test("a shelf that version 1 stored belongs to the organisation's first mailroom", async () => {
  const json = JSON.stringify({version: 1, state: {appearance: 'dark', lastShelfByOrgId: {harlow: 'B2'}}});
  const store = createPreferencesStore({getItem: async () => json, setItem: async () => {}});

  await store.persist.rehydrate();

  expect(store.getState()).toMatchObject({appearance: 'dark', lastShelfByMailroom: {'harlow/main': 'B2'}});
});
