import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, showToast, Switch, Text } from '@/components/design-system';
import { useProductRowContent } from '@/components/farm/use-product-row-content';
import { spacing } from '@/constants/theme';
import { useSetProductAvailability } from '@/hooks/farm/use-catalog-mutations';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Product } from '@/services/api/generated';

export function OwnProductRow({ product }: { product: Product }) {
  const navigation = useNavigation();
  const content = useProductRowContent(product);
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <ListRow
          {...content}
          accessory={null}
          onPress={() => navigation.navigate('EditProduct', { productId: product.id })}
        />
      </View>
      {/* The key keeps a pending change out of a row that the list recycles. */}
      <AvailabilitySwitch key={product.id} product={product} />
    </Card>
  );
}

function AvailabilitySwitch({ product }: { product: Product }) {
  const { t } = useTranslation();
  const change = useSetProductAvailability(product.id);
  const isAvailable = change.isPending ? change.variables : product.isAvailable;

  return (
    <View style={styles.availability}>
      <Switch
        label={t('farmCatalog.products.availabilityOf', { name: product.name })}
        value={isAvailable}
        onChange={(value) => change.mutateAsync(value).catch(showFailure)}
      />
      <Text aria-hidden variant="badge" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {isAvailable ? t('farmCatalog.products.available') : t('farm.unavailable')}
      </Text>
    </View>
  );
}

function showFailure(error: Error): void {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  availability: { minWidth: 76, alignItems: 'center', gap: spacing.xs },
});
