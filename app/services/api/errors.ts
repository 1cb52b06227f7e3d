import {
  errorBodySchema,
  type ErrorCode,
  type FieldErrors,
} from '../../../contract/errors';

const RETRIES = 3;

/** A call that failed. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }

  /** Reads the server's refusal. Anything else, a proxy's page say, is no answer. */
  static from(body: unknown): ApiError {
    const refusal = errorBodySchema.safeParse(body).data?.error;
    return refusal
      ? new ApiError(refusal.code, refusal.message, refusal.fields)
      : new ApiError(
          'unreachable',
          'Kerbfind can’t be reached. Check your connection and try again.',
        );
  }
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** React Query's `retry`: three more tries, but never of a refusal. */
export function retryIfPassing(failures: number, error: unknown): boolean {
  return (
    failures < RETRIES &&
    hasCode(error, 'unreachable', 'unavailable', 'internal')
  );
}

export function explain(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
}
