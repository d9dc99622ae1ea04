import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, Notice, RowGroup, useThemeColors } from '@/components/design-system';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ShopBasket, ShopBasketAction } from '@/services/api/generated';

import type { BasketStep } from './basket-action-steps';
import { useBasketPublication } from './use-basket-publication';

type MenuAction = ShopBasketAction | 'copy';

type BasketActionMenuProps = {
  basket: ShopBasket;
  onSelectStep: (step: BasketStep) => void;
  onClose: () => void;
};

function listMenuActions({ allowedActions }: ShopBasket): MenuAction[] {
  return allowedActions.flatMap((action) => (action === 'republish' ? [action, 'copy'] : action));
}

export function BasketActionMenu({ basket, onSelectStep, onClose }: BasketActionMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const publication = useBasketPublication(basket, onClose);

  function openForm(routeName: 'EditBasket' | 'CopyBasket') {
    onClose();
    navigation.navigate(routeName, { basketId: basket.id });
  }

  const publicationRow = {
    subtitle: publication.summary,
    accessory: publication.isPending && (
      <ActivityIndicator aria-label={t('designSystem.loading')} color={colors.primary} />
    ),
    onPress: publication.publishBasket,
  };
  const rows: Record<MenuAction, Omit<ComponentProps<typeof ListRow>, 'title'>> = {
    publish: { icon: 'megaphone-outline', ...publicationRow },
    republish: { icon: 'repeat', ...publicationRow },
    copy: { icon: 'copy-outline', onPress: () => openForm('CopyBasket') },
    edit: { icon: 'create-outline', onPress: () => openForm('EditBasket') },
    changeQuantity: { icon: 'layers-outline', onPress: () => onSelectStep('changeQuantity') },
    withdraw: {
      icon: 'eye-off-outline',
      iconTone: 'danger',
      onPress: () => onSelectStep('withdraw'),
    },
    cancelOrders: {
      icon: 'arrow-undo-outline',
      iconTone: 'danger',
      onPress: () => onSelectStep('cancelOrders'),
    },
    delete: { icon: 'trash-outline', iconTone: 'danger', onPress: () => onSelectStep('delete') },
  };

  if (!isOnline)
    return (
      <Notice tone="warning" icon="cloud-offline-outline" message={t('shop.offers.offline')} />
    );
  return (
    <>
      {!!publication.errorMessage && <Notice tone="danger" message={publication.errorMessage} />}
      <RowGroup>
        {listMenuActions(basket).map((action) => (
          <ListRow key={action} title={t(`shop.actions.${action}`)} {...rows[action]} />
        ))}
      </RowGroup>
    </>
  );
}
