import {afterAll} from 'vitest';
import {startThrowawayServer} from '../../dev/server/throwawayServer';
import {neighbourhoodOn} from './neighbourhood';

/** A real server and database for one test file. Await it at the top of the file. */
export async function serverPerFile(options?) {
  const server = await startThrowawayServer(options);
  afterAll(server.close);
  return neighbourhoodOn(server);
}
