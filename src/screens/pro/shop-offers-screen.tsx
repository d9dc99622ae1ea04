import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenFooter, SegmentedControl } from '@/components/design-system';
import { NewBasketButton } from '@/components/shop/new-basket-button';
import { ShopBasketList } from '@/components/shop/shop-basket-list';
import { spacing } from '@/constants/theme';
import type { ListScope } from '@/services/api/generated';

const scopes: ListScope[] = ['active', 'past'];

export function ShopOffersScreen() {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ListScope>('active');
  const options = scopes.map((value) => ({ value, label: t(`shop.offers.${value}.label`) }));

  return (
    <View style={styles.fill}>
      <View style={styles.scopes}>
        <SegmentedControl
          label={t('shop.offers.title')}
          options={options}
          value={scope}
          onChange={setScope}
        />
      </View>
      <View style={styles.fill}>
        <ShopBasketList key={scope} scope={scope} />
      </View>
      <ScreenFooter>
        <NewBasketButton />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scopes: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
