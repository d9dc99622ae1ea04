import { useTranslation } from 'react-i18next';

import { WriteToPartnerButton } from '@/components/chat/write-to-partner-button';
import { Badge, Notice, SectionHeading, Text } from '@/components/design-system';
import { ReportProductButton } from '@/components/moderation/report-product-button';
import { getMunicipality } from '@/constants/municipalities';
import { useRequestDraft } from '@/hooks/farm/use-request-draft';
import type { FarmCatalog, HandoverOption, PartnerProfile } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { HandoverCard } from './handover-card';
import { HandoverFeeBadges } from './handover-fee-badges';
import { ProductRow } from './product-row';

type FarmOverviewProps = { farm: PartnerProfile; catalog: FarmCatalog };

/** The part of a partner's page that only a farm has. */
export function FarmOverview(props: FarmOverviewProps) {
  const { t } = useTranslation();
  const { products, handoverOptions, unmetRequirements } = props.catalog;
  return (
    <>
      {unmetRequirements.length > 0 ? (
        <Notice message={t('farm.page.closed')} />
      ) : (
        <HandoverFeeBadges options={handoverOptions} />
      )}
      {products.length > 0 && <ProductSection {...props} />}
      {handoverOptions.length > 0 && <HandoverSection {...props} />}
      <WriteToPartnerButton partnerId={props.farm.id} label={t('farm.page.write')} />
      <ReportProductButton farmId={props.farm.id} products={products} />
    </>
  );
}

function ProductSection({ farm, catalog }: FarmOverviewProps) {
  const { t } = useTranslation();
  const { lines } = useRequestDraft(farm.id, catalog.products);
  const quantities = new Map(lines.map((line) => [line.product.id, line.quantityThousandths]));
  const sortedProducts = [...catalog.products].sort(
    (first, second) => Number(second.isAvailable) - Number(first.isAvailable),
  );

  return (
    <>
      <SectionHeading title={t('farm.page.products')} />
      {sortedProducts.map((product) => (
        <ProductRow
          key={product.id}
          farmId={farm.id}
          product={product}
          quantityThousandths={quantities.get(product.id) ?? 0}
          isFarmListed={catalog.unmetRequirements.length === 0}
        />
      ))}
    </>
  );
}

function HandoverSection({ farm, catalog }: FarmOverviewProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  function renderDeliveryWarning({ mode, deliveryMunicipalityCodes }: HandoverOption) {
    if (!user || mode !== 'delivery') return null;
    if (deliveryMunicipalityCodes.includes(user.municipalityCode)) return null;
    const municipality = getMunicipality(user.municipalityCode).name;
    return (
      <Badge
        tone="warning"
        icon="warning-outline"
        label={t('farm.page.noDelivery', { municipality })}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t('farm.page.handover')} />
      <Text variant="small" color="secondaryText">
        {t('farm.page.handoverHint')}
      </Text>
      {catalog.handoverOptions.map((option) => (
        <HandoverCard
          key={option.id}
          option={option}
          farmLocation={farm.location}
          badge={renderDeliveryWarning(option)}
        />
      ))}
    </>
  );
}
