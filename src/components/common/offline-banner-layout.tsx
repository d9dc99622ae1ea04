import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, Icon, Text, useAnnouncement } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { getDayOffset } from '@/lib/dates';
import { getCacheUpdateTime } from '@/services/storage/query-persistence';

export function OfflineBannerLayout({ children }: PropsWithChildren) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <OfflineBanner />}
      {/* Measured below the banner, the screens' top inset is zero while it shows. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

function useOfflineMessage(): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  const updateTime = getCacheUpdateTime();

  if (!updateTime) return t('shell.offline.label');
  return getDayOffset(updateTime, now) === 0
    ? t('shell.offline.updatedAt', { time: formatTime(updateTime) })
    : t('shell.offline.updatedOn', { date: formatDate(updateTime) });
}

function OfflineBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useOfflineMessage();
  useAnnouncement(message);

  return (
    <View accessible role="status" style={[styles.banner, { paddingTop: spacing.sm + insets.top }]}>
      <StatusBar style="dark" />
      <Icon name="cloud-offline-outline" size={18} color="onOffline" />
      <Text variant="smallStrong" color="onOffline" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.offline,
  },
  message: { flexShrink: 1 },
}));
