import type { ReactNode } from 'react';

import { SelectableRow, Sheet, type IconName } from '@/components/design-system';

export type SheetOption<Value> = { value: Value; label: string; icon?: IconName };

type OptionSheetProps<Value> = {
  isOpen: boolean;
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  header?: ReactNode;
  /** Shown below the options. */
  children?: ReactNode;
};

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <SelectableRow
          key={option.label}
          title={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value);
            sheetProps.onClose();
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
