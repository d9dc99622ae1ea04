import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody } from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
type ApiRequest = { query: Record<string, string>; body?: unknown };
type Handler = (request: ApiRequest) => unknown;

const handlers = new Map<string, Handler>();

/** Throw it from a `mockApi` handler to answer with an error. */
export class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly body: Omit<ErrorBody, 'message'>,
  ) {
    super(body.code);
  }
}

/**
 * Answers `route`, such as `GET /baskets`, with a body or with what a handler returns or resolves
 * to. The returned mock records each request. A route without a mock answers 404.
 */
export function mockApi(route: Route, response: Handler | object = {}) {
  const handler = jest.fn((request: ApiRequest) =>
    typeof response === 'function' ? response(request) : response,
  );
  handlers.set(route, handler);
  return handler;
}

export function mockApiError(route: Route, status: number, body: ErrorResponse['body']) {
  return mockApi(route, () => Promise.reject(new ErrorResponse(status, body)));
}

export function mockNetworkError(route: Route, code: 'ERR_NETWORK' | 'ETIMEDOUT' = 'ERR_NETWORK') {
  return mockApi(route, () => Promise.reject(new AxiosError(code, code)));
}

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const url = new URL(config.url ?? '');
  const route = `${config.method?.toUpperCase()} ${url.pathname.replace('/api/v1', '')}`;
  const response = { config, headers: {}, status: 200, statusText: '' };
  try {
    const handler = handlers.get(route);
    if (!handler) throw new ErrorResponse(404, { code: 'not_found' });
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const data = await handler({ query: Object.fromEntries(url.searchParams), body });
    return { ...response, data };
  } catch (error) {
    if (!(error instanceof ErrorResponse)) throw error;
    const { status, body, message } = error;
    const data = { ...body, message };
    throw new AxiosError(message, undefined, config, undefined, { ...response, status, data });
  }
}

client.setConfig({ adapter: handleRequest });

beforeEach(() => handlers.clear());
