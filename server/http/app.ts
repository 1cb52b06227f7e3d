import express, {
  type Express,
  type Request,
  type RequestHandler,
} from 'express';
import helmet from 'helmet';
import {z} from 'zod';
import {LIMITS} from '../../contract/limits';
import {opaqueString} from '../../contract/text';
import {beginWork, type Context, type Viewer} from '../context';
import {authenticate} from '../features/sessions/service';
import {parse} from '../parse';
import {Problem} from '../problem';
import {answerErrors} from './errors';
import {limitPerMinute} from './rateLimits';
import {logRequests} from './requestLog';
import type {Route} from './route';

const headersSchema = z.object({
  'idempotency-key': opaqueString(200).optional(),
});

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on the routes that need a session. */
    viewer: Viewer;
  }
}

/** A key counts on one path, so that a repeat can only give the same kind of record. */
function idempotencyKeyOf({headers, path}: Request) {
  const key = parse(headersSchema, headers)['idempotency-key'];
  return key && `${path} ${key}`;
}

function answer(
  context: Context,
  route: Route,
): RequestHandler<Record<string, string>> {
  return async (request, response) => {
    request.body ??= {};
    const work = beginWork(context);
    const result = await (route.access === 'user'
      ? route.handle(
          {
            ...work,
            viewer: response.locals.viewer,
            idempotencyKey: idempotencyKeyOf(request),
          },
          request,
          response,
        )
      : route.handle(work, request, response));
    if (result) {
      const json = typeof result === 'string' ? result : JSON.stringify(result);
      response.set('Cache-Control', 'no-store').type('json').send(json);
    } else if (!response.headersSent) {
      response.status(204).end();
    }
  };
}

function createGuards(
  context: Context,
): Record<Route['access'], RequestHandler[]> {
  const {REQUESTS_PER_MINUTE, SIGN_INS_PER_MINUTE} = context.settings;
  return {
    public: [],
    signIn: [limitPerMinute(SIGN_INS_PER_MINUTE, 'sign-ins')],
    user: [
      async (request, response, next) => {
        const bearer = request.get('Authorization')?.match(/^Bearer (.+)$/i);
        response.locals.viewer = await authenticate(
          beginWork(context),
          bearer?.[1],
        );
        next();
      },
      limitPerMinute(
        REQUESTS_PER_MINUTE,
        'requests',
        (_request, response) => response.locals.viewer.id,
      ),
    ],
  };
}

export function createHttpApp(context: Context, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(logRequests(context.log), helmet());

  const guards = createGuards(context);
  const readJson = express.json({limit: LIMITS.jsonBodyBytes});
  for (const route of routes) {
    app[route.method](
      route.path,
      ...guards[route.access],
      readJson,
      answer(context, route),
    );
  }

  app.use(() => {
    throw new Problem('not_found', 'There is nothing at this address.');
  });
  app.use(answerErrors(context.log));
  return app;
}
