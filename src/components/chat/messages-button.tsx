import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  Icon,
  ScalePressable,
  Text,
  UnreadBadge,
} from '@/components/design-system';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useUnreadMessageCount } from '@/hooks/chat/use-conversations';

const HEIGHT = 44;

/** The Messages bubble: it opens the inbox and shows the unread count. */
export function MessagesButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  const title = t('chat.title');

  return (
    <ScalePressable
      aria-label={count > 0 ? `${title}, ${t('chat.unread', { count })}` : title}
      hitSlop={(MIN_TOUCH_TARGET - HEIGHT) / 2}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      <Icon name="chatbubble-ellipses-outline" size={22} />
      <Text variant="smallStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      <View style={styles.badge}>
        <UnreadBadge count={count} />
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
