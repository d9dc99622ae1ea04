import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Icon, Text, type IconName } from '@/components/design-system';
import { radius, spacing, type ColorName } from '@/constants/theme';
import { formatTime } from '@/lib/dates';

const statusIcons = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  rejected: 'alert-circle',
} satisfies Record<string, IconName>;

const textColors = {
  received: { body: 'text', details: 'secondaryText' },
  own: { body: 'onPrimary', details: 'onPrimary' },
  rejected: { body: 'text', details: 'danger' },
} satisfies Record<string, { body: ColorName; details: ColorName }>;

type MessageStatus = keyof typeof statusIcons;

type MessageBubbleProps = {
  body: string;
  sentAt?: string;
  /** Only the user's own messages have one. */
  status?: MessageStatus;
};

function getVariant(status: MessageStatus | undefined): keyof typeof textColors {
  if (!status) return 'received';
  return status === 'rejected' ? 'rejected' : 'own';
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { body, sentAt, status } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const variant = getVariant(status);
  const colors = textColors[variant];

  return (
    <View accessible style={[styles.bubble, status ? styles.right : styles.left, styles[variant]]}>
      <Text selectable color={colors.body}>
        {body}
      </Text>
      <View style={[styles.details, status && styles.ownDetails]}>
        {!!sentAt && (
          <Text variant="caption" color={colors.details}>
            {formatTime(sentAt)}
          </Text>
        )}
        {status && (
          <>
            <Icon name={statusIcons[status]} size={15} color={colors.details} />
            <Text variant="caption" color={colors.details}>
              {t(`chat.statuses.${status}`)}
            </Text>
          </>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  left: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  right: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: { borderColor: colors.cardBorder, backgroundColor: colors.surface },
  own: { borderColor: colors.primary, backgroundColor: colors.primary },
  rejected: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  ownDetails: { justifyContent: 'flex-end' },
}));
