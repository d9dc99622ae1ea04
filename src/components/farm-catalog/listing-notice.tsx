import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';
import { useFarmCatalog } from '@/hooks/farm/use-farm-catalog';

const routeNames = { availableProduct: 'Products', handoverOption: 'HandoverSettings' } as const;

/** Says why the farmer's own farm is not listed, and leads to the screens that change it. */
export function ListingNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentRouteName = useRoute().name;
  const requirements = useFarmCatalog().data?.unmetRequirements ?? [];
  if (requirements.length === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      title={t('farmCatalog.listing.title')}
      message={requirements.map((name) => t(`farmCatalog.listing.${name}.reason`)).join(' ')}
    >
      {requirements
        .filter((name) => routeNames[name] !== currentRouteName)
        .map((name) => (
          <Button
            key={name}
            variant="outline"
            size="small"
            label={t(`farmCatalog.listing.${name}.action`)}
            onPress={() => navigation.navigate(routeNames[name], undefined, { pop: true })}
          />
        ))}
    </Notice>
  );
}
