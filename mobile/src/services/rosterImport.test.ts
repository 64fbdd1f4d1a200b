import {planImport} from '@postnook/domain/rosterImport/importPlan';
import {buildRow} from '@postnook/domain/rosterImport/testRows';
import {createImportJob} from './rosterImport';

const rows = Array.from({length: 501}, (_, index) =>
  buildRow({rowNumber: index, email: `${1500 - index}@example.com`}),
);
const REQUEST = {importId: 'import', plan: planImport({rows, skippedRows: []}, []), archivedIds: ['leo']};
const RESPONSE = {rejectedIndexes: [], matchedCount: 0};

function ignoreProgress() {}

test('imports in batches of 500 in e-mail order, then archives, then matches', async () => {
  const call = jest.fn().mockResolvedValue(RESPONSE);

  await createImportJob({call}, REQUEST).run(ignoreProgress);

  expect(call.mock.calls).toMatchObject([
    [{name: 'importRecipients'}, {rows: {length: 500}}],
    [{name: 'importRecipients'}, {rows: [{email: '1500@example.com'}]}],
    [{name: 'archiveRecipients'}, {recipientIds: ['leo']}],
    [{name: 'finishImport'}, {}],
  ]);
});

test('saves more new external ids than fit a batch in their own order, and counts each person once', async () => {
  const idRows = rows.map(row => ({...row, externalId: `S${1000 + row.rowNumber}`}));
  const call = jest.fn().mockResolvedValue(RESPONSE);
  const onProgress = jest.fn();
  const plan = planImport({rows: idRows, skippedRows: []}, []);

  const result = await createImportJob({call}, {...REQUEST, plan, archivedIds: []}).run(onProgress);

  const sentIds = call.mock.calls.flatMap(([, request]) => request.rows ?? []).map(row => row.externalId);
  expect(sentIds).toEqual([...idRows.map(() => null), ...idRows.map(row => row.externalId)]);
  expect(result).toMatchObject({addedCount: 501, updatedCount: 0});
  expect(onProgress).toHaveBeenLastCalledWith(501);
});

test('archives nobody after a batch fails', async () => {
  const call = jest.fn().mockResolvedValueOnce(RESPONSE).mockRejectedValueOnce(new Error('timeout'));

  await expect(createImportJob({call}, REQUEST).run(ignoreProgress)).rejects.toThrow('timeout');

  expect(call.mock.calls.map(([contract]) => contract.name)).toEqual(['importRecipients', 'importRecipients']);
});

test('continues with the batch that failed, and counts the whole import', async () => {
  const call = jest
    .fn()
    .mockResolvedValueOnce(RESPONSE)
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue(RESPONSE);
  const job = createImportJob({call}, REQUEST);
  await expect(job.run(ignoreProgress)).rejects.toThrow('timeout');

  expect(await job.run(ignoreProgress)).toMatchObject({addedCount: 501, archivedCount: 1});
  expect(call.mock.calls[2]).toEqual(call.mock.calls[1]);
});

test('counts a rejected row as skipped, and names it', async () => {
  const call = jest
    .fn()
    .mockResolvedValueOnce({rejectedIndexes: [3]})
    .mockResolvedValue(RESPONSE);

  const result = await createImportJob({call}, REQUEST).run(ignoreProgress);

  expect(result).toMatchObject({addedCount: 500, skippedCount: 1, rejectedNames: ['Ana Ruiz']});
});
