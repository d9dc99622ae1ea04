import type { Route, ViewportSize } from '@playwright/test';

export type Variant = {
  language?: 'fr' | 'en';
  colorScheme?: 'light' | 'dark';
  viewport?: ViewportSize;
  fontScale?: number;
  isOnline?: boolean;
  /** Answers the app's API requests. */
  handleRequest?: (route: Route) => unknown;
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

const NAME_KEY_PATTERN = /^(name|title|address|\w+Name)$/;
const NAME_SUFFIX = ' de la Crique Anguille à Montsinéry-Tonnegrande';

function rewriteResponse(rewriteValue: (key: string, value: unknown) => unknown) {
  return async (route: Route) => {
    const response = await route.fetch();
    const body = await response.text();
    await route.fulfill({ response, body: body && JSON.stringify(JSON.parse(body, rewriteValue)) });
  };
}

function lengthenName(key: string, value: unknown): unknown {
  return typeof value === 'string' && NAME_KEY_PATTERN.test(key) ? value + NAME_SUFFIX : value;
}

function clearList(key: string, value: unknown): unknown {
  if (key === 'nextCursor') return undefined;
  return Array.isArray(value) ? [] : value;
}

export const variants = {
  content: {},
  /** The content in a viewport that is tall enough to show what scrolls. */
  full: {},
  /** The content after the connection is lost. */
  offline: {},
  /** A launch without a connection and with an empty cache. */
  'offline-uncached': { isOnline: false },
  loading: { handleRequest: () => {} },
  error: {
    handleRequest: (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  },
  empty: { handleRequest: rewriteResponse(clearList) },
  dark: { language: 'en', colorScheme: 'dark' },
  small: { viewport: SMALL_VIEWPORT, handleRequest: rewriteResponse(lengthenName) },
  'large-text': { fontScale: 2 },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof variants;

/** For another state of a screen that already has a scenario. */
export const stateVariants: VariantName[] = ['dark', 'small'];
/** For a form or a sheet. */
export const layoutVariants: VariantName[] = [...stateVariants, 'full', 'large-text'];
/** For a screen that loads data. */
export const screenVariants: VariantName[] = [
  ...layoutVariants,
  'offline',
  'offline-uncached',
  'loading',
  'error',
];
export const listVariants: VariantName[] = [...screenVariants, 'empty'];
