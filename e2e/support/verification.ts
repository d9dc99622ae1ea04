import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';

import { devApi } from './dev-server';

type Mail = { subject: string; text: string; html: string };

/** A Guianese mobile number in E.164 format that no other test is likely to use. */
export function createPhoneNumber(): string {
  return `+5946942${randomInt(10_000, 100_000)}`;
}

export async function listMail(email: string): Promise<Mail[]> {
  return (await devApi.get<Mail[]>(`/mail/${email}`)).data;
}

function extractCode(text = ''): string {
  return /\d{6}/.exec(text)?.[0] ?? '';
}

export async function readSmsCode(phoneNumber: string): Promise<string> {
  const { data: texts } = await devApi.get<string[]>(`/sms/${phoneNumber}`);
  return extractCode(texts.at(-1));
}

/** Waits for the first mail to `email`, which the server sends after its response. */
export async function waitForMailCode(email: string): Promise<string> {
  await expect.poll(() => listMail(email)).toHaveLength(1);
  const [mail] = await listMail(email);
  return extractCode(mail?.text);
}
