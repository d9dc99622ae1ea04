import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/common/columns';
import { Button, ConfirmSheet, Text } from '@/components/design-system';
import type { FarmOrder } from '@/lib/farm-orders';
import { queueOrderChange } from '@/stores/outbox-store';

import { AcceptanceSheet } from './acceptance-sheet';
import { useDeadlineValues } from './use-deadline-values';

export function AnswerButtons({ order }: { order: FarmOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deadline = useDeadlineValues(order);
  const [openSheet, setOpenSheet] = useState<'acceptance' | 'refusal'>();
  const closeSheet = () => setOpenSheet(undefined);

  function openAnswerForm() {
    closeSheet();
    navigation.navigate('FarmAnswer', { orderId: order.id });
  }

  return (
    <>
      <Button
        icon="checkmark"
        label={t('farmOrders.farmer.accept')}
        onPress={() => setOpenSheet('acceptance')}
      />
      <Columns>
        <Button
          variant="outline"
          label={t('farmOrders.farmer.acceptPartly')}
          onPress={openAnswerForm}
        />
        <Button
          variant="outline"
          label={t('farmOrders.farmer.decline')}
          onPress={() => setOpenSheet('refusal')}
        />
      </Columns>
      <Text variant="caption" color="secondaryText" align="center">
        {t('farmOrders.farmer.answerDeadline', deadline)}
      </Text>
      {openSheet === 'acceptance' && <AcceptanceSheet order={order} onClose={closeSheet} />}
      {openSheet === 'refusal' && <RefusalSheet order={order} onClose={closeSheet} />}
    </>
  );
}

function RefusalSheet({ order, onClose }: { order: FarmOrder; onClose: () => void }) {
  const { t } = useTranslation();
  const lines = order.farm.lines.map(({ productId }) => ({ productId, quantityThousandths: 0 }));

  return (
    <ConfirmSheet
      isOpen
      title={t('farmOrders.refusal.title')}
      message={t('farmOrders.refusal.message', { name: order.customerName })}
      confirmLabel={t('farmOrders.refusal.confirm')}
      cancelLabel={t('common.back')}
      isDestructive
      onConfirm={() =>
        queueOrderChange(order, { kind: 'farmAnswer', answer: { lines, offers: [] } })
      }
      onClose={onClose}
    />
  );
}
