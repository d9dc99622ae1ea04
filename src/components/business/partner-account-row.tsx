import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/design-system';
import type { OwnPartner } from '@/services/api/generated';

import { PartnerStatusBadge } from './business-status';

/** The row of Account that leads to the application, or to its status. */
export function PartnerAccountRow({ partner }: { partner: OwnPartner | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card fill={partner ? 'surface' : 'primaryTint'}>
      <ListRow
        icon="storefront-outline"
        iconTone={partner ? 'primary' : 'selected'}
        title={partner?.name ?? t('business.becomePartner')}
        subtitle={partner ? undefined : t('business.introduction.summary')}
        trailing={partner && <PartnerStatusBadge status={partner.status} />}
        onPress={() => navigation.navigate('PartnerStatus')}
      />
    </Card>
  );
}
