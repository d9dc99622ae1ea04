import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, Notice, TextField } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { AnswerValues } from '@/lib/farm-answer-form';
import type { FarmOrderLine } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

type AnswerQuantityRowProps = {
  control: Control<AnswerValues>;
  index: number;
  line: FarmOrderLine;
};

export function AnswerQuantityRow({ control, index, line }: AnswerQuantityRowProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `quantities.${index}` });
  const isWeight = line.unit === 'kg';

  return (
    <>
      <ListRow
        photoUri={resolveServerUrl(line.photo.cardUrl)}
        title={line.name}
        subtitle={t('farmOrders.answer.requested', {
          quantity: formatQuantity(line.requestedThousandths, line.unit),
        })}
        trailing={
          <TextField
            ref={ref}
            label={t('farmOrders.answer.quantityLabel', { name: line.name })}
            isLabelHidden
            error={error?.message}
            isErrorHidden
            value={value}
            suffix={isWeight ? line.unit : undefined}
            inputMode={isWeight ? 'decimal' : 'numeric'}
            selectTextOnFocus
            onChangeText={onChange}
            onBlur={onBlur}
            style={styles.field}
          />
        }
      />
      {!!error?.message && <Notice tone="danger" message={error.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { width: 112 },
});
