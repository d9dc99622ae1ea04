import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, ListRow, Notice } from '@/components/design-system';
import type { Closure } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { useClosureLabels } from './use-closure-labels';

export function ClosureCard({ closure, onRemove }: { closure: Closure; onRemove: () => void }) {
  const { t } = useTranslation();
  const { rangeLabel, reopeningLabel, hasStarted } = useClosureLabels(closure);

  return (
    <Card>
      <ListRow
        icon={hasStarted ? 'lock-closed-outline' : 'calendar-outline'}
        title={rangeLabel}
        subtitle={reopeningLabel}
        accessory={
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('closures.removal.label', { range: rangeLabel })}
            onPress={onRemove}
          />
        }
      />
      {closure.orderCount + closure.basketCount > 0 && <OverlapWarning closure={closure} />}
    </Card>
  );
}

function OverlapWarning({ closure: { orderCount, basketCount } }: { closure: Closure }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFarm = useCurrentUser()?.partner?.type === 'farm';
  const countLabels = [
    basketCount > 0 && t('closures.overlap.basketCount', { count: basketCount }),
    orderCount > 0 && t('closures.overlap.orderCount', { count: orderCount }),
  ].filter(Boolean);

  return (
    <>
      <Notice
        tone="warning"
        title={t('closures.overlap.title', { counts: countLabels.join(', ') })}
        message={t(isFarm ? 'closures.overlap.farmMessage' : 'closures.overlap.shopMessage')}
      />
      <Button
        variant="outline"
        size="small"
        label={t(isFarm ? 'closures.overlap.openOrders' : 'closures.overlap.openOffers')}
        onPress={() => navigation.navigate(isFarm ? 'FarmOrders' : 'ShopOffers')}
      />
    </>
  );
}
