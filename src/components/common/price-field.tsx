import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/design-system';

/** A form field for an amount in euros. `priceSchema` parses its text. */
export function PriceField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  return <FormTextField inputMode="decimal" suffix="€" {...props} />;
}
