import {expect, test, vi} from 'vitest';
import {runDueJobs} from './runDueJobs';

const dependencies = {logger: {error: () => {}}};

test.each([
  ['2027-01-11T15:00:00Z', [15, 60]],
  ['2027-01-11T15:00:02.350Z', [15, 60]],
  ['2027-01-11T07:00:00-08:00', [15, 60]],
  ['2027-01-11T15:45:00Z', [15]],
])('the run at %s starts the jobs with the intervals %j', async (scheduleTime, expectedIntervals) => {
  const intervals = [];
  const jobs = [15, 60].map(intervalMinutes => ({intervalMinutes, run: async () => intervals.push(intervalMinutes)}));

  await runDueJobs(dependencies, jobs, Date.parse(scheduleTime));

  expect(intervals).toEqual(expectedIntervals);
});

test('a failed job fails the run, and does not stop the other jobs', async () => {
  const jobs = [
    {name: 'first', intervalMinutes: 1, run: vi.fn().mockRejectedValue(new Error('Unavailable'))},
    {name: 'second', intervalMinutes: 1, run: vi.fn()},
  ];

  await expect(runDueJobs(dependencies, jobs, 0)).rejects.toThrow('Scheduled jobs failed: first');

  expect(jobs[1].run).toHaveBeenCalledOnce();
});
