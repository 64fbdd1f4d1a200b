import {MINUTE_MS} from '@postnook/domain/shared/time';
import type {Dependencies} from './dependencies';
import type {ScheduledJob} from './handler';

/** Runs, concurrently, the jobs whose interval divides `scheduleTime`. It rejects after all have ended if any failed. */
export async function runDueJobs(dependencies: Dependencies, jobs: ScheduledJob[], scheduleTime: number) {
  const epochMinute = Math.floor(scheduleTime / MINUTE_MS);
  const failedJobNames: string[] = [];

  async function runJob({name, run}: ScheduledJob): Promise<void> {
    try {
      await run(dependencies);
    } catch (error) {
      dependencies.logger.error('Scheduled job failed', {job: name, error: String(error)});
      failedJobNames.push(name);
    }
  }

  await Promise.all(jobs.filter(job => epochMinute % job.intervalMinutes === 0).map(runJob));
  if (failedJobNames.length > 0) throw new Error(`Scheduled jobs failed: ${failedJobNames.join(', ')}`);
}
