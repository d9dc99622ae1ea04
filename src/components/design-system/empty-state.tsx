import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing, tones, type Tone } from '@/constants/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useThemeColors } from './theme';
import { useAnnouncement } from './use-announcement';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Replaces the picture of the empty basket. */
  icon?: IconName;
  tone?: Tone;
  /** The buttons for the next action. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, tone = 'primary', children }: EmptyStateProps) {
  const colors = useThemeColors();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors[tones[tone].fill] }]}>
          <Icon name={icon} size={44} color={tones[tone].text} />
        </View>
      ) : (
        <Image
          source={require('@/assets/basket-empty.jpg')}
          accessibilityLabel=""
          style={styles.picture}
        />
      )}
      <Text role="heading" variant="subtitle" align="center" style={styles.column}>
        {title}
      </Text>
      {!!message && (
        <Text variant="small" color="secondaryText" align="center" style={styles.column}>
          {message}
        </Text>
      )}
      <View style={[styles.column, styles.actions]}>{children}</View>
    </ScrollView>
  );
}

type ErrorStateProps = Partial<Pick<EmptyStateProps, 'title' | 'icon' | 'tone'>> & {
  message: string;
  onRetry: () => void;
};

export function ErrorState({
  title,
  icon = 'alert-circle-outline',
  tone = 'danger',
  message,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      title={title ?? t('designSystem.loadFailed')}
      message={message}
      icon={icon}
      tone={tone}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  picture: { width: 168, height: 168, borderRadius: radius.full },
  iconCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  column: { width: '100%', maxWidth: 288 },
  actions: { gap: spacing.md, marginTop: spacing.xs },
});
