import { getAppServices } from '@/services/app-services';

/** Returns the absolute URL of a `path` on the server, such as a photo's `url` or `cardUrl`. */
export function resolveServerUrl(path: string): string {
  return getAppServices().serverOrigin.replace(/\/$/, '') + path;
}

export function getApiBaseUrl(): string {
  return resolveServerUrl('/api/v1');
}
