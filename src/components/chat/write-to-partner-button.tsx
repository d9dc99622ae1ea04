import { useNavigation } from '@react-navigation/native';

import { Button, showToast } from '@/components/design-system';
import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useOpenConversation } from '@/hooks/chat/use-conversations';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';
import { useCurrentUser } from '@/stores/session-store';

type WriteToPartnerButtonProps = { partnerId: string; label: string };

/** Opens the conversation with a partner. Its owner sees no button. */
export function WriteToPartnerButton({ partnerId, label }: WriteToPartnerButtonProps) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const offlineReason = useOfflineReason();
  const isOwner = useCurrentUser()?.partner?.id === partnerId;
  const { mutate, isPending } = useOpenConversation();

  function openConversation() {
    mutate(partnerId, {
      onSuccess: ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
      onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    });
  }

  if (isOwner) return null;
  return (
    <Button
      variant="outline"
      icon="chatbubble-ellipses-outline"
      label={label}
      isLoading={isPending}
      disabledReason={offlineReason}
      onPress={() => requireAccount(openConversation)}
    />
  );
}
