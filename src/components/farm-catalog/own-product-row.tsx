import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, ListRow, showToast, Switch, Text } from '@/components/design-system';
import { useProductRowContent } from '@/components/farm/use-product-row-content';
import { spacing } from '@/constants/theme';
import { useSetProductAvailability } from '@/hooks/farm/use-catalog-mutations';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Product } from '@/services/api/generated';

/** The switch wraps below the product when it would leave it narrower than this, at 100 % text. */
const MIN_CONTENT_WIDTH = 150;

export function OwnProductRow({ product }: { product: Product }) {
  const navigation = useNavigation();
  const content = useProductRowContent(product);
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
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
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  content: { flexGrow: 1, flexShrink: 1 },
  availability: { minWidth: 76, alignItems: 'center', gap: spacing.xs },
});
