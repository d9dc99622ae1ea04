import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Columns } from '@/components/common/columns';
import { LightStatusBar } from '@/components/common/light-status-bar';
import { QueryView } from '@/components/common/query-view';
import {
  createThemedStyles,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
} from '@/components/design-system';
import { SuspensionNotice } from '@/components/moderation/suspension-notice';
import { PermissionCard } from '@/components/notifications/permission-card';
import { PayoutSummaryCard } from '@/components/payouts/payout-summary-card';
import { invalidatePayouts } from '@/hooks/payouts/use-payouts';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/stores/session-store';

import { CountCard, CountCardSkeleton, type Count } from './count-card';
import { ProHeader } from './pro-header';
import { ProMenu } from './pro-menu';
import type { ProMenuRoute } from './pro-menu-items';
import { ScanButton } from './scan-button';

type ProDashboardProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  counts: (data: Data) => Count[];
  /** The button beside "Scan". */
  secondaryAction: ReactNode;
  salesRoutes: ProMenuRoute[];
  children: (data: Data) => ReactNode;
};

/** The Pro tab of a shop or a farm. The buttons and the menu stay usable when `query` fails. */
export function ProDashboard<Data>({
  query,
  counts,
  secondaryAction,
  salesRoutes,
  children,
}: ProDashboardProps<Data>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const partner = useCurrentUser()?.partner;
  const canLoad = useIsOnline() && !query.error;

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
        <Columns>
          <ScanButton />
          {secondaryAction}
        </Columns>
        <PermissionCard purpose="pro" />
        <QueryView query={query} skeleton={<ContentSkeleton />}>
          {children}
        </QueryView>
        {query.data !== undefined && <PayoutSummaryCard />}
        <ProMenu salesRoutes={salesRoutes} />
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
}));
