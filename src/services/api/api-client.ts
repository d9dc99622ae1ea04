import { AxiosError, isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from './api-error';
import { checkConnectivity } from './connectivity';
import { client } from './generated/client.gen';
import { synchronizeServerClock } from './server-clock';
import { getApiBaseUrl } from './server-url';

const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The user who was signed in when the request was sent. */
    userId?: string;
  }
}

type Authentication = {
  getToken(): string | undefined;
  getUserId(): string | undefined;
  onTokenRejected(): void;
};

/** Keeps a response that arrives after sign-out from reaching the next user's cache and stores. */
function requireSameUser(config: InternalAxiosRequestConfig, currentUserId?: string): void {
  if (config.userId === undefined || config.userId === currentUserId) return;
  const message = 'the user signed out before the response';
  throw new ApiError(new AxiosError(message, AxiosError.ERR_CANCELED, config));
}

export function configureApiClient({ getToken, getUserId, onTokenRejected }: Authentication): void {
  client.setConfig({
    baseURL: getApiBaseUrl(),
    auth: getToken,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.instance.interceptors.request.use((config) => ({ ...config, userId: getUserId() }));

  client.instance.interceptors.response.use(
    (response) => {
      synchronizeServerClock(response.headers.date);
      requireSameUser(response.config, getUserId());
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) throw error;

      const apiError = new ApiError(error);
      // A late answer to a previous session's request must not end the current session.
      const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
      if (apiError.code === 'unauthorized' && usedCurrentToken) onTokenRejected();
      if (!apiError.body && !isCancel(error)) checkConnectivity();
      throw apiError;
    },
  );
}
