import type { Page } from '@playwright/test';

import { serverOrigin } from './environment';

const serverUrlPattern = `${serverOrigin}/**`;

const disconnectedPages = new WeakSet<Page>();

/**
 * Fails every HTTP request to the server and, from the next reload, every socket. The app's files
 * still load, so a reload is a cold start.
 */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(serverUrlPattern, (route) => route.abort('internetdisconnected'));
  disconnectedPages.add(page);
  await page.routeWebSocket(/\/socket$/, (socket) =>
    disconnectedPages.has(page) ? socket.close() : socket.connectToServer(),
  );
}

export async function reconnectServer(page: Page): Promise<void> {
  disconnectedPages.delete(page);
  await page.unroute(serverUrlPattern);
}

/** The app saves its query cache at most once a second. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction((value) => localStorage.getItem('query-cache')?.includes(value), text);
}
