import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { setOnline } from '@/dev/test-utilities/app-state';
import { getLastSocket } from '@/dev/test-utilities/fake-web-socket';
import { createConversation, createMessage } from '@/dev/test-utilities/fixtures/chat';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { useRealtime } from '@/hooks/realtime/use-realtime';
import * as dates from '@/lib/dates';
import type { Message } from '@/services/api/generated';

import { ConversationScreen } from './conversation-screen';

// The library's own mock is a plain View, which no query can tell from the others.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
}));

// FlatList updates from a timer. Fake timers advance only inside `act`.
jest.useFakeTimers();

const MESSAGES_ROUTE = 'GET /conversations/conversation-1/messages';
const READ_ROUTE = 'POST /conversations/conversation-1/read';

const getInput = () => screen.getByLabelText('Your message');
const getButton = (name: string) => screen.getByRole('button', { name });
const listSentMessages = () => getLastSocket().listSent('message.send');

function ConnectedScreen(props: ComponentProps<typeof ConversationScreen>) {
  useRealtime();
  return <ConversationScreen {...props} />;
}

function renderConnectedScreen() {
  const params = { conversationId: 'conversation-1' };
  return renderScreen(ConnectedScreen, { user: createUser(), params });
}

async function openConversation(messages: Message[] = [createMessage(1)]) {
  mockApi('GET /conversations/conversation-1', createConversation());
  mockApi(MESSAGES_ROUTE, { items: messages });
  await renderConnectedScreen();
  await screen.findByText(messages.length > 0 ? 'Today' : 'Say hello');
}

async function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  await act(async () => fireEvent.press(getButton('Send')));
}

async function sendRejectedText(text: string) {
  await getLastSocket().acceptConnection();
  await sendText(text);
  await getLastSocket().emitEvent('message.rejected', {
    clientId: listSentMessages()[0]!.clientId,
    error: { code: 'rate_limited', message: '' },
  });
}

afterEach(() => focusManager.setFocused(undefined));

