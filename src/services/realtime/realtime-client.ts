import { calculateBackoffMs } from '@/lib/backoff';
import type { ServerEvents } from '@/services/api/generated';

import { SocketConnection, type ServerEvent, type SocketOptions } from './socket-connection';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The server's events, and the two that the client raises when a connection ends. */
type RealtimeEvents = Required<ServerEvents> & { closed: undefined; unauthorized: undefined };

type Subscription = { type: keyof RealtimeEvents; listener(data: unknown): void };

/**
 * Keeps one connection open between `start` and `stop`. Events that occur while it is down are
 * lost, so subscribers fetch the current state on each `ready`.
 */
class RealtimeClient {
  private readonly subscriptions = new Set<Subscription>();
  private options?: SocketOptions;
  private connection?: SocketConnection;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;

  start(options: SocketOptions): void {
    this.options = options;
    this.checkConnection();
  }

  stop(): void {
    this.options = undefined;
    this.connection?.close();
    clearTimeout(this.reconnectTimer);
  }

  /** Tests an open connection, or connects without waiting for the backoff. */
  checkConnection(): void {
    this.retryCount = 0;
    if (this.connection) this.getReadyConnection()?.sendPing();
    else this.openConnection();
  }

  getReadyConnection(): SocketConnection | undefined {
    return this.connection?.isReady ? this.connection : undefined;
  }

  /** Returns the function that ends the subscription. */
  subscribe<Type extends keyof RealtimeEvents>(
    type: Type,
    listener: (data: RealtimeEvents[Type]) => void,
  ): () => void {
    const subscription: Subscription = { type, listener };
    this.subscriptions.add(subscription);
    return () => void this.subscriptions.delete(subscription);
  }

  private openConnection(): void {
    clearTimeout(this.reconnectTimer);
    if (!this.options) return;
    this.connection = new SocketConnection(this.options, {
      onEvent: (event) => this.handleEvent(event),
      onClose: (closeCode) => this.handleClose(closeCode),
    });
  }

  private handleEvent({ type, data }: ServerEvent): void {
    // A server that fails right after `ready` must not reset the backoff.
    if (type !== 'ready') this.retryCount = 0;
    this.emitEvent(type, data);
  }

  private handleClose(closeCode?: number): void {
    this.connection = undefined;
    const delayMs = calculateBackoffMs(this.retryCount++);
    this.reconnectTimer = setTimeout(() => this.openConnection(), delayMs);
    this.emitEvent('closed');
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
      this.stop();
      this.emitEvent('unauthorized');
    }
  }

  private emitEvent(type: keyof RealtimeEvents, data?: unknown): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.type === type) subscription.listener(data);
    }
  }
}

export const realtimeClient = new RealtimeClient();
