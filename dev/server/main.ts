import {closeOnSignal, runCommand} from '../../server/command';
import {startDevServer} from './startDevServer';

await runCommand(async () => {
  const server = await startDevServer({environment: process.env});
  closeOnSignal(server.close);
  console.log(`Kerbfind’s development server is at ${server.url}`);
});
