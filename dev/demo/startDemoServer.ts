import pLimit from 'p-limit';
import {publicRoute, type Route} from '../../server/http/route';
import {startDevServer, type DevServer} from '../server/startDevServer';
import {pictureRoute} from './pictures/route';
import {seedDemo} from './seed';

/** A development server with the demo town in it. `POST /dev/demo` restocks the town. */
export async function startDemoServer(
  routes: Route[] = [],
): Promise<DevServer> {
  const inTurn = pLimit(1);
  const restock = () => inTurn(seedDemo, server);
  const server: DevServer = await startDevServer({
    environment: process.env,
    extraRoutes: [
      ...routes,
      pictureRoute,
      publicRoute('post', '/dev/demo', restock),
    ],
  });
  await restock();
  return server;
}
