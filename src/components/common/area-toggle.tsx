import { useTranslation } from 'react-i18next';

import { SegmentedControl, type SegmentOption } from '@/components/design-system';
import type { Area } from '@/services/api/generated';

type AreaToggleProps = { value: Area; onChange: (area: Area) => void };

export function AreaToggle(props: AreaToggleProps) {
  const { t } = useTranslation();
  const options: SegmentOption<Area>[] = [
    {
      value: 'surplus',
      label: t('shell.areas.surplus'),
      icon: 'basket-outline',
      selectedIcon: 'basket',
    },
    { value: 'farm', label: t('shell.areas.farm'), icon: 'leaf-outline', selectedIcon: 'leaf' },
  ];
  return (
    <SegmentedControl label={t('shell.areas.label')} options={options} isSwipeable {...props} />
  );
}
