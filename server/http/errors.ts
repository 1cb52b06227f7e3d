import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {LIMITS} from '../../contract/limits';
import {Problem} from '../problem';

/** Anything unforeseen becomes `internal`, and is logged. */
export function toProblem(error: unknown, log: Logger): Problem {
  const problem = error instanceof Problem ? error : fromExpress(error);
  if (problem.status >= 500) {
    log.error({err: error}, 'A call failed');
  }
  return problem;
}

// Express and its body parser mark what they refuse with a status.
function fromExpress(error: unknown): Problem {
  switch (error instanceof Error && 'status' in error && error.status) {
    case 400:
      return new Problem(
        'invalid',
        'The request’s JSON or address is malformed.',
      );
    case 413:
      return new Problem(
        'too_large',
        `A request can be up to ${LIMITS.jsonBodyBytes / 1024} KB.`,
      );
    case 415:
      return new Problem('wrong_file_type', 'Send JSON in UTF-8.');
    default:
      return new Problem('internal', 'Something went wrong on our side.');
  }
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const problem = toProblem(error, log);
    const {retryAfterSeconds} = problem.details;
    if (retryAfterSeconds) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(problem.status).json(problem.body);
  };
}
