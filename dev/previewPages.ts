import express, {type RequestHandler} from 'express';
import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {build, createServer as createVite} from 'vite';
import {publicRoute, type Route} from '../server/http/route';
import {notFound} from '../server/problem';

const PREVIEW_PATH = '/preview/';

/** The preview shares the API's origin, so neither needs CORS or a proxy. */
function previewRoutes(serve: RequestHandler): Route[] {
  return [
    publicRoute('get', '/', async (_work, _request, response) =>
      response.redirect(PREVIEW_PATH),
    ),
    publicRoute('get', `${PREVIEW_PATH}{*file}`, (_work, request, response) => {
      // The API's policy forbids the inline scripts and blob URLs that these pages use.
      response.removeHeader('Content-Security-Policy');
      return new Promise<void>((resolve, reject) => {
        response.once('close', () => resolve());
        serve(request, response, (error?: unknown) =>
          reject(error ?? notFound('page')),
        );
      });
    }),
  ];
}

/** Serves the preview from its source, and updates open pages as files change. */
export async function startLivePreview() {
  // The API takes every socket on its own port, so Vite's gets a free one.
  const updates = createHttpServer().listen(0, '127.0.0.1');
  await once(updates, 'listening');
  const clientPort = (updates.address() as AddressInfo).port;
  const vite = await createVite({
    server: {
      middlewareMode: true,
      ws: {server: updates, clientPort},
      warmup: {clientFiles: ['./*.html']},
    },
  });
  return {
    routes: previewRoutes(vite.middlewares),
    async close() {
      await vite.close();
      updates.close();
    },
  };
}

/** Bundles the preview with React's warnings left in, so that tests can fail on them. */
export async function buildPreview(outDir: string): Promise<void> {
  process.env.NODE_ENV = 'development';
  await build({mode: 'development', build: {outDir}});
}

export function builtPreviewRoutes(outDir: string): Route[] {
  return previewRoutes(
    express.Router().use(PREVIEW_PATH, express.static(outDir)),
  );
}