describe('history', () => {
  it('names the correspondent in the header', async () => {
    await openConversation();

    expect(screen.getByRole('heading', { name: 'Les Jardins de Cacao' })).toBeOnTheScreen();
  });

  it('shows the time of a message in Cayenne', async () => {
    await openConversation();

    expect(screen.getByText('09:14')).toBeOnTheScreen();
  });

  it('shows a message that arrives on the socket', async () => {
    await openConversation([]);

    await getLastSocket().emitEvent('message.new', createMessage(1));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it.each([
    ['a reconnection', () => getLastSocket().acceptConnection()],
    ['a sequence gap', () => getLastSocket().emitEvent('message.new', createMessage(3))],
  ])('fetches the missed messages after %s', async (_name, emitEvent) => {
    await openConversation();
    const handler = mockApi(MESSAGES_ROUTE, { items: [createMessage(2), createMessage(3)] });

    await emitEvent();

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
    expect(handler.mock.calls[0]?.[0].query.afterSequence).toBe('1');
  });

  it('offers a retry when the missed messages fail to load', async () => {
    await openConversation();
    mockNetworkError(MESSAGES_ROUTE, 'ETIMEDOUT');
    await getLastSocket().acceptConnection();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockApi(MESSAGES_ROUTE, { items: [createMessage(2)] });

    fireEvent.press(retryButton);

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  it('loads earlier messages', async () => {
    await openConversation([createMessage(2)]);
    const handler = mockApi(MESSAGES_ROUTE, { items: [createMessage(1)] });

    fireEvent.press(getButton('Earlier messages'));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    expect(handler.mock.lastCall?.[0].query.beforeSequence).toBe('2');
  });

  it('shows the cached messages offline', async () => {
    await openConversation();
    await screen.unmountAsync();
    setOnline(false);

    await renderConnectedScreen();

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  it('offers no composer for a conversation that does not exist', async () => {
    await renderConnectedScreen();

    expect(await screen.findByText(/does not exist/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen();
  });
});

describe('read receipts', () => {
  it('marks the last received message as read', async () => {
    const handler = mockApi(READ_ROUTE);

    await openConversation([createMessage(1), createMessage(2, { senderId: 'user-1' })]);

    await waitFor(() => expect(handler.mock.lastCall?.[0].body).toEqual({ sequence: 1 }));
  });

  it('marks nothing as read in the background', async () => {
    const handler = mockApi(READ_ROUTE);
    focusManager.setFocused(false);

    await openConversation();

    expect(handler).not.toHaveBeenCalled();
  });

  it('labels a message that the correspondent has read', async () => {
    await openConversation([createMessage(1, { senderId: 'user-1' })]);

    await getLastSocket().emitEvent('read', {
      conversationId: 'conversation-1',
      readerId: 'farmer-1',
      sequence: 1,
    });

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('labels a message written without a connection', async () => {
    await openConversation();

    await sendText('Bonjour');

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it('shows an acknowledged message once, as sent', async () => {
    await openConversation();
    await getLastSocket().acceptConnection();
    await sendText('Bonjour');

    const message = createMessage(2, { ...listSentMessages()[0], senderId: 'user-1' });
    await getLastSocket().emitEvent('message.new', message);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText('Bonjour')).toHaveLength(1);
  });

  it('keeps a rejected message on screen with its reason', async () => {
    await openConversation();

    await sendRejectedText('Bonjour');

    expect(screen.getByText('Bonjour')).toBeOnTheScreen();
    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
  });

  it('sends a rejected message again', async () => {
    await openConversation();
    await sendRejectedText('Bonjour');

    fireEvent.press(getButton('Try again'));

    expect(listSentMessages()).toHaveLength(2);
  });

  it('removes a rejected message', async () => {
    await openConversation();
    await sendRejectedText('Bonjour');

    fireEvent.press(getButton('Remove'));

    expect(screen.queryByText('Bonjour')).not.toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('sits in the view that shrinks above the keyboard @acceptance-11', async () => {
    await openConversation();

    const keyboardView = screen.UNSAFE_getByType(KeyboardAvoidingView);

    expect(keyboardView.props).toMatchObject({ behavior: 'padding', automaticOffset: true });
    expect(within(keyboardView).getByLabelText('Your message')).toBeOnTheScreen();
  });

  it('disables Send for a blank text', async () => {
    await openConversation();

    fireEvent.changeText(getInput(), ' \n');

    expect(getButton('Send')).toBeDisabled();
  });

  it('allows 1,000 code points', async () => {
    await openConversation();

    fireEvent.changeText(getInput(), '🥭'.repeat(1000));

    expect(screen.getByText('0 characters left')).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });

  it('disables Send past the limit and says why', async () => {
    await openConversation();

    fireEvent.changeText(getInput(), 'a'.repeat(1001));

    expect(screen.getByText('1 character too many')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('keeps unsent text after leaving the screen', async () => {
    await openConversation();
    fireEvent.changeText(getInput(), 'Bonj');
    await screen.unmountAsync();

    await openConversation();

    expect(getInput()).toHaveDisplayValue('Bonj');
  });
});

describe('rendering', () => {
  // Each render of a bubble formats its time once.
  const spyOnBubbleRenders = () => jest.spyOn(dates, 'formatTime').mockClear();

  it('keeps rows attached outside the viewport, so that their sheets stay open', async () => {
    await openConversation();

    expect(screen.UNSAFE_getByType(FlatList).props.removeClippedSubviews).toBe(false);
  });

  it('renders no bubble while typing', async () => {
    await openConversation();
    const onBubbleRender = spyOnBubbleRenders();

    fireEvent.changeText(getInput(), 'Bonjour');

    expect(onBubbleRender).not.toHaveBeenCalled();
  });

  it('renders no bubble twice while scrolling 2,000 messages', async () => {
    const messages = Array.from({ length: 2000 }, (_, index) =>
      createMessage(index + 1, { sentAt: new Date(Date.UTC(2027, 0, 12, 12, 0, index)).toJSON() }),
    );
    mockApi('GET /conversations/conversation-1', createConversation());
    mockApi(MESSAGES_ROUTE, { items: messages });
    const onBubbleRender = spyOnBubbleRenders();
    await renderConnectedScreen();

    fireEvent.scroll(await screen.findByText('Message 2000'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 600 },
        contentSize: { width: 390, height: 120_000 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    fireEvent(screen.getByText('Message 2000'), 'contentSizeChange', 390, 120_000);
    await screen.findByText('Message 1970');

    const renderedTimes = onBubbleRender.mock.calls.flat();
    expect(renderedTimes).toEqual([...new Set(renderedTimes)]);
  });

  it('renders only the new bubble when a message arrives', async () => {
    await openConversation([createMessage(1), createMessage(2)]);
    const onBubbleRender = spyOnBubbleRenders();

    await getLastSocket().emitEvent('message.new', createMessage(3));
    await screen.findByText('Message 3');

    expect(onBubbleRender).toHaveBeenCalledTimes(1);
  });
});
