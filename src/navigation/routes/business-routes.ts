import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { BankAccountScreen } from '@/screens/business/bank-account-screen';
import { BusinessProfileScreen } from '@/screens/business/business-profile-screen';
import { PartnerApplicationScreen } from '@/screens/business/partner-application-screen';
import { PartnerStatusScreen } from '@/screens/business/partner-status-screen';
import { WhatsAppLinkScreen } from '@/screens/business/whatsapp-link-screen';

export const businessRoutes = {
  PartnerStatus: createNativeStackScreen({
    screen: PartnerStatusScreen,
    layout: requireAccount,
    linking: 'account/partner',
    options: () => ({ title: i18n.t('business.status.title') }),
  }),
  PartnerApplication: createNativeStackScreen({
    screen: PartnerApplicationScreen,
    layout: requireAccount,
    linking: 'account/partner/application',
    options: () => ({ title: i18n.t('business.becomePartner') }),
  }),
  BusinessProfile: createNativeStackScreen({
    screen: BusinessProfileScreen,
    layout: requireAccount,
    linking: 'pro/profile',
    options: () => ({ title: i18n.t('business.profile.title') }),
  }),
  BankAccount: createNativeStackScreen({
    screen: BankAccountScreen,
    layout: requireAccount,
    linking: 'pro/bank-account',
    options: () => ({ title: i18n.t('business.bank.title') }),
  }),
  WhatsAppLink: createNativeStackScreen({
    screen: WhatsAppLinkScreen,
    layout: requireAccount,
    linking: 'pro/whatsapp',
    options: () => ({ title: i18n.t('whatsApp.title') }),
  }),
};
