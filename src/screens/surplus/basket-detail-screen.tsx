import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { QueryView, useHasLoadFailed } from '@/components/common/query-view';
import { Card, DetailScreen } from '@/components/design-system';
import { FavouriteButton } from '@/components/favourites/favourite-button';
import { ReportButton } from '@/components/moderation/report-button';
import { QuoteBreakdown } from '@/components/orders/quote-breakdown';
import { ShareBasketButton } from '@/components/sharing/share-buttons';
import { useEndedBasketRedirect } from '@/components/sharing/use-ended-basket-redirect';
import { BasketOverview, BasketOverviewSkeleton } from '@/components/surplus/basket-overview';
import { HoldReminder } from '@/components/surplus/hold-reminder';
import { ReservationFooter } from '@/components/surplus/reservation-footer';
import { useBasket } from '@/hooks/surplus/use-basket';
import { useBasketHold } from '@/hooks/surplus/use-reservation';
import { formatItemLabel } from '@/lib/orders';
import { resolveServerUrl } from '@/services/api/server-url';

export function BasketDetailScreen({ route }: StaticScreenProps<{ basketId: string }>) {
  const { basketId } = route.params;
  const navigation = useNavigation();
  const hold = useBasketHold(basketId);
  const [chosenQuantity, setChosenQuantity] = useState<number>();
  const quantity = chosenQuantity ?? hold?.surplus?.quantity ?? 1;
  const query = useBasket(basketId, quantity);
  const { data: basket, quote } = query;
  useEndedBasketRedirect(basket, query.isFetchedAfterMount);
  const hasLoadFailed = useHasLoadFailed(query);

  return (
    <DetailScreen
      photoUri={basket && resolveServerUrl(basket.photo.url)}
      previewUri={basket && resolveServerUrl(basket.photo.cardUrl)}
      hasLoadFailed={hasLoadFailed}
      onBack={navigation.goBack}
      actions={
        basket && (
          <>
            <ShareBasketButton basket={basket} />
            <FavouriteButton partner={basket.partner} />
          </>
        )
      }
      onRefresh={query.refetch}
      footer={
        basket && (
          <ReservationFooter
            basket={basket}
            quote={quote}
            quantity={quantity}
            onQuantityChange={setChosenQuantity}
          />
        )
      }
    >
      {hold && <HoldReminder order={hold} />}
      <QueryView query={query} skeleton={<BasketOverviewSkeleton />}>
        {(loadedBasket) => (
          <>
            <BasketOverview basket={loadedBasket} />
            <Card fill="mutedSurface">
              <QuoteBreakdown
                quote={quote}
                subtotalLabel={formatItemLabel(quantity, loadedBasket.title)}
              />
            </Card>
            <ReportButton
              target={{ type: 'basket', id: basketId }}
              partnerId={loadedBasket.partner.id}
            />
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
