import {parseArgs} from 'node:util';
import {closeOnSignal, runCommand} from '../../server/command';
import {pictureRoute} from '../demo/pictures/route';
import {startDemoServer} from '../demo/startDemoServer';
import {startDevServer} from './startDevServer';

await runCommand(async () => {
  const {values} = parseArgs({options: {empty: {type: 'boolean'}}});
  const server = await (values.empty
    ? startDevServer({environment: process.env, extraRoutes: [pictureRoute]})
    : startDemoServer());
  closeOnSignal(server.close);
  console.log(`Kerbfind’s development server is at ${server.url}`);
});
