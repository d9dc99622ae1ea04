import type { ComponentProps } from 'react';

import { Sheet } from '@/components/design-system';
import { ConfirmationStep } from '@/components/pro/confirmation-step';

type ConfirmationSheetProps = Omit<ComponentProps<typeof ConfirmationStep>, 'onBack'> & {
  title: string;
  onClose: () => void;
};

/** A `ConfirmationStep` in a sheet of its own, open while it is mounted. */
export function ConfirmationSheet({ title, onClose, ...stepProps }: ConfirmationSheetProps) {
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ConfirmationStep {...stepProps} onBack={onClose} />
    </Sheet>
  );
}
