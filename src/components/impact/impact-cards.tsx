import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadFailure } from '@/components/common/load-failure';
import { Card, Icon, Skeleton, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useCustomerImpact, useShopImpact } from '@/hooks/orders/use-impact';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';

export function CustomerImpactCard() {
  const { data, error, refetch } = useCustomerImpact();
  const impact = data && { basketCount: data.basketCount, amountCents: data.savedCents };
  return <ImpactCard audience="customer" impact={impact} error={error} onRetry={refetch} />;
}

export function ShopImpactCard() {
  const { data, error, refetch } = useShopImpact();
  const impact = data && { basketCount: data.basketCount, amountCents: data.recoveredCents };
  return <ImpactCard audience="shop" impact={impact} error={error} onRetry={refetch} />;
}

type ImpactCardProps = {
  audience: 'customer' | 'shop';
  impact: { basketCount: number; amountCents: number } | undefined;
  error: Error | null;
  onRetry: () => void;
};

function ImpactCard(props: ImpactCardProps) {
  const { t } = useTranslation();
  return (
    <Card fill="primaryTint">
      <View style={styles.heading}>
        <Icon name="leaf" size={18} color="primary" />
        <Text role="heading" aria-level={2} variant="smallStrong">
          {t('impact.title')}
        </Text>
      </View>
      <ImpactContent {...props} />
    </Card>
  );
}

function ImpactContent({ audience, impact, error, onRetry }: ImpactCardProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isOnline = useIsOnline();

  if (!impact) {
    if (!isOnline) return <Caption text={t('impact.offline')} />;
    return error ? <LoadFailure error={error} onRetry={onRetry} /> : <Skeleton height={74} />;
  }
  const { basketCount: count, amountCents } = impact;
  if (count === 0) return <Caption text={t(`impact.${audience}.empty`)} />;
  return (
    <>
      <View style={styles.figures}>
        <Figure value={String(count)} label={t('impact.baskets', { count })} />
        <Figure value={formatPrice(amountCents)} label={t(`impact.${audience}.amount`)} />
      </View>
      <Caption text={t(`impact.${audience}.basis`)} />
    </>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.figure}>
      <Text variant="amount" color="primary">
        {value}
      </Text>
      <Text variant="captionStrong">{label}</Text>
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="secondaryText">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1 },
});
