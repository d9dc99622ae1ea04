import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessagesButton } from '@/components/chat/messages-button';
import { createThemedStyles, Text } from '@/components/design-system';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';

const CARD_OVERLAP = 40;

type ProHeaderProps = {
  partnerName: string | undefined;
  /** Overlaps the bottom edge. */
  card: ReactNode;
};

/** The first child of a `ScrollScreen`, whose padding it covers. */
export function ProHeader({ partnerName, card }: ProHeaderProps) {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const styles = useStyles();
  const now = useNow();
  return (
    <View>
      <View style={[styles.panel, !!card && styles.overlapped]}>
        <View style={styles.toolbar}>
          <Text variant="caption" color="onPanel" style={styles.date}>
            {t('pro.heading', { date: formatDatePattern(now, 'EEEE d\u00a0MMMM') })}
          </Text>
          <MessagesButton />
        </View>
        <Text role="heading" variant="title" color="onPanel" numberOfLines={2}>
          {partnerName}
        </Text>
      </View>
      {card}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  toolbar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  date: { flex: 1 },
  overlapped: { marginBottom: -CARD_OVERLAP, paddingBottom: spacing.lg + CARD_OVERLAP },
}));
