import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { QueryView } from '@/components/common/query-view';
import {
  Button,
  EmptyState,
  ListSkeleton,
  RefreshableList,
  TabScreen,
} from '@/components/design-system';
import { FavouriteCard } from '@/components/favourites/favourite-card';
import { PermissionCard } from '@/components/notifications/permission-card';
import { spacing } from '@/constants/theme';
import { useFavourites } from '@/hooks/favourites/use-favourites';
import { loadNextPage } from '@/services/api/query-options';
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
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(favourites) => (
        <RefreshableList
          data={favourites}
          keyExtractor={({ partner }) => partner.id}
          renderItem={({ item }) => <FavouriteCard favourite={item} />}
          ListHeaderComponent={
            favourites.length > 0 ? (
              <PermissionCard purpose="favourites" style={styles.header} />
            ) : null
          }
          ListEmptyComponent={NoFavourites}
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={() => loadNextPage(query)}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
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
