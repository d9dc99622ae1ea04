import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosureCard } from '@/components/closures/closure-card';
import { ClosureRemovalSheet } from '@/components/closures/closure-removal-sheet';
import { QueryView } from '@/components/common/query-view';
import {
  Button,
  EmptyState,
  ListSkeleton,
  RefreshableList,
  ScreenFooter,
} from '@/components/design-system';
import { useClosures } from '@/hooks/schedules/use-closures';
import type { Closure } from '@/services/api/generated';

export function ClosuresScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClosures();
  const [closureToRemove, setClosureToRemove] = useState<Closure>();

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(closures) => (
        <>
          <RefreshableList
            data={closures}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ClosureCard closure={item} onRemove={() => setClosureToRemove(item)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="calendar-outline"
                title={t('closures.emptyTitle')}
                message={t('closures.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
          <ScreenFooter>
            <Button
              icon="add"
              label={t('closures.add')}
              onPress={() => navigation.navigate('NewClosure')}
            />
          </ScreenFooter>
          {closureToRemove && (
            <ClosureRemovalSheet
              closure={closureToRemove}
              onClose={() => setClosureToRemove(undefined)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
