import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeading } from '@/components/design-system';
import { BlockedContactsRow } from '@/components/moderation/blocked-contacts-row';
import { useCapabilities } from '@/hooks/use-capabilities';
import type { User } from '@/services/api/generated';

export function SecuritySection({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSmsAvailable = useCapabilities()?.phoneSignInAvailable;

  return (
    <>
      <SectionHeading title={t('account.security')} />
      <RowGroup>
        {isSmsAvailable && (
          <ListRow
            icon="call-outline"
            title={t('auth.phone.number')}
            subtitle={user.phoneNumber ?? t('account.phone.notLinked')}
            onPress={() => navigation.navigate('LinkPhone')}
          />
        )}
        {!!user.email && (
          <ListRow
            icon="key-outline"
            title={t('account.password.change')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <BlockedContactsRow />
      </RowGroup>
    </>
  );
}
