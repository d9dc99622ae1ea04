import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';

const documentNames = ['terms', 'privacy'] as const;

/** Says that signing up accepts the legal texts, and opens them. */
export function TermsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="caption" color="secondaryText">
        {t('auth.signUp.terms')}
      </Text>
      <View style={styles.links}>
        {documentNames.map((documentName) => (
          <Button
            key={documentName}
            variant="text"
            label={t(`account.legal.${documentName}`)}
            onPress={() => navigation.navigate('LegalDocument', { documentName })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginHorizontal: -spacing.xs,
  },
});
