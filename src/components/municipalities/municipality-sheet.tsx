import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/common/option-sheet';
import { Notice, TextField } from '@/components/design-system';
import { municipalities } from '@/constants/municipalities';
import { matchesSearchQuery } from '@/lib/search';

type MunicipalitySheetProps = {
  isOpen: boolean;
  /** Adds "All of French Guiana", whose value is null. */
  hasAllOption?: boolean;
  value: string | null;
  onChange: (municipalityCode: string | null) => void;
  onClose: () => void;
};

export function MunicipalitySheet({ hasAllOption, onClose, ...props }: MunicipalitySheetProps) {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const options = [
    ...(hasAllOption ? [{ value: null, label: t('municipalities.all') }] : []),
    ...municipalities.map(({ code, name }) => ({ value: code, label: name })),
  ].filter(({ label }) => matchesSearchQuery(label, searchQuery));

  function closeSheet() {
    setSearchQuery('');
    onClose();
  }

  return (
    <OptionSheet
      title={t('municipalities.choose')}
      options={options}
      onClose={closeSheet}
      header={
        <TextField
          label={t('municipalities.search')}
          isLabelHidden
          placeholder={t('municipalities.search')}
          icon="search-outline"
          autoCorrect={false}
          value={searchQuery}
          onChangeText={setSearchQuery}
        />
      }
      {...props}
    >
      {options.length === 0 && <Notice isAnnounced message={t('municipalities.noMatch')} />}
    </OptionSheet>
  );
}
