import { useNavigation } from '@react-navigation/native';
import {
  Children,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BusinessSettingsMenu } from '@/components/business/business-settings-menu';
import { LightStatusBar } from '@/components/common/light-status-bar';
import { QueryView } from '@/components/common/query-view';
import {
  createThemedStyles,
  ListRow,
  RowGroup,
  ScrollScreen,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
} from '@/components/design-system';
import { SuspensionNotice } from '@/components/moderation/suspension-notice';
import { PermissionCard } from '@/components/notifications/permission-card';
import { PayoutSummaryCard } from '@/components/payouts/payout-summary-card';
import { spacing } from '@/constants/theme';
import { invalidatePayouts } from '@/hooks/payouts/use-payouts';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/stores/session-store';

import { CountCard, CountCardSkeleton, type Count } from './count-card';
import { ProHeader } from './pro-header';
import { useFeedbackMenu } from './use-feedback-menu';

type ProDashboardProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  counts: (data: Data) => Count[];
  /** A fragment of buttons, which share one row. */
  actions: ReactElement<PropsWithChildren>;
  menu: ComponentProps<typeof ListRow>[];
  children: (data: Data) => ReactNode;
};

/** The Pro tab of a shop or a farm. `actions` and `menu` stay usable when `query` fails. */
export function ProDashboard<Data>({
  query,
  counts,
  actions,
  menu,
  children,
}: ProDashboardProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const partner = useCurrentUser()?.partner;
  const feedbackMenu = useFeedbackMenu();
  const canLoad = useIsOnline() && !query.error;
  const payoutRow = {
    icon: 'wallet-outline',
    title: t('payouts.title'),
    subtitle: t('payouts.menuHint'),
    onPress: () => navigation.navigate('Payouts'),
  } as const;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <ScrollScreen onRefresh={() => Promise.all([query.refetch(), invalidatePayouts()])}>
        <ProHeader
          partnerName={partner?.name}
          card={
            query.data ? (
              <CountCard counts={counts(query.data)} />
            ) : (
              canLoad && <CountCardSkeleton />
            )
          }
        />
        {partner?.status === 'suspended' && <SuspensionNotice reason={partner.suspensionReason} />}
        <View style={styles.actions}>
          {Children.map(
            actions.props.children,
            (button) => button && <View style={styles.action}>{button}</View>,
          )}
        </View>
        <PermissionCard purpose="pro" />
        <QueryView query={query} skeleton={<ContentSkeleton />}>
          {children}
        </QueryView>
        {query.data !== undefined && <PayoutSummaryCard />}
        <SectionHeading title={t('pro.menu')} />
        <RowGroup>
          {[...menu, payoutRow, ...feedbackMenu].map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>
        <BusinessSettingsMenu />
      </ScrollScreen>
    </View>
  );
}

function ContentSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="50%" height={24} />
      <Skeleton height={138} />
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.panel },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
}));
