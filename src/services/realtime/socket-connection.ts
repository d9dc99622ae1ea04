import type { ClientEvents, ServerEvents } from '@/services/api/generated';

const IDLE_TIMEOUT_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;

export type ServerEvent = { type: keyof ServerEvents; data: unknown };

export type SocketOptions = { url: string; token: string };

type SocketHandlers = {
  onEvent(event: ServerEvent): void;
  /** Called once. `closeCode` is absent if this side closed the connection. */
  onClose(closeCode?: number): void;
};

/**
 * One WebSocket, from its authentication to its end. On a weak signal a socket can stop carrying
 * data without closing, so this one closes itself when a ping gets no response.
 */
export class SocketConnection {
  isReady = false;
  private readonly socket: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    { url, token }: SocketOptions,
    private readonly handlers: SocketHandlers,
  ) {
    this.socket = new WebSocket(url);
    this.socket.onopen = () => this.sendEvent('authenticate', { token });
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    this.socket.onclose = ({ code }) => this.close(code);
    // A close event follows every error.
    this.socket.onerror = () => {};
    this.setTimer(() => this.close(), RESPONSE_TIMEOUT_MS);
  }

  sendEvent<Type extends keyof ClientEvents>(type: Type, data: Required<ClientEvents>[Type]): void {
    this.socket.send(JSON.stringify({ type, data }));
  }

  sendPing(): void {
    this.setTimer(() => this.close(), RESPONSE_TIMEOUT_MS);
    this.sendEvent('ping', {});
  }

  /** Does not wait for the closing handshake, which a dead connection never completes. */
  close(closeCode?: number): void {
    clearTimeout(this.timer);
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.handlers.onClose(closeCode);
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') this.isReady = true;
    this.setTimer(() => this.sendPing(), IDLE_TIMEOUT_MS);
    this.handlers.onEvent(event);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
