import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeading } from '@/components/design-system';
import { DisputeStatusBadge } from '@/components/disputes/dispute-status-badge';
import { useReceivedDisputes } from '@/hooks/disputes/use-disputes';
import { useCapabilities } from '@/hooks/use-capabilities';

import { proMenuItems, type ProMenuRoute } from './pro-menu-items';

/** `salesRoutes` fill the first group, the only one that differs between a shop and a farm. */
export function ProMenu({ salesRoutes }: { salesRoutes: ProMenuRoute[] }) {
  const { t } = useTranslation();
  const canReply = useReceivedDisputes().data?.some((dispute) => dispute.canReply);
  const isWhatsAppAvailable = useCapabilities()?.whatsAppAvailable;

  return (
    <>
      <SectionHeading title={t('pro.menu.sales')} />
      <RowGroup>
        {salesRoutes.map((route) => (
          <ProMenuRow key={route} route={route} />
        ))}
      </RowGroup>
      <SectionHeading title={t('pro.menu.business')} />
      <RowGroup>
        <ProMenuRow route="Payouts" />
        <ProMenuRow route="ReceivedReviews" />
        <ProMenuRow
          route="ReceivedDisputes"
          badge={canReply && <DisputeStatusBadge status="open" canReply />}
        />
      </RowGroup>
      <SectionHeading title={t('pro.menu.settings')} />
      <RowGroup>
        <ProMenuRow route="BusinessProfile" />
        <ProMenuRow route="Closures" />
        <ProMenuRow route="BankAccount" />
        {isWhatsAppAvailable && <ProMenuRow route="WhatsAppLink" />}
      </RowGroup>
    </>
  );
}

export function ProMenuRow({ route, badge }: { route: ProMenuRoute; badge?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, title, hint } = proMenuItems[route];

  return (
    <ListRow
      icon={icon}
      title={t(title)}
      subtitle={t(hint)}
      trailing={badge}
      onPress={() => navigation.navigate(route)}
    />
  );
}
