import sql from 'sql-template-tag';
import {publicRoute} from '../../http/route';
import {freeAbandonedJobs} from '../../jobs/queue';
import type {Feature} from '../feature';

export const health: Feature = {
  routes: [
    publicRoute('get', '/healthz', async ({db}) => {
      await db.run(sql`select`);
    }),
  ],
  sweeps: [freeAbandonedJobs],
};
