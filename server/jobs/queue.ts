import {Logger, run, type Task} from 'graphile-worker';
import {beginWork, type Context} from '../context';
import {createPool} from '../db/database';
import type {Job} from './job';

const CONCURRENCY = 4;

export async function startQueue(context: Context, jobs: Job[]) {
  const {log, settings} = context;
  const pgPool = createPool(settings.DATABASE_URL, log, {max: CONCURRENCY});
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    payload => job.run(beginWork(context), payload),
  ]);
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level: string, message) => {
      log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
