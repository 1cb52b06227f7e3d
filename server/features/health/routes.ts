import sql from 'sql-template-tag';
import {publicRoute} from '../../http/route';

export const routes = [
  publicRoute('get', '/healthz', async ({db}) => {
    await db.run(sql`select`);
  }),
];
