import type {Request, Response} from 'express';
import {idSchema} from '../../contract/fields';
import type {Call, Work} from '../context';
import {notFound} from '../problem';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Resolves the JSON to answer with (a string is already encoded), or nothing: 204, unless it sent its own answer. */
type Handler<Scope> = (
  scope: Scope,
  request: Request<Record<string, string>, unknown, unknown>,
  response: Response,
) => Promise<object | string | void>;

export type Route = {method: Method; path: string} & (
  | {access: 'user'; handle: Handler<Call>}
  | {access: 'public' | 'signIn'; handle: Handler<Work>}
);

/** A route that needs a session. */
export function route(
  method: Method,
  path: string,
  handle: Handler<Call>,
): Route {
  return {access: 'user', method, path, handle};
}

export function publicRoute(
  method: Method,
  path: string,
  handle: Handler<Work>,
): Route {
  return {access: 'public', method, path, handle};
}

/** A public route that is limited by the caller's address. */
export function signInRoute(path: string, handle: Handler<Work>): Route {
  return {access: 'signIn', method: 'post', path, handle};
}

/** The path's `:id`. One that is no id at all is as absent as an unknown one. */
export function pathId({params}: {params: Record<string, string>}): string {
  const id = idSchema.safeParse(params.id);
  if (!id.success) {
    throw notFound('page');
  }
  return id.data;
}
