import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useThemeColors } from './theme';

export type RefreshHandler = () => Promise<unknown>;

/** The spinner follows the user's pull only, so a background refetch does not move the content. */
export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        // An offline refetch settles only after reconnection, and the spinner would stay.
        if (!onlineManager.isOnline()) return;
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
