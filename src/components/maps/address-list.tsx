import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Notice, RefreshableList } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { formatAddress } from '@/lib/addresses';

import type { MapOffer } from './map-offer';

type AddressListProps = { offers: MapOffer[]; onRefresh: () => Promise<unknown> };

/** Replaces the map of Home when there is none. */
export function AddressList({ offers, onRefresh }: AddressListProps) {
  const { t } = useTranslation();
  return (
    <RefreshableList
      data={offers}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { location, renderRow } }) => (
        <Card>{renderRow(formatAddress(location))}</Card>
      )}
      ListHeaderComponent={<Notice icon="map-outline" message={t('maps.unavailable')} />}
      ListHeaderComponentStyle={styles.header}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
