import { AxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated';

export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout';

/** The rejection of every API call. It omits the request, whose headers contain the token. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Absent when the request got no answer from the API. */
  readonly body?: ErrorBody;

  constructor({ code, config, message, response }: AxiosError<ErrorBody | undefined>) {
    // An error page from a proxy has no `code`.
    const body = response?.data?.code ? response.data : undefined;
    const path = config?.url?.split('?')[0];
    super(`${config?.method?.toUpperCase()} ${path}: ${body?.message ?? message}`);

    this.body = body;
    if (response) this.code = body?.code ?? 'internal_error';
    else this.code = code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
