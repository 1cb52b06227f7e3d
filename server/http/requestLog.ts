import type {IncomingMessage, ServerResponse} from 'node:http';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

/** Leaves out headers, which hold tokens, and queries, which hold coordinates. */
export function logRequests(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({method, url}: IncomingMessage) =>
        `${method} ${url?.split('?')[0]}`,
      res: ({statusCode}: ServerResponse) => statusCode,
      err: () => undefined,
    },
  });
}
