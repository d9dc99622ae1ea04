import { useController, useFormContext } from 'react-hook-form';

import type { SlotValues } from '@/lib/basket-slot';

/** Binds one value of the slot. A change validates both times, which depend on every value. */
export function useSlotField<Name extends keyof SlotValues>(name: Name) {
  const { control, trigger } = useFormContext<SlotValues>();
  const { field, fieldState } = useController({ control, name });

  function onChange(value: SlotValues[Name]) {
    field.onChange(value);
    void trigger(['startTime', 'endTime']);
  }

  return { value: field.value, error: fieldState.error?.message, onChange };
}
