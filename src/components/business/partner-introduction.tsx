import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow, Notice, RowGroup, ScrollScreen, Text } from '@/components/design-system';
import { radius } from '@/constants/theme';
import { useApplicationDraftStore } from '@/stores/application-draft-store';

const benefits = [
  { name: 'surplus', icon: 'basket-outline' },
  { name: 'harvests', icon: 'leaf-outline' },
  { name: 'payouts', icon: 'wallet-outline' },
] as const;

export function PartnerIntroduction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useApplicationDraftStore((state) => state.draft !== undefined);

  const footer = (
    <Button
      label={t(hasDraft ? 'business.introduction.resume' : 'business.introduction.start')}
      onPress={() => navigation.navigate('PartnerApplication')}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <Image
        source={require('@/assets/welcome.jpg')}
        accessibilityLabel=""
        style={styles.picture}
      />
      <Text role="heading" variant="title">
        {t('business.introduction.title')}
      </Text>
      <RowGroup>
        {benefits.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`business.introduction.${name}.title`)}
            subtitle={t(`business.introduction.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
      <Notice message={t('business.introduction.requirements')} isAnnounced={false} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card },
});
