import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, IconButton, Text } from '@/components/design-system';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';

/** Draws the `title`, `headerTitle` (as a function) and `headerRight` options. */
export function renderStackHeader(props: NativeStackHeaderProps) {
  return <StackHeader {...props} />;
}

function StackHeader({ navigation, options }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title = '', headerTitle, headerRight } = options;

  return (
    <View style={[styles.header, { paddingTop: spacing.sm + insets.top }]}>
      <IconButton
        variant="plain"
        icon="arrow-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {typeof headerTitle === 'function' ? (
          headerTitle({ children: title })
        ) : (
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
      </View>
      {headerRight?.({ canGoBack: true })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
