import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, showToast, useThemeColors } from '@/components/design-system';
import { useShareDataExport } from '@/hooks/account/use-privacy';
import { getErrorMessage } from '@/services/api/error-messages';

export function DataExportRow() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { mutate: shareExport, isPending } = useShareDataExport();

  function showError(error: Error) {
    showToast(getErrorMessage(error), { tone: 'danger', title: t('privacy.export.failed') });
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('privacy.export.title')}
      subtitle={t(isPending ? 'privacy.export.pending' : 'privacy.export.summary')}
      accessory={isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
      onPress={() => !isPending && shareExport(undefined, { onError: showError })}
    />
  );
}
