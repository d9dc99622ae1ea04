import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton, playHaptic, showToast } from '@/components/design-system';
import { useIsFavourite, useSetFavourite } from '@/hooks/favourites/use-favourites';
import { getErrorMessage } from '@/services/api/error-messages';
import { getSessionToken } from '@/stores/session-store';

export type FavouriteButtonProps = {
  partner: { id: string; name: string };
  style?: StyleProp<ViewStyle>;
};

/** The heart. Signed out, it opens sign-in and adds the favourite on return. */
export function FavouriteButton({ partner: { id, name }, style }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFavourite = useIsFavourite(id);
  const setFavourite = useSetFavourite((error) =>
    showToast(getErrorMessage(error), { tone: 'danger', title: t('favourites.saveFailed') }),
  );

  function changeFavourite(shouldFollow: boolean) {
    setFavourite(id, shouldFollow);
    playHaptic('selection');
    if (shouldFollow) showToast(t('favourites.added'), { icon: 'heart' });
    else showToast(t('favourites.removed'), { icon: 'heart-dislike-outline' });
  }

  function addFavouriteAfterSignIn() {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (getSessionToken()) changeFavourite(true);
    });
    navigation.navigate('SignIn');
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'primary' : 'text'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { name })}
      onPress={() =>
        getSessionToken() ? changeFavourite(!isFavourite) : addFavouriteAfterSignIn()
      }
      style={style}
    />
  );
}
