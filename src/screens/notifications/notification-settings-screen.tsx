import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import {
  ListSkeleton,
  Notice,
  RowGroup,
  ScrollScreen,
  showToast,
  SwitchRow,
  Text,
} from '@/components/design-system';
import { getKindIcon, listSwitchableKinds } from '@/components/notifications/notification-kinds';
import { PermissionCard } from '@/components/notifications/permission-card';
import { useMutedKinds, useSetKindMuted } from '@/hooks/notifications/use-notification-settings';
import { getErrorMessage } from '@/services/api/error-messages';
import { useCurrentUser } from '@/stores/session-store';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const partner = useCurrentUser()?.partner;
  const query = useMutedKinds();
  const setKindMuted = useSetKindMuted((error) =>
    showToast(getErrorMessage(error), {
      tone: 'danger',
      title: t('notifications.settings.saveFailed'),
    }),
  );

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(mutedKinds) => (
        <ScrollScreen onRefresh={query.refetch}>
          <PermissionCard purpose="settings" />
          <Text variant="small" color="secondaryText">
            {t('notifications.settings.introduction')}
          </Text>
          <RowGroup>
            {listSwitchableKinds(partner?.type).map((kind) => (
              <SwitchRow
                key={kind}
                icon={getKindIcon(kind)}
                title={t(`notifications.kinds.${kind}`)}
                value={!mutedKinds.includes(kind)}
                onChange={(isEnabled) => setKindMuted(kind, !isEnabled)}
              />
            ))}
          </RowGroup>
          <Notice message={t(`notifications.settings.${partner ? 'partnerDelay' : 'delay'}`)} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
