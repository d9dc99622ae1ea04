import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/common/light-status-bar';
import { createThemedStyles, IconButton, Text } from '@/components/design-system';
import { radius, spacing } from '@/constants/theme';

/** Keeps the submit button, below the focused field, above the keyboard. */
const KEYBOARD_OFFSET = 140;

export function WelcomeLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <LightStatusBar />
      <Image
        source={require('@/assets/welcome.jpg')}
        accessibilityLabel=""
        style={styles.picture}
      />
      {navigation.canGoBack() && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={[styles.backButton, { top: spacing.sm + insets.top }]}
        />
      )}
      <View style={[styles.panel, { paddingBottom: spacing.sm + insets.bottom }]}>
        <View>
          <Text role="heading" variant="title">
            {t('auth.welcome')}
          </Text>
          <Text variant="small" color="secondaryText">
            {t('auth.tagline')}
          </Text>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, backgroundColor: colors.surface },
  picture: { flexGrow: 1, minHeight: 180 },
  backButton: { position: 'absolute', left: spacing.lg },
  panel: {
    gap: spacing.md,
    marginTop: -spacing.xl,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
