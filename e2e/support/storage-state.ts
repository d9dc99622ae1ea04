import type { Session } from '@/services/api/generated';

import { appOrigin, serverOrigin } from './environment';

/** The browser storage of a phone that knows the test server and, if given, is signed in. */
export function createStorageState(session?: Session) {
  const state = { token: session?.token, user: session?.user };
  const localStorage = [
    { name: 'dev.serverOrigin', value: serverOrigin },
    { name: 'secure.session', value: JSON.stringify({ state, version: 1 }) },
  ];
  return { cookies: [], origins: [{ origin: appOrigin, localStorage }] };
}
