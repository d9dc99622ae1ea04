import { Platform } from 'react-native';

import { showToast } from '@/components/design-system';
import { i18n } from '@/lib/i18n';
import { getAppServices } from '@/services/app-services';

export const shareIcon = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

/** Opens the share sheet, or says that it could not. */
export function shareText(text: string): void {
  getAppServices()
    .shareSheet.shareText(text)
    .catch(() => showToast(i18n.t('sharing.failed'), { tone: 'danger' }));
}
