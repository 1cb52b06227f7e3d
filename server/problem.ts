import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from '../contract/errors';

interface Details {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal from the error catalogue. Its message is shown to the user. */
export class Problem extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, {cause: details.cause});
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  get body(): ErrorBody {
    const {code, message, details} = this;
    return {error: {code, message, fields: details.fields}};
  }
}

export function invalid(fields: FieldErrors): Problem {
  return new Problem('invalid', Object.values(fields).join(' '), {fields});
}

/** Also for what exists but isn't the caller's to see. */
export function notFound(noun: string): Problem {
  return new Problem('not_found', `This ${noun} is no longer available.`);
}

export function noSession(): Problem {
  return new Problem('no_session', 'Please sign in again.');
}

export function unavailable(service: string, cause: unknown): Problem {
  return new Problem(
    'unavailable',
    `${service} isn’t available just now. Please try again in a moment.`,
    {cause},
  );
}
