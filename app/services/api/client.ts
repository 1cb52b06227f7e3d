import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import {nanoid} from 'nanoid/non-secure';
import {ApiError} from './errors';

const TIMEOUT_MS = 15_000;

interface Link {
  serverUrl: string;
  currentToken(): string | null;
  onSessionEnded(): void;
}

const http = axios.create({timeout: TIMEOUT_MS});

/** Points the client at a server and a session, in place of any before. */
export function connectApi({serverUrl, currentToken, onSessionEnded}: Link) {
  const bearer = () => currentToken() && `Bearer ${currentToken()}`;
  const {request, response} = http.interceptors;
  http.defaults.baseURL = serverUrl;
  request.clear();
  response.clear();
  request.use(config => {
    config.headers.Authorization = bearer();
    return config;
  });
  response.use(undefined, (failure: unknown) => {
    const answer = isAxiosError(failure) ? failure.response : undefined;
    const error = ApiError.from(answer?.data);
    // A late answer to the last user's call must not sign this one out.
    if (
      error.code === 'no_session' &&
      answer?.config.headers.Authorization === bearer()
    ) {
      onSessionEnded();
    }
    throw error;
  });
}

export async function callApi<Answer>(
  config: AxiosRequestConfig,
): Promise<Answer> {
  return (await http.request<Answer>(config)).data;
}

export type Query = Record<
  string,
  string | number | readonly string[] | null | undefined
>;

/** Lists are comma-separated, and what is empty is left out. */
function toParams(query: Query = {}) {
  return Object.fromEntries(
    Object.entries(query)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, value]) => value),
  );
}

/** Make one per draft and send it with every try, so that nothing is created twice. */
export const newIdempotencyKey = () => nanoid();

/** Each call resolves the answer's JSON, or rejects with an `ApiError`. */
export const api = {
  get: <Answer>(url: string, query?: Query, signal?: AbortSignal) =>
    callApi<Answer>({url, params: toParams(query), signal}),
  post: <Answer = void>(url: string, data?: object, idempotencyKey?: string) =>
    callApi<Answer>({
      method: 'POST',
      url,
      data,
      headers: {'Idempotency-Key': idempotencyKey},
    }),
  put: <Answer = void>(url: string, data?: object) =>
    callApi<Answer>({method: 'PUT', url, data}),
  patch: <Answer>(url: string, data: object) =>
    callApi<Answer>({method: 'PATCH', url, data}),
  delete: <Answer = void>(url: string) =>
    callApi<Answer>({method: 'DELETE', url}),
};
