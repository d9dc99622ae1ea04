import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, radius, spacing, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles, useThemeColors } from './theme';

const MAX_DISPLAYED_COUNT = 99;

/** A status requires an icon, so that it never relies on color alone. */
export type StatusAppearance = { icon: IconName; tone: Tone };

type BadgeProps = Partial<StatusAppearance> & { label: string };

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="badge" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers: put the count in the label of the enclosing control. */
export function UnreadBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.unread}>
      <Text
        variant="badge"
        color="onUnread"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        align="center"
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minHeight: 26,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  unread: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.unread,
  },
}));
