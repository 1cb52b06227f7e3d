import {
  destination as openStream,
  pino,
  type DestinationStream,
  type Logger,
} from 'pino';

/** Leaves out an error's other fields: PostgreSQL's quote whole rows. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: describeError(error.cause),
  };
}

/** Standard output in batches, so that no request waits for it. Exiting flushes it. */
const batchedOutput = () =>
  openStream({
    sync: false,
    minLength: 8192,
    periodicFlush: 100,
    maxLength: 16 * 1024 * 1024,
  });

export function createLog(
  level: string,
  destination: DestinationStream = batchedOutput(),
): Logger {
  return pino({level, serializers: {err: describeError}}, destination);
}
