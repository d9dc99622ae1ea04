import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getTestCredentials } from '@/dev/test-logins';
import { signIn, type Session } from '@/services/api/generated';
import type { Preferences } from '@/stores/preferences-store';

import '../../support/dev-server';
import type { VariantName } from './variants';

export type Scenario = {
  name: string;
  /** The local part of a seeded account's email, or a function that creates an account. */
  login?: string | (() => Promise<Session>);
  /** A function receives the account's token, runs once, and can create the data that it needs. */
  path: string | ((auth: string) => Promise<string>);
  /** Runs `login` and `path` before each launch, where the state that they create does not last. */
  isSingleUse?: boolean;
  preferences?: Partial<Preferences>;
  /** Runs after each launch, with the translations of the variant's language. */
  interact?: (page: Page, t: TFunction) => Promise<unknown>;
  /** What to capture besides `content`. The default is `screenVariants`. */
  variants?: VariantName[];
};

const sessions = new Map<string, Session>();

export async function getSeededSession(login: string): Promise<Session> {
  const body = getTestCredentials(login);
  const session = sessions.get(login) ?? (await signIn({ body })).data;
  sessions.set(login, session);
  return session;
}

export function findItem<Item>(items: Item[], isMatch: (item: Item) => unknown = Boolean): Item {
  const item = items.find(isMatch);
  if (!item) throw new Error(`none of the ${items.length} seeded items matches ${isMatch}`);
  return item;
}
