import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, ListRow } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getDayOffset } from '@/lib/dates';
import type { ShopBasket } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { useBasketPublication } from './use-basket-publication';

/** Suggests publishing the shop's latest basket again, in two taps. */
export function RepublishCard({ basket }: { basket: ShopBasket }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wasYesterday = getDayOffset(basket.slotStart, useNow()) === -1;

  return (
    <Card fill="primaryTint">
      <ListRow
        photoUri={resolveServerUrl(basket.photo.cardUrl)}
        photoSize="small"
        title={t(wasYesterday ? 'shop.republish.likeYesterday' : 'shop.republish.likeLastTime')}
        subtitle={`${t('shop.basketCount', { count: basket.quantity })}, ${formatTimeRange(basket.republishSlot)}`}
        trailing={
          <Button
            variant="outline"
            size="small"
            label={t('shop.actions.republish')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && <RepublishSheet basket={basket} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function RepublishSheet({ basket, onClose }: { basket: ShopBasket; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const publication = useBasketPublication(basket, onClose);

  function openForm() {
    onClose();
    navigation.navigate('CopyBasket', { basketId: basket.id });
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('shop.republish.question')}
      message={t('shop.republish.message', { price: formatPrice(basket.priceCents) })}
      confirmLabel={t('basketForm.publish')}
      isLoading={publication.isPending}
      disabledReason={offlineReason}
      error={publication.errorMessage}
      onConfirm={publication.publishBasket}
      onClose={onClose}
    >
      <Card>
        <ListRow
          photoUri={resolveServerUrl(basket.photo.cardUrl)}
          title={basket.title}
          subtitle={publication.summary}
        />
      </Card>
      <Button
        variant="text"
        icon="create-outline"
        label={t('shop.republish.editFirst')}
        onPress={openForm}
      />
    </ConfirmSheet>
  );
}
