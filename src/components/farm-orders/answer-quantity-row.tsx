import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListRow, Notice, TextField } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { AnswerValues } from '@/lib/farm-answer-form';
import type { FarmOrderLine } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

/** At 100 % text. */
const FIELD_WIDTH = 112;

type AnswerQuantityRowProps = {
  control: Control<AnswerValues>;
  index: number;
  line: FarmOrderLine;
};

export function AnswerQuantityRow({ control, index, line }: AnswerQuantityRowProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { fontScale } = useWindowDimensions();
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
            style={{ width: FIELD_WIDTH * fontScale, maxWidth: '100%' }}
          />
        }
      />
      {!!error?.message && <Notice tone="danger" message={error.message} />}
    </>
  );
}
