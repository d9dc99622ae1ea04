import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startOutboxSender } from '@/hooks/outbox/outbox-sender';
import { getApiBaseUrl } from '@/services/api/server-url';
import { realtimeClient } from '@/services/realtime/realtime-client';
import { useSessionStore } from '@/stores/session-store';

import { subscribeToEvents } from './event-handlers';

function checkConnectionIfActive(isActive: boolean): void {
  if (isActive) realtimeClient.checkConnection();
}

function startRealtime(token: string): () => void {
  const stopFunctions = [
    ...subscribeToEvents(),
    focusManager.subscribe(checkConnectionIfActive),
    onlineManager.subscribe(checkConnectionIfActive),
    startOutboxSender(),
  ];
  realtimeClient.start({ url: `${getApiBaseUrl().replace(/^http/, 'ws')}/socket`, token });
  return () => {
    stopFunctions.forEach((stop) => stop());
    realtimeClient.stop();
  };
}

/** Runs the socket and the outbox while a user is signed in. */
export function useRealtime(): void {
  const token = useSessionStore((session) => session.token);
  useEffect(() => (token ? startRealtime(token) : undefined), [token]);
}
