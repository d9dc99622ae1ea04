import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Message, MessageInput } from '@/services/api/generated';

import { realtimeClient } from './realtime-client';
import { sendMessage } from './send-message';

const outputDirectory = mkdtempSync(join(tmpdir(), 'katouri-echo-'));
let echoServer: ChildProcess | undefined;
let url: string;

function connectClient(): Promise<unknown> {
  realtimeClient.stop();
  realtimeClient.start({ url, token: 'test-token' });
  return new Promise((resolve) => realtimeClient.subscribe('ready', resolve));
}

async function sendAndReceive(input: MessageInput): Promise<Message> {
  const echo = new Promise<Message>((resolve) => realtimeClient.subscribe('message.new', resolve));
  await sendMessage(input);
  return echo;
}

beforeAll(async () => {
  // Node 20 has no WebSocket client of its own.
  Object.assign(globalThis, { WebSocket: jest.requireActual('ws') });
  const executablePath = join(outputDirectory, 'echo');
  execFileSync('go', ['-C', 'server', 'build', '-o', executablePath, './dev/echo']);
  const child = spawn(executablePath, ['-port=0']);
  echoServer = child;
  url = String(await once(child.stdout, 'data')).trim();
});

beforeEach(connectClient);

afterAll(() => {
  realtimeClient.stop();
  echoServer?.kill();
  rmSync(outputDirectory, { recursive: true });
});

it('delivers a message over a real socket', async () => {
  const result = await sendMessage({ conversationId: randomUUID(), clientId: 'a', body: 'A' });

  expect(result).toEqual({ status: 'delivered' });
});

it('receives each message with its sequence number', async () => {
  const conversationId = randomUUID();
  await sendMessage({ conversationId, clientId: 'a', body: 'A' });

  const message = await sendAndReceive({ conversationId, clientId: 'b', body: 'Pastèque 🍉' });

  expect(message).toMatchObject({ sequence: 2, clientId: 'b', body: 'Pastèque 🍉' });
});

it('receives the stored message for a resend on a new connection', async () => {
  const input = { conversationId: randomUUID(), clientId: 'a', body: 'A' };
  const storedMessage = await sendAndReceive(input);
  await connectClient();

  expect(await sendAndReceive(input)).toEqual(storedMessage);
});
