import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ScalePressable, Text, Thumbnail } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useLocationLabel } from '@/hooks/use-location-label';
import type { Favourite } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { FavouriteButton } from './favourite-button';
import { FavouriteOffers } from './favourite-offers';

export const FavouriteCard = memo(function FavouriteCard({ favourite }: { favourite: Favourite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, location, photo, type } = favourite;
  const locationLabel = useLocationLabel(location);

  return (
    <Card>
      <View style={styles.row}>
        <ScalePressable
          onPress={() => navigation.navigate('Partner', { partnerId: id })}
          style={[styles.row, styles.fill]}
        >
          <Thumbnail uri={resolveServerUrl(photo.cardUrl)} size="large" />
          <View style={styles.fill}>
            <Text variant="heading" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="caption" color="secondaryText">
              {`${t(`favourites.types.${type}`)} · ${locationLabel}`}
            </Text>
          </View>
        </ScalePressable>
        <FavouriteButton partner={favourite} />
      </View>
      <Divider />
      <FavouriteOffers favourite={favourite} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
