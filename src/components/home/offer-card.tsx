import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ChipGroup,
  Icon,
  Photo,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/design-system';
import {
  FavouriteButton,
  type FavouriteButtonProps,
} from '@/components/favourites/favourite-button';
import { InlineRating } from '@/components/reviews/rating';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import type { Photo as ApiPhoto, Rating } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

type OfferCardProps = {
  partner: FavouriteButtonProps['partner'] & { rating?: Rating };
  photo: ApiPhoto;
  isDimmed?: boolean;
  /** Shown over the photo. */
  badges: ReactNode;
  title: string;
  subtitle: string;
  schedule: string;
  price: ReactNode;
  onPress: () => void;
};

/** The layout of a card in either area of Home. */
export function OfferCard(props: OfferCardProps) {
  return (
    <View>
      <OfferButton {...props} />
      {/* A sibling, because a screen reader cannot reach a button inside another. */}
      <FavouriteButton partner={props.partner} style={styles.heart} />
    </View>
  );
}

function OfferButton(props: OfferCardProps) {
  const { partner, photo, isDimmed, badges, title, subtitle, schedule, price, onPress } = props;
  return (
    <Card isPadded={false} onPress={onPress}>
      <Photo
        uri={resolveServerUrl(photo.cardUrl)}
        style={[styles.photo, isDimmed && styles.dimmed]}
      />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {partner.rating && <InlineRating rating={partner.rating} />}
        </View>
        <Text variant="small" color="secondaryText">
          {subtitle}
        </Text>
        <View style={styles.footer}>
          <View style={styles.schedule}>
            <Icon name="time-outline" size={15} color="secondaryText" />
            <Text variant="caption" color="secondaryText" style={styles.scheduleText}>
              {schedule}
            </Text>
          </View>
          {price}
        </View>
      </View>
      {/* Last, so that a screen reader starts with the title. */}
      <ChipGroup style={styles.badges}>{badges}</ChipGroup>
    </Card>
  );
}

export function OfferListSkeleton() {
  return (
    <SkeletonGroup style={styles.skeletonList}>
      {[0, 1].map((index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height="auto" style={styles.photo} />
          <View style={[styles.body, styles.skeletonBody]}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="45%" />
            <Skeleton />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: 0 },
  dimmed: { opacity: 0.45 },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.sm + MIN_TOUCH_TARGET,
  },
  heart: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  body: { padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  schedule: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  scheduleText: { flexShrink: 1 },
  skeletonList: { flex: 1, overflow: 'hidden', padding: spacing.lg, paddingTop: spacing.sm },
  skeletonBody: { gap: spacing.md },
});
