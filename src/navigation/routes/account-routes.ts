import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { ChangePasswordScreen } from '@/screens/account/change-password-screen';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';
import { HelpScreen } from '@/screens/account/help-screen';
import { LegalDocumentScreen } from '@/screens/account/legal-document-screen';
import { LinkPhoneScreen } from '@/screens/account/link-phone-screen';
import { ReceiptScreen } from '@/screens/orders/receipt-screen';

export const accountRoutes = {
  EditProfile: createNativeStackScreen({
    screen: EditProfileScreen,
    layout: requireAccount,
    linking: 'account/profile',
    options: () => ({ title: i18n.t('account.profile.title') }),
  }),
  ChangePassword: createNativeStackScreen({
    screen: ChangePasswordScreen,
    layout: requireAccount,
    linking: 'account/password',
    options: () => ({ title: i18n.t('auth.password') }),
  }),
  LinkPhone: createNativeStackScreen({
    screen: LinkPhoneScreen,
    layout: requireAccount,
    linking: 'account/phone',
    options: () => ({ title: i18n.t('auth.phone.number') }),
  }),
  Receipt: createNativeStackScreen({
    screen: ReceiptScreen,
    layout: requireAccount,
    linking: 'orders/:orderId/receipt',
    options: () => ({ title: i18n.t('receipt.title') }),
  }),
  Help: createNativeStackScreen({
    screen: HelpScreen,
    linking: 'help',
    options: () => ({ title: i18n.t('help.title') }),
  }),
  LegalDocument: createNativeStackScreen({
    screen: LegalDocumentScreen,
    linking: 'legal/:documentName',
    options: () => ({ title: i18n.t('account.legal.title') }),
  }),
};
