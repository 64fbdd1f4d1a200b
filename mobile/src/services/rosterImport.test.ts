import {saveRosterChanges} from './rosterImport';

const rows = Array.from({length: 501}, (_, index) => ({
  name: 'Ana Ruiz',
  email: `${1500 - index}@example.com`,
  unit: null,
  businessName: null,
}));

test('imports in batches of 500 in e-mail order, then archives, then matches', async () => {
  const call = jest.fn().mockResolvedValue({});

  await saveRosterChanges({call}, {rows, archivedIds: ['leo']}, () => {});

  expect(call.mock.calls).toMatchObject([
    [{name: 'importRecipients'}, {rows: {length: 500}}],
    [{name: 'importRecipients'}, {rows: [{email: '1500@example.com'}]}],
    [{name: 'archiveRecipients'}, {recipientIds: ['leo']}],
    [{name: 'finishImport'}, {}],
  ]);
});

test('archives nobody after a batch fails', async () => {
  const call = jest.fn().mockResolvedValueOnce({}).mockRejectedValueOnce(new Error('timeout'));

  await expect(saveRosterChanges({call}, {rows, archivedIds: ['leo']}, () => {})).rejects.toThrow('timeout');

  expect(call.mock.calls.map(([contract]) => contract.name)).toEqual(['importRecipients', 'importRecipients']);
});
