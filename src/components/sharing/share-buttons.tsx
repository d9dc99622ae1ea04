import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { Basket, PartnerProfile } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { shareIcon, shareText } from './share-text';

export function ShareBasketButton({ basket }: { basket: Basket }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const message = t('sharing.basket', {
    title: basket.title,
    price: formatPrice(basket.priceCents),
    originalValue: formatPrice(basket.originalValueCents),
    shopName: basket.partner.name,
  });
  return <ShareButton message={message} path={`/baskets/${basket.id}`} />;
}

export function SharePartnerButton({ partner: { id, name } }: { partner: PartnerProfile }) {
  const { t } = useTranslation();
  return <ShareButton message={t('sharing.partner', { name })} path={`/partners/${id}`} />;
}

function ShareButton({ message, path }: { message: string; path: string }) {
  const { t } = useTranslation();
  const shareLink = () => shareText(`${message}\n${resolveServerUrl(path)}`);
  return <IconButton icon={shareIcon} label={t('sharing.share')} onPress={shareLink} />;
}
