import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chevron, Icon, ListRow, Text, type IconName } from '@/components/design-system';
import { OrderCardFooter } from '@/components/orders/order-card-footer';
import { getMunicipality } from '@/constants/municipalities';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { formatAddress } from '@/lib/addresses';
import { formatWeeklyWindows } from '@/lib/weekly-windows';
import type { HandoverOption, Location } from '@/services/api/generated';

import { handoverModeIcons } from './handover-mode-icons';

type HandoverCardProps = {
  /** An option that the farm does not offer yet lacks the fields that the farmer sets. */
  option: Pick<HandoverOption, 'mode'> & Partial<HandoverOption>;
  /** Shown for farm pickup. */
  farmLocation?: Location;
  /** Shown in place of a location. */
  description?: string;
  badge?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
};

function formatOptionLocation({ option, farmLocation }: HandoverCardProps): string | undefined {
  if (option.mode === 'delivery') {
    return option.deliveryMunicipalityCodes?.map((code) => getMunicipality(code).name).join(', ');
  }
  const location = option.relayPoint?.location ?? farmLocation;
  return location && formatAddress(location);
}

/** Farm pickup, a relay point or delivery, with its location, fee and weekly windows. */
export function HandoverCard(props: HandoverCardProps) {
  const { t } = useTranslation();
  const { formatPrice, language } = useFormatters();
  const { option, description, badge, isSelected, onPress } = props;
  const { mode, relayPoint, weeklyWindows, feeCents = relayPoint?.feeCents } = option;
  const fee = feeCents !== undefined && (
    <Text variant="smallStrong">{feeCents === 0 ? t('farm.free') : formatPrice(feeCents)}</Text>
  );

  return (
    <Card onPress={onPress}>
      <ListRow
        icon={handoverModeIcons[mode]}
        iconTone={isSelected ? 'selected' : 'primary'}
        title={relayPoint?.name ?? t(`farm.handoverModes.${mode}`)}
        subtitle={formatOptionLocation(props) ?? description}
        trailing={!badge && fee}
        accessory={onPress && <Chevron />}
      />
      {weeklyWindows && (
        <DetailLine icon="calendar-outline" text={formatWeeklyWindows(weeklyWindows, language)} />
      )}
      {relayPoint && (
        <DetailLine
          icon="time-outline"
          text={t('farm.openingHours', { hours: relayPoint.hours })}
        />
      )}
      {!!badge && (
        <OrderCardFooter>
          {badge}
          {fee}
        </OrderCardFooter>
      )}
    </Card>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
