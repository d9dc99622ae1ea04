import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  ListRow,
  Notice,
  RowGroup,
  ScrollScreen,
  showToast,
  Text,
} from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { formatPickupCode, formatSpokenCode } from '@/lib/codes';
import { formatCountdown } from '@/lib/durations';
import { NO_BREAK_SPACE } from '@/lib/numbers';
import type { WhatsAppCode } from '@/services/api/generated';

type WhatsAppCodeViewProps = { pendingCode: WhatsAppCode; remainingMs: number };

export function WhatsAppCodeView({ pendingCode, remainingMs }: WhatsAppCodeViewProps) {
  const { t } = useTranslation();
  const { code, chatUrl } = pendingCode;
  const recipientNumber = pendingCode.recipientNumber.replaceAll(' ', NO_BREAK_SPACE);

  const openWhatsApp = () =>
    Linking.openURL(chatUrl).catch(() =>
      showToast(t('whatsApp.code.openFailed'), { tone: 'danger' }),
    );

  return (
    <ScrollScreen
      footer={
        <Button icon="logo-whatsapp" label={t('whatsApp.code.open')} onPress={openWhatsApp} />
      }
    >
      <Text role="heading" variant="subtitle">
        {t('whatsApp.code.title')}
      </Text>
      <Card fill="panel">
        <View
          accessible
          role="img"
          aria-label={`${t('whatsApp.code.label')}, ${formatSpokenCode(code)}`}
          style={styles.code}
        >
          <Text variant="small" color="onPanel" align="center">
            {t('whatsApp.code.label')}
          </Text>
          <Text
            variant="code"
            color="onPanel"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatPickupCode(code)}
          </Text>
        </View>
      </Card>
      <Notice
        tone="warning"
        icon="timer-outline"
        message={t('whatsApp.code.expiresIn')}
        emphasis={formatCountdown(remainingMs)}
        isAnnounced={false}
      />
      <RowGroup>
        <ListRow
          icon="paper-plane-outline"
          title={t('whatsApp.code.sendTo', { recipientNumber })}
          subtitle={t('whatsApp.code.sendHint')}
        />
        <ListRow
          icon="sync-outline"
          title={t('whatsApp.code.return')}
          subtitle={t('whatsApp.code.returnHint')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.lg },
});
