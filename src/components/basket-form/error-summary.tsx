import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/design-system';

/** Names the invalid fields beside the submit button, because they can be scrolled out of view. */
export function ErrorSummary() {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState();
  // Above the keyboard, the list would leave no room for the field being corrected.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const invalidLabels = Object.entries(t('basketForm.labels', { returnObjects: true }))
    .filter(([fieldName]) => errors[fieldName])
    .map(([, label]) => label.toLowerCase());

  if (errors.root?.message) return <Notice tone="danger" message={errors.root.message} />;
  if (!isSubmitted || isKeyboardOpen || invalidLabels.length === 0) return null;
  return (
    <Notice
      tone="danger"
      message={t('basketForm.errors.summary', { labels: invalidLabels.join(', ') })}
    />
  );
}
