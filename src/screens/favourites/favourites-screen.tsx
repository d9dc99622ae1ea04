import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { PagedList } from '@/components/common/paged-list';
import { Button, EmptyState, TabScreen } from '@/components/design-system';
import { FavouriteCard } from '@/components/favourites/favourite-card';
import { PermissionCard } from '@/components/notifications/permission-card';
import { spacing } from '@/constants/theme';
import { useFavourites } from '@/hooks/favourites/use-favourites';
import { useIsSignedIn } from '@/stores/session-store';

export function FavouritesScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <TabScreen title={t('favourites.title')}>
      {isSignedIn ? <FavouriteList /> : <SignInPrompt message={t('favourites.signIn')} />}
    </TabScreen>
  );
}

function FavouriteList() {
  const query = useFavourites();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <FavouriteCard favourite={item} />}
      ListHeaderComponent={
        query.data?.length ? <PermissionCard purpose="favourites" style={styles.header} /> : null
      }
      ListEmptyComponent={NoFavourites}
    />
  );
}

function NoFavourites() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="heart-outline"
      title={t('favourites.empty.title')}
      message={t('favourites.empty.message')}
    >
      <Button
        label={t('favourites.empty.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
