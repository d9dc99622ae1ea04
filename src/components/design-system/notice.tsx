import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useThemeColors } from './theme';
import { useAnnouncement } from './use-announcement';

const defaultIcons = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
} as const;

type NoticeProps = {
  message: string;
  title?: string;
  /** Bold text that ends the message. */
  emphasis?: string;
  tone?: keyof typeof defaultIcons;
  icon?: IconName;
  /** Pass `false` for text that changes continuously, such as a countdown. */
  isAnnounced?: boolean;
  /** An action shown below the message. */
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  emphasis,
  tone = 'neutral',
  icon = defaultIcons[tone],
  isAnnounced = tone !== 'neutral' && tone !== 'primary',
  children,
}: NoticeProps) {
  const colors = useThemeColors();
  const { text, fill } = tones[tone];
  useAnnouncement(isAnnounced ? [title, message, emphasis].filter(Boolean).join(' ') : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} />
      <View style={styles.content}>
        <View accessible role={isAnnounced ? 'alert' : undefined}>
          {!!title && (
            <Text variant="smallStrong" color={text}>
              {title}
            </Text>
          )}
          <Text variant="small" color={text}>
            {message}
            {!!emphasis && <Text variant="smallStrong" color={text}>{` ${emphasis}`}</Text>}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  content: { flex: 1, gap: spacing.sm },
});
