import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { ConversationScreen } from '@/screens/chat/conversation-screen';
import { InboxScreen } from '@/screens/chat/inbox-screen';

export const chatRoutes = {
  Inbox: createNativeStackScreen({
    screen: InboxScreen,
    layout: requireAccount,
    linking: 'messages',
    options: () => ({ title: i18n.t('chat.title') }),
  }),
  Conversation: createNativeStackScreen({
    screen: ConversationScreen,
    getId: ({ params }) => params.conversationId,
    layout: requireAccount,
    linking: 'messages/:conversationId',
    options: () => ({ title: i18n.t('chat.conversationTitle') }),
  }),
};
