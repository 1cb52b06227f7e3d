import {closeOnSignal, runCommand} from '../server/command';
import {startDemoServer} from './demo/startDemoServer';
import {startLivePreview} from './previewPages';

await runCommand(async () => {
  console.log('Starting Kerbfind and its demo town…');
  const preview = await startLivePreview();
  const server = await startDemoServer(preview.routes);
  closeOnSignal(async () => {
    await preview.close();
    await server.close();
  });
  console.log(`Ready. Open ${server.url}`);
});
