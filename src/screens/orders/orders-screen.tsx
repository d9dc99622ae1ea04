import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { AreaToggle } from '@/components/common/area-toggle';
import { TabScreen } from '@/components/design-system';
import { OrderList } from '@/components/orders/order-list';
import { useSelectedArea } from '@/hooks/use-preferences';
import type { Area } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

export function OrdersScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const homeArea = useSelectedArea();
  const [chosenArea, setChosenArea] = useState<Area>();
  const area = chosenArea ?? homeArea;

  const header = user && <AreaToggle value={area} onChange={setChosenArea} />;

  return (
    <TabScreen title={t('orders.title')} header={header}>
      {user ? <OrderList key={area} area={area} /> : <SignInPrompt />}
    </TabScreen>
  );
}
