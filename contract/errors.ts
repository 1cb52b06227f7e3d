import {z} from 'zod';

/** Every error that the API gives, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid: 400,
  no_session: 401,
  bad_identity: 401,
  not_allowed: 403,
  account_suspended: 403,
  messaging_off: 403,
  pro_required: 403,
  not_found: 404,
  wrong_state: 409,
  subscription_in_use: 409,
  too_large: 413,
  wrong_file_type: 415,
  too_many: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Maps a field's name to a sentence to show beside it. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = z.object({
  error: z.object({
    // Any string, so that an app can show the refusals of a newer server.
    code: z.custom<ErrorCode>(code => typeof code === 'string'),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.output<typeof errorBodySchema>;
