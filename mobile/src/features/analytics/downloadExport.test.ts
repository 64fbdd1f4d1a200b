import {downloadExport} from './downloadExport';

const buildFile = text => ({name: 'packages.csv', base64: Buffer.from(text).toString('base64')});

const PARTS = [
  {file: buildFile('Zoë\r\n'), nextCursor: {completedCount: 1}},
  {file: null, nextCursor: {completedCount: 2}},
  {file: buildFile('Ana\r\n'), nextCursor: null},
];
const fetchPart = async cursor => PARTS[cursor?.completedCount ?? 0];

test('concatenates the parts, including those after an empty one', async () => {
  const {name, bytes} = await downloadExport(fetchPart, new AbortController().signal);

  expect([name, String(Buffer.from(bytes))]).toEqual(['packages.csv', 'Zoë\r\nAna\r\n']);
});

test('fetches no further part once it is aborted', async () => {
  const controller = new AbortController();
  const fetchSpy = jest.fn(fetchPart);
  const download = downloadExport(fetchSpy, controller.signal);

  controller.abort();

  expect(await download).toBeNull();
  expect(fetchSpy).toHaveBeenCalledTimes(1);
});
