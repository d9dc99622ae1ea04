import { useTranslation } from 'react-i18next';

import { InformationSection } from '@/components/account/information-section';
import { LanguageRow, ThemeRow } from '@/components/account/preference-rows';
import { ProfileCard, SignedOutCard } from '@/components/account/profile-cards';
import { SecuritySection } from '@/components/account/security-section';
import { SignOutButton } from '@/components/account/sign-out-button';
import { PartnerAccountRow } from '@/components/business/partner-account-row';
import { RowGroup, ScrollScreen, SectionHeading, TabScreen } from '@/components/design-system';
import { CustomerImpactCard } from '@/components/impact/impact-cards';
import { NotificationRows } from '@/components/notifications/notification-rows';
import { PrivacySection } from '@/components/privacy/privacy-section';
import { useCurrentUser } from '@/stores/session-store';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <TabScreen title={t('account.title')}>
      <ScrollScreen>
        {user ? <ProfileCard user={user} /> : <SignedOutCard />}
        {user && <CustomerImpactCard />}
        {user && <PartnerAccountRow partner={user.partner} />}
        {user && <NotificationRows />}
        <SectionHeading title={t('account.preferences')} />
        <RowGroup>
          <LanguageRow />
          <ThemeRow />
        </RowGroup>
        {user && <SecuritySection user={user} />}
        {user && <PrivacySection />}
        <InformationSection />
        {user && <SignOutButton />}
      </ScrollScreen>
    </TabScreen>
  );
}
