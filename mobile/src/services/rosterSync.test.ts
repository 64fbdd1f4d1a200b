import {MemoryFileStore} from '@postnook/dev/app/memoryStores';
import {buildRecipient} from '@postnook/domain/recipients/recipient';
import {AppError} from '@postnook/domain/shared/errors';
import {fetchChangedRecipients} from '@app/repositories/roster';
import {createRosterSync} from './rosterSync';

jest.mock('@app/repositories/roster', () => ({ROSTER_PAGE_SIZE: 2, fetchChangedRecipients: jest.fn()}));

const [ana, ben, cai] = ['ana', 'ben', 'cai'].map(id =>
  buildRecipient({id, orgId: 'harlow', name: id, email: `${id}@example.com`, updatedAt: 1}),
);

test('a fetch after a failed page continues behind the pages already fetched', async () => {
  fetchChangedRecipients
    .mockResolvedValueOnce([ana, ben])
    .mockRejectedValueOnce(new AppError('timeout', 'Lost'))
    .mockResolvedValueOnce([cai]);
  const {refresh, store} = createRosterSync({
    scope: {orgId: 'harlow'},
    backend: {runWithTimeout: sendRequest => sendRequest()},
    cacheFiles: new MemoryFileStore(),
  });
  await expect(refresh()).rejects.toThrow('Lost');

  await refresh();

  expect(fetchChangedRecipients).toHaveBeenLastCalledWith({orgId: 'harlow'}, 0, ben);
  expect([...store.getState().recipientsById.keys()]).toEqual(['ana', 'ben', 'cai']);
});
