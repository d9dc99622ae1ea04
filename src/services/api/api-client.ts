import { isAxiosError, isCancel } from 'axios';

import { ApiError } from './api-error';
import { checkConnectivity } from './connectivity';
import { client } from './generated/client.gen';
import { synchronizeServerClock } from './server-clock';
import { getApiBaseUrl } from './server-url';

const REQUEST_TIMEOUT_MS = 15_000;

type Authentication = {
  getToken(): string | undefined;
  onTokenRejected(): void;
};

export function configureApiClient({ getToken, onTokenRejected }: Authentication): void {
  client.setConfig({
    baseURL: getApiBaseUrl(),
    auth: getToken,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.instance.interceptors.response.use(
    (response) => {
      synchronizeServerClock(response.headers.date);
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
