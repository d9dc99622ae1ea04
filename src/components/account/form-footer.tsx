import { Button, Notice } from '@/components/design-system';

type FormFooterProps = {
  label: string;
  /** A failure that belongs to no field. */
  error?: string;
  isLoading?: boolean;
  onSubmit: () => void;
};

export function FormFooter({ label, error, isLoading, onSubmit }: FormFooterProps) {
  return (
    <>
      {!!error && <Notice tone="danger" message={error} />}
      <Button label={label} isLoading={isLoading} onPress={onSubmit} />
    </>
  );
}
