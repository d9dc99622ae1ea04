import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { useThemeColors } from './theme';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

type RefreshableListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> & {
  onRefresh: RefreshHandler;
  /** Shows a spinner below the last item. */
  isLoadingMore?: boolean;
};

export function RefreshableList<Item>({
  onRefresh,
  isLoadingMore,
  contentContainerStyle,
  ListFooterComponent,
  ...props
}: RefreshableListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // FlashList's default keeps the first visible item in position, which hides new items above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemSeparator}
      ListFooterComponent={isLoadingMore ? NextPageSpinner : ListFooterComponent}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.lg + insets.bottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function NextPageSpinner() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      aria-label={t('designSystem.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  separator: { height: spacing.md },
  spinner: { padding: spacing.lg },
});
