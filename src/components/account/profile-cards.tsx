import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createThemedStyles, IconButton, Notice, Text } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
import { radius, spacing } from '@/constants/theme';
import type { User } from '@/services/api/generated';
import { useIsSessionExpired } from '@/stores/session-store';

import { SignInButtons } from './sign-in-prompt';

const AVATAR_SIZE = 60;

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isSessionExpired = useIsSessionExpired();
  const [initial] = user.displayName.toUpperCase();

  return (
    <Card isPadded={false}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="subtitle" color="panel" allowFontScaling={false}>
            {initial}
          </Text>
        </View>
        <View style={styles.lines}>
          <Text variant="heading" color="onPanel">
            {user.displayName}
          </Text>
          <Text variant="caption" color="onPanel" numberOfLines={1} ellipsizeMode="middle">
            {user.email ?? user.phoneNumber}
          </Text>
          <Text variant="caption" color="onPanel">
            {getMunicipality(user.municipalityCode).name}
          </Text>
        </View>
        <IconButton
          variant="plain"
          color="onPanel"
          icon="create-outline"
          label={t('account.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      {isSessionExpired && (
        <View style={styles.content}>
          <Notice tone="warning" message={t('errors.codes.unauthorized')} />
          <SignInButtons />
        </View>
      )}
    </Card>
  );
}

export function SignedOutCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <Image
        source={require('@/assets/welcome.jpg')}
        accessibilityLabel=""
        style={styles.picture}
      />
      <View style={styles.content}>
        <View>
          <Text variant="heading">{t('account.signedOut')}</Text>
          <Text variant="small" color="secondaryText">
            {t('auth.prompt.message')}
          </Text>
        </View>
        <SignInButtons />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.md, padding: spacing.lg },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.panel,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.onPanel,
  },
  lines: { flex: 1 },
  picture: { aspectRatio: 16 / 9 },
}));
