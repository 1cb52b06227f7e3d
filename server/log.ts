import {pino, type DestinationStream, type Logger} from 'pino';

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

export function createLog(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: describeError}}, destination);
}
