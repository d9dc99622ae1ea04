import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/design-system';
import type { Allergen } from '@/services/api/generated';

export function AllergenRow({ allergens }: { allergens: Allergen[] }) {
  const { t } = useTranslation();
  const names = allergens
    .map((allergen) => t(`allergens.names.${allergen}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()));
  return (
    <ListRow
      icon="alert-circle-outline"
      title={t('allergens.title')}
      subtitle={names.join(', ') || t('allergens.none')}
    />
  );
}
