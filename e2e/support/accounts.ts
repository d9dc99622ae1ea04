import { randomUUID } from 'node:crypto';

import {
  getCurrentUser,
  signUp,
  type Location,
  type PartnerType,
  type Session,
  type SignUpInput,
} from '@/services/api/generated';

import { devApi } from './dev-server';

export const PASSWORD = 'correct-horse-battery';

export type PartnerSession = Session & { partnerId: string; photoId: string };

export async function createCustomer(overrides: Partial<SignUpInput> = {}): Promise<Session> {
  const { data: session } = await signUp({
    body: {
      email: `${randomUUID()}@example.test`,
      password: PASSWORD,
      displayName: 'Maëlys',
      municipalityCode: '97302',
      language: 'en',
      ...overrides,
    },
  });
  return session;
}

/** Creates an account with an approved partner profile, by default in Cayenne. */
export async function createPartner(
  type: PartnerType,
  overrides: Partial<Location> & { name?: string } = {},
): Promise<PartnerSession> {
  const { token, user: owner } = await createCustomer();
  const { data: partner } = await devApi.post<{ id: string; photoId: string }>('/partners', {
    userId: owner.id,
    type,
    ...overrides,
  });
  const { data: user } = await getCurrentUser({ auth: token });
  return { token, user, partnerId: partner.id, photoId: partner.photoId };
}
