import {rateLimit, type Options} from 'express-rate-limit';
import {Problem} from '../problem';

export function limitPerMinute(
  limit: number,
  noun: string,
  keyGenerator?: Options['keyGenerator'],
) {
  const message = `That’s more than ${limit} ${noun} in a minute. Please wait a moment.`;
  return rateLimit({
    windowMs: 60_000,
    limit,
    keyGenerator,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new Problem('too_many', message, {retryAfterSeconds: 60})),
  });
}
