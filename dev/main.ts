import {closeOnSignal, runCommand} from '../server/command';
import {pictureRoute} from './demo/pictures/route';
import {startLivePreview} from './previewPages';
import {startDevServer} from './server/startDevServer';

await runCommand(async () => {
  const preview = await startLivePreview();
  const server = await startDevServer({
    environment: process.env,
    extraRoutes: [...preview.routes, pictureRoute],
  });
  closeOnSignal(async () => {
    await preview.close();
    await server.close();
  });
  console.log(`Kerbfind is ready. Open ${server.url}`);
});
