import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import {
  Button,
  EmptyState,
  ListSkeleton,
  RefreshableList,
  ScreenFooter,
  Text,
} from '@/components/design-system';
import { ListingNotice } from '@/components/farm-catalog/listing-notice';
import { OwnProductRow } from '@/components/farm-catalog/own-product-row';
import { spacing } from '@/constants/theme';
import { useFarmCatalog } from '@/hooks/farm/use-farm-catalog';

export function ProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFarmCatalog();
  const emptyState = (
    <EmptyState
      title={t('farmCatalog.products.emptyTitle')}
      message={t('farmCatalog.products.emptyMessage')}
    />
  );

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {({ products }) => (
        <>
          <RefreshableList
            data={products}
            keyExtractor={(product) => product.id}
            renderItem={({ item }) => <OwnProductRow product={item} />}
            ListHeaderComponent={products.length > 0 ? ProductListHeader : null}
            ListEmptyComponent={emptyState}
            onRefresh={query.refetch}
          />
          <ScreenFooter>
            <Button
              icon="add"
              label={t('farmCatalog.products.add')}
              onPress={() => navigation.navigate('NewProduct')}
            />
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}

function ProductListHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <ListingNotice />
      <Text variant="small" color="secondaryText">
        {t('farmCatalog.products.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
