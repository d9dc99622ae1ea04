import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRow } from '@/components/design-system';
import { DisputeStatusBadge } from '@/components/disputes/dispute-status-badge';
import { useReceivedDisputes } from '@/hooks/disputes/use-disputes';

/** The rows of the Pro menu that lead to a partner's reviews and disputes. */
export function useFeedbackMenu(): ComponentProps<typeof ListRow>[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReply = useReceivedDisputes().data?.some((dispute) => dispute.canReply);
  return [
    {
      icon: 'star-outline',
      title: t('reviews.received.title'),
      subtitle: t('reviews.received.menu'),
      onPress: () => navigation.navigate('ReceivedReviews'),
    },
    {
      icon: 'alert-circle-outline',
      title: t('disputes.received.title'),
      subtitle: t('disputes.received.menu'),
      trailing: canReply && <DisputeStatusBadge status="open" canReply />,
      onPress: () => navigation.navigate('ReceivedDisputes'),
    },
  ];
}
