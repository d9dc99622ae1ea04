import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { usePosition } from '@/hooks/use-position';
import { formatProximity } from '@/lib/distance';

import type { MapOffer } from './map-offer';

/** The cards of the selected pin, over the bottom of the map. */
export function OfferCarousel({ offers }: { offers: MapOffer[] }) {
  // The visible edge of the next card shows that the row scrolls.
  const nextCardEdge = offers.length > 1 ? spacing.lg : 0;
  const cardWidth = useWindowDimensions().width - 2 * spacing.lg - nextCardEdge;
  return (
    <FlatList
      horizontal
      data={offers}
      renderItem={({ item }) => <CarouselCard offer={item} width={cardWidth} />}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function CarouselCard({ offer, width }: { offer: MapOffer; width: number }) {
  const { language } = useFormatters();
  const locationLabel = formatProximity(offer.location, usePosition(), language);
  return (
    <Card style={[styles.card, { width }]}>
      {offer.renderRow(locationLabel, { isTruncated: true })}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { position: 'absolute', bottom: spacing.md, width: '100%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { justifyContent: 'center' },
});
