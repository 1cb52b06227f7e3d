import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';

/** Another server process on the same database and photos, ended with the test. */
export async function startServerProcess({DATABASE_URL, PHOTO_DIR}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts', '--empty'],
    {
      env: {
        ...process.env,
        DATABASE_URL,
        PHOTO_DIR,
        PORT: '0',
        LOG_LEVEL: 'silent',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }
  onTestFinished(kill);
  const [greeting] = await once(child.stdout, 'data');
  return {url: String(greeting).match(/http:\S+/)[0], kill};
}
