import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dropDatabase, throwawayDatabaseUrl} from './postgres';
import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from './startDevServer';

/** A dev server on a free port, whose database and photos are erased when it closes. */
export async function startThrowawayServer(
  options: Partial<DevServerOptions> = {},
): Promise<DevServer> {
  const databaseUrl = throwawayDatabaseUrl();
  const photoDir = await mkdtemp(path.join(tmpdir(), 'kerbfind-photos-'));
  const server = await startDevServer({
    ...options,
    environment: {
      PORT: '0',
      LOG_LEVEL: 'error',
      SIGN_INS_PER_MINUTE: '1000000',
      REQUESTS_PER_MINUTE: '100000000',
      ...options.environment,
      DATABASE_URL: databaseUrl,
      PHOTO_DIR: photoDir,
    },
  });
  return {
    ...server,
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(photoDir, {recursive: true, force: true});
    },
  };
}
