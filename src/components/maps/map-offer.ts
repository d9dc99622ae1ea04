import type { ReactElement } from 'react';

import type { OfferSortKeys } from '@/lib/offer-sorting';

/** A basket or a farm, as the map of Home needs it. */
export type MapOffer = OfferSortKeys & {
  id: string;
  title: string;
  renderRow: (locationLabel: string, options?: { isTruncated: boolean }) => ReactElement;
};
