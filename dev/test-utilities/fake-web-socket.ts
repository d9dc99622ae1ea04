import { act } from '@testing-library/react-native';

import type { ClientEvents, ServerEvents } from '@/services/api/generated';

/** The sockets that the app has opened during the test, oldest first. */
export const fakeSockets: FakeWebSocket[] = [];

/** Replaces the global `WebSocket` in a test file that imports this module. The test is the server. */
class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  isClosed = false;
  readonly sentEvents: { type: keyof ClientEvents; data: unknown }[] = [];

  constructor(readonly url: string) {
    fakeSockets.push(this);
  }

  send(frame: string): void {
    this.sentEvents.push(JSON.parse(frame));
  }

  close(): void {
    this.isClosed = true;
  }

  listSent<Type extends keyof ClientEvents>(type: Type) {
    return this.sentEvents
      .filter((event) => event.type === type)
      .map(({ data }) => data as Required<ClientEvents>[Type]);
  }

  async acceptConnection(): Promise<void> {
    this.onopen?.();
    await this.emitEvent('ready', {});
  }

  async emitEvent<Type extends keyof ServerEvents>(type: Type, data: ServerEvents[Type]) {
    await act(async () => this.onmessage?.({ data: JSON.stringify({ type, data }) }));
  }

  /** The default code is that of a lost connection. */
  async emitClose(code = 1006): Promise<void> {
    await act(async () => this.onclose?.({ code }));
  }
}

export function getLastSocket(): FakeWebSocket {
  const socket = fakeSockets.at(-1);
  if (!socket) throw new Error('the app has opened no socket');
  return socket;
}

beforeEach(() => {
  fakeSockets.length = 0;
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
