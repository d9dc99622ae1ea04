import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/design-system';
import { getBasketAvailability } from '@/lib/basket-availability';
import type { Basket } from '@/services/api/generated';
import { getServerTime } from '@/services/api/server-clock';

/**
 * Replaces the screen with the shop's page if a link opened a basket that is no longer on sale.
 * A cached `basket` is checked again once `isFetched`. One that ends while it is on screen stays.
 */
export function useEndedBasketRedirect(basket: Basket | undefined, isFetched: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Only a route that was opened by a link has a path.
  const isLinkLoaded = useRoute().path !== undefined && basket !== undefined;

  const redirectIfEnded = useEffectEvent(() => {
    if (!basket) return;
    const availability = getBasketAvailability(basket, getServerTime());
    if (availability !== 'ended' && availability !== 'withdrawn') return;
    showToast(t(`basket.${availability}.message`), { icon: 'time-outline' });
    navigation.dispatch(StackActions.replace('Partner', { partnerId: basket.partner.id }));
  });

  useEffect(() => {
    if (isLinkLoaded) redirectIfEnded();
  }, [isLinkLoaded, isFetched]);
}
