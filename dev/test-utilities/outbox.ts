import { startOutboxSender } from '@/hooks/outbox/outbox-sender';

/** Delivers the outbox during each test of the file, as the app's root does. */
export function runOutboxSenderInTests(): void {
  let stopSender: () => void;
  beforeEach(() => {
    stopSender = startOutboxSender();
  });
  afterEach(() => stopSender());
}
