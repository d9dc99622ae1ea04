import { createMessage } from '@/dev/test-utilities/fixtures/chat';

import { buildMessageRows } from './message-rows';

it('separates days at midnight in Cayenne', () => {
  const messages = [
    createMessage(1, { sentAt: '2027-01-11T23:00:00Z' }),
    createMessage(2, { sentAt: '2027-01-12T02:59:00Z' }),
    createMessage(3, { sentAt: '2027-01-12T03:00:00Z' }),
  ];

  const rows = buildMessageRows(messages, [], 'user-1');

  expect(rows.map(({ type }) => type)).toEqual(['text', 'day', 'text', 'text', 'day']);
});

it('keeps only the latest card of each order', () => {
  const messages = ['order-1', 'order-2', 'order-1'].map((orderId, index) =>
    createMessage(index + 1, { kind: 'orderCard', orderId }),
  );

  const rows = buildMessageRows(messages, [], 'user-1');

  expect(rows.map(({ key }) => key)).toEqual(['order-1', 'order-2', '2027-01-12']);
});

it('omits an outbox entry that the history already holds', () => {
  const message = createMessage(1, { senderId: 'user-1', clientId: 'entry-1' });
  const entry = {
    id: 'entry-1',
    kind: 'message',
    conversationId: 'conversation-1',
    body: 'A',
  } as const;

  const rows = buildMessageRows([message], [entry], 'user-1');

  expect(rows.map(({ type }) => type)).toEqual(['text', 'day']);
});
