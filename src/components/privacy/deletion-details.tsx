import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormHeading } from '@/components/account/form-heading';
import { ListRow, RowGroup } from '@/components/design-system';
import type { DeletionBlocker } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

const blockerOptions = {
  placedOrders: { icon: 'receipt-outline', tab: 'Orders' },
  receivedOrders: { icon: 'storefront-outline', tab: 'Pro' },
  disputes: { icon: 'alert-circle-outline', tab: undefined },
  payouts: { icon: 'wallet-outline', tab: 'Pro' },
} as const;

export function DeletionBlockers({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <FormHeading
        icon="hourglass-outline"
        title={t('privacy.blocked.heading')}
        message={t('privacy.blocked.message')}
      />
      <RowGroup>
        {blockers.map(({ kind, count }) => {
          const { icon, tab } = blockerOptions[kind];
          return (
            <ListRow
              key={kind}
              icon={icon}
              iconTone="warning"
              title={t(`privacy.blocked.${kind}.title`, { count })}
              subtitle={t(`privacy.blocked.${kind}.subtitle`)}
              onPress={tab && (() => navigation.navigate('Tabs', { screen: tab }, { pop: true }))}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

export function DeletionConsequences() {
  const { t } = useTranslation();
  const partner = useCurrentUser()?.partner;
  const getTexts = (subject: 'personal' | 'business' | 'accounting') => ({
    title: t(`privacy.deletion.${subject}.title`),
    subtitle: t(`privacy.deletion.${subject}.subtitle`),
  });

  return (
    <>
      <FormHeading
        icon="trash-outline"
        title={t('privacy.deletion.heading')}
        message={t('privacy.deletion.message')}
      />
      <RowGroup>
        <ListRow icon="person-outline" iconTone="danger" {...getTexts('personal')} />
        {partner && (
          <ListRow icon="storefront-outline" iconTone="danger" {...getTexts('business')} />
        )}
        <ListRow icon="document-text-outline" {...getTexts('accounting')} />
      </RowGroup>
    </>
  );
}
