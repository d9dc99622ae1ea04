import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, SelectableRow, type IconName } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { disputeReasons } from '@/lib/feedback-schemas';
import type { DisputeReason } from '@/services/api/generated';

export const disputeReasonIcons: Record<DisputeReason, IconName> = {
  notReceived: 'bag-remove-outline',
  incomplete: 'pie-chart-outline',
  poorQuality: 'nutrition-outline',
  notAsDescribed: 'swap-horizontal-outline',
  other: 'help-circle-outline',
};

type DisputeReasonFieldProps = {
  value: DisputeReason | undefined;
  error?: string;
  onChange: (reason: DisputeReason) => void;
};

export function DisputeReasonField({ value, error, onChange }: DisputeReasonFieldProps) {
  const { t } = useTranslation();
  const label = t('disputes.form.reason');
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {disputeReasons.map((reason) => (
          <SelectableRow
            key={reason}
            icon={disputeReasonIcons[reason]}
            title={t(`disputes.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
