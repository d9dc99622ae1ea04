import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Text } from '@/components/design-system';
import { usePaymentDisabledReason } from '@/components/payment/use-payment-disabled-reason';
import { spacing } from '@/constants/theme';
import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useRequestFarmOrder } from '@/hooks/farm-orders/use-farm-order-mutations';
import { useRequestDraft } from '@/hooks/farm/use-request-draft';
import { invalidatePartnerProfiles } from '@/hooks/partners/use-partner-profile';
import { useFormatters } from '@/hooks/use-formatters';
import {
  calculateGoodsEstimateCents,
  MAX_REQUEST_LINE_COUNT,
  type RequestLine,
} from '@/lib/request-draft';
import { getErrorMessage } from '@/services/api/error-messages';
import type { FarmCatalog, Order } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { DroppedLinesNotice, PreOrderNotice } from './request-notices';

export function RequestFooter({ farmId, catalog }: { farmId: string; catalog: FarmCatalog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const request = useRequestFarmOrder();
  const { clientId, lines, droppedLines } = useRequestDraft(farmId, catalog.products);
  const disabledReason = useRequestDisabledReason(farmId, catalog, lines.length);
  // An error concerns the lines that were sent, so it ends once a line is edited or dropped.
  const isErrorCurrent =
    request.isError &&
    request.variables.clientId === clientId &&
    request.variables.lines.length === lines.length;

  function openConversation({ farm }: Order) {
    if (farm) navigation.navigate('Conversation', { conversationId: farm.conversationId });
  }

  function sendRequest() {
    if (!clientId) return;
    const requestedLines = lines.map(({ product, quantityThousandths }) => ({
      productId: product.id,
      quantityThousandths,
    }));
    request.mutate(
      { clientId, farmId, lines: requestedLines },
      { onSuccess: openConversation, onError: invalidatePartnerProfiles },
    );
  }

  return (
    <>
      <DroppedLinesNotice farmId={farmId} droppedLines={droppedLines} />
      <PreOrderNotice lines={lines} />
      {isErrorCurrent && <Notice tone="danger" message={getErrorMessage(request.error)} />}
      <View style={styles.controls}>
        {lines.length > 0 && <GoodsEstimate lines={lines} />}
        <Button
          label={t('farm.request.send')}
          isLoading={request.isPending}
          disabledReason={disabledReason}
          onPress={() => requireAccount(sendRequest)}
          style={styles.button}
        />
      </View>
    </>
  );
}

function GoodsEstimate({ lines }: { lines: RequestLine[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <View accessible style={styles.estimate}>
      <Text variant="caption" color="secondaryText">
        {t('farm.request.estimate', { count: lines.length })}
      </Text>
      <Text variant="price" color="primary">
        {formatPrice(calculateGoodsEstimateCents(lines))}
      </Text>
    </View>
  );
}

function useRequestDisabledReason(farmId: string, catalog: FarmCatalog, lineCount: number) {
  const { t } = useTranslation();
  const paymentDisabledReason = usePaymentDisabledReason();
  const isOwnFarm = useCurrentUser()?.partner?.id === farmId;

  if (isOwnFarm) return t('errors.codes.own_offer');
  if (catalog.unmetRequirements.length > 0) return t('farm.request.closed');
  if (paymentDisabledReason) return paymentDisabledReason;
  if (lineCount > MAX_REQUEST_LINE_COUNT) {
    return t('farm.request.tooManyLines', { limit: MAX_REQUEST_LINE_COUNT });
  }
  return lineCount === 0 ? t('farm.request.empty') : undefined;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
  estimate: { paddingBottom: spacing.xs },
  button: { flexGrow: 1, flexBasis: 140 },
});
