import {getAnalytics} from '@postnook/functions/analytics/getAnalytics';
import {exportMonthlyReport} from '@postnook/functions/reports/exportMonthlyReport';
import {sumBy} from 'es-toolkit';
import {expect, test} from 'vitest';
import {readSheets} from '../testing/readSheets';
import {openReleasedData} from './releasedData';

const REQUEST = {month: '2027-01', period: '2027-01', mailroomId: null, format: 'xlsx'};

test("the report counts the release's packages as Analytics does, and its photo as one page", async () => {
  const {call} = await openReleasedData('migrated');

  const {Recipients: rows} = await readSheets((await call(exportMonthlyReport, REQUEST)).file);

  const totals = ['Parcels', 'Letters', 'Scanned pages', 'Forwards'].map(title => sumBy(rows, row => row[title]));
  expect(totals).toEqual([20, 0, 1, 1]);
  expect((await call(getAnalytics, REQUEST)).receivedCount).toBe(20);
});

test('the report is rejected, and not too low, before the migration', async () => {
  const {call} = await openReleasedData('deployed');

  await expect(call(exportMonthlyReport, REQUEST)).rejects.toMatchObject({code: 'report_incomplete'});
});
