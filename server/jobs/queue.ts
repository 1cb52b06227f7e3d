import {
  Logger,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import {setTimeout as pause} from 'node:timers/promises';
import sql from 'sql-template-tag';
import {beginWork, type Context, type Work} from '../context';
import {createPool} from '../db/database';
import type {Job} from './job';

const CONCURRENCY = 4;
const RESTART_AFTER_MS = 1000;

/** No job runs for two minutes, so one locked that long lost its process or its connection. */
export async function freeAbandonedJobs({db}: Work): Promise<void> {
  await db.run(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '2 minutes'`);
}

export async function startQueue(context: Context, jobs: Job[]) {
  const {log, settings} = context;
  const pgPool = createPool(settings.DATABASE_URL, log, {max: CONCURRENCY});
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    payload => job.run(beginWork(context), payload),
  ]);
  const options: RunnerOptions = {
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(tasks),
    // Unbatched, a failure to record a job's outcome is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: new Logger(() => (level: string, message) => {
      log[level === 'error' ? 'error' : 'debug'](message);
    }),
  };

  const report = (err: unknown) => log.warn({err}, 'The job queue is down');
  let stopped = false;
  let runner: Promise<Runner> = run(options);
  await runner;

  // A runner shuts itself down when the database goes away in the middle of a job.
  async function keepRunning() {
    while (!stopped) {
      await runner.then(({promise}) => promise).catch(report);
      await pause(RESTART_AFTER_MS, undefined, {ref: false});
      runner = stopped ? runner : run(options);
    }
  }
  void keepRunning();

  return {
    async stop() {
      stopped = true;
      await runner.then(current => current.stop()).catch(report);
      await pgPool.end();
    },
  };
}
