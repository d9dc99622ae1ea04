import axios from 'axios';

import { client } from '@/services/api/generated/client.gen';

import { serverOrigin } from './environment';

// Tests call the app's generated client, and pass a session's token as `auth`.
client.setConfig({ baseURL: `${serverOrigin}/api/v1`, proxy: false });

/** The endpoints that only the dev server has. */
export const devApi = axios.create({ baseURL: `${serverOrigin}/dev`, proxy: false });

export async function getServerTime(): Promise<Date> {
  const response = await fetch(`${serverOrigin}/api/v1/health`);
  return new Date(String(response.headers.get('date')));
}

/** The clock keeps running from `time`. */
export async function setServerTime(time: Date): Promise<void> {
  await devApi.put('/clock', { now: time });
}

export async function runJob(name: string): Promise<void> {
  await devApi.post(`/jobs/${name}`);
}
