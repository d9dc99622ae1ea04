import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteToPartnerButton } from '@/components/chat/write-to-partner-button';
import { QueryView } from '@/components/common/query-view';
import { Button, Card, ListRow, ListSkeleton, ScrollScreen } from '@/components/design-system';
import { DisputeOutcome } from '@/components/disputes/dispute-outcome';
import { disputeReasonIcons } from '@/components/disputes/dispute-reason-field';
import { DisputeStatusBadge } from '@/components/disputes/dispute-status-badge';
import { DisputeStep } from '@/components/disputes/dispute-step';
import { PhotoAttachment } from '@/components/photos/photo-attachment';
import { ReplySheet } from '@/components/pro/reply-sheet';
import { useDispute, useReplyToDispute } from '@/hooks/disputes/use-disputes';
import { useFormatters } from '@/hooks/use-formatters';
import type { Dispute } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';
import { useCurrentUser } from '@/stores/session-store';

/** A dispute, for its customer or its partner. */
export function DisputeScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const { t } = useTranslation();
  const query = useDispute(route.params.orderId);
  const [isReplying, setIsReplying] = useState(false);
  const replyButton = <Button label={t('pro.reply.open')} onPress={() => setIsReplying(true)} />;

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(dispute) => (
        <ScrollScreen footer={dispute.canReply && replyButton} onRefresh={query.refetch}>
          <DisputeDetails dispute={dispute} />
          {isReplying && (
            <DisputeReplySheet dispute={dispute} onClose={() => setIsReplying(false)} />
          )}
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function DisputeDetails({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  const { customerName, partnerId, partnerName, photo, reason, reply } = dispute;
  const isPartner = useCurrentUser()?.partner?.id === partnerId;

  return (
    <>
      <Card>
        <ListRow
          photoUri={resolveServerUrl(dispute.orderPhoto.cardUrl)}
          title={dispute.orderTitle}
          subtitle={isPartner ? customerName : partnerName}
          detail={formatPrice(dispute.orderTotalCents)}
          trailing={<DisputeStatusBadge status={dispute.status} canReply={dispute.canReply} />}
        />
      </Card>
      <DisputeStep
        icon={disputeReasonIcons[reason]}
        title={t(`disputes.reasons.${reason}`)}
        subtitle={`${customerName} · ${formatDateTime(dispute.createdAt)}`}
        text={dispute.description}
      >
        {photo && (
          <PhotoAttachment
            photo={photo}
            label={t('photos.sentBy', { name: customerName })}
            isPrivate
          />
        )}
      </DisputeStep>
      {reply && (
        <DisputeStep
          icon="storefront-outline"
          title={t('reviews.replyBy', { name: partnerName })}
          subtitle={formatDateTime(reply.createdAt)}
          text={reply.body}
        />
      )}
      <DisputeOutcome dispute={dispute} party={isPartner ? 'partner' : 'customer'} />
      <WriteToPartnerButton partnerId={partnerId} label={t('disputes.writeToSeller')} />
    </>
  );
}

function DisputeReplySheet({ dispute, onClose }: { dispute: Dispute; onClose: () => void }) {
  const { t } = useTranslation();
  const mutation = useReplyToDispute(dispute.id);
  return (
    <ReplySheet
      customerName={dispute.customerName}
      message={t('disputes.replyMessage')}
      mutation={mutation}
      onClose={onClose}
    />
  );
}
