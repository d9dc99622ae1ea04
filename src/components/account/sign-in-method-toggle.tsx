import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/design-system';

export type SignInMethod = 'email' | 'phone';

type SignInMethodToggleProps = { value: SignInMethod; onChange: (method: SignInMethod) => void };

export function SignInMethodToggle(props: SignInMethodToggleProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('auth.methods.label')}
      options={[
        {
          value: 'email',
          label: t('auth.methods.email'),
          icon: 'mail-outline',
          selectedIcon: 'mail',
        },
        {
          value: 'phone',
          label: t('auth.methods.phone'),
          icon: 'call-outline',
          selectedIcon: 'call',
        },
      ]}
      {...props}
    />
  );
}
