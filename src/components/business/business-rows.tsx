import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/design-system';
import { formatSiret } from '@/lib/business-identifiers';
import type { Business } from '@/services/api/generated';

export function LegalIdentityRow({ business }: { business: Business }) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="document-text-outline"
      title={business.legalName}
      subtitle={`${t('business.fields.siret')} ${formatSiret(business.siret)}`}
    />
  );
}

export function BankAccountRow({ business }: { business: Business }) {
  return <ListRow icon="card-outline" title={business.maskedIban} subtitle={business.holderName} />;
}
