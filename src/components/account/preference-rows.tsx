import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/common/option-sheet';
import { ListRow, type IconName } from '@/components/design-system';
import { setPreferences, usePreferencesStore, type Preferences } from '@/stores/preferences-store';

export function LanguageRow() {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="language"
      title={t('account.language')}
      icon="language-outline"
      options={[
        { value: 'system', label: t('account.followPhone') },
        { value: 'fr', label: 'Français' },
        { value: 'en', label: 'English' },
      ]}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="theme"
      title={t('account.theme')}
      icon="contrast-outline"
      options={[
        { value: 'system', label: t('account.followPhone'), icon: 'phone-portrait-outline' },
        { value: 'light', label: t('account.lightTheme'), icon: 'sunny-outline' },
        { value: 'dark', label: t('account.darkTheme'), icon: 'moon-outline' },
      ]}
    />
  );
}

type PreferenceRowProps<Name extends keyof Preferences> = {
  name: Name;
  title: string;
  icon: IconName;
  options: SheetOption<Preferences[Name]>[];
};

function PreferenceRow<Name extends keyof Preferences>({
  name,
  title,
  icon,
  options,
}: PreferenceRowProps<Name>) {
  const value = usePreferencesStore((preferences) => preferences[name]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={title}
        options={options}
        value={value}
        onChange={(newValue) => setPreferences({ [name]: newValue })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
