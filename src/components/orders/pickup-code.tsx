import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createThemedStyles, Icon, Text, useThemeColors } from '@/components/design-system';
import { radius, spacing } from '@/constants/theme';
import { useMaximumBrightness } from '@/hooks/use-maximum-brightness';
import { formatPickupCode, formatSpokenCode } from '@/lib/codes';
import { useSavedOrder } from '@/stores/pickup-code-store';

const QR_CODE_SIZE = 128;

type PickupCodeProps = { orderId: string };

/** The saved code of an order as large digits and a QR code. It renders nothing without one. */
export function PickupCodePanel({ orderId }: PickupCodeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const code = useSavedOrder(orderId)?.pickupCode;
  useMaximumBrightness(code !== undefined);
  if (!code) return null;

  return (
    <View style={styles.panel}>
      <SpokenCode code={code}>
        <Text variant="small" color="onPanel" align="center">
          {t('orders.code.title')}
        </Text>
        <Text variant="code" color="onPanel" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {formatPickupCode(code)}
        </Text>
      </SpokenCode>
      <View accessible role="img" aria-label={t('orders.code.qrCode')} style={styles.qrCode}>
        <QRCode
          value={code}
          size={QR_CODE_SIZE}
          color={colors.qrCode}
          backgroundColor={colors.qrCodeFill}
        />
      </View>
      <View style={styles.footnote}>
        <Icon name="cloud-offline-outline" size={16} color="onPanel" />
        <Text variant="caption" color="onPanel" style={styles.footnoteText}>
          {t('orders.code.availableOffline')}
        </Text>
      </View>
    </View>
  );
}

/** The saved code of an order on one line. It renders nothing without one. */
export function InlinePickupCode({ orderId }: PickupCodeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const code = useSavedOrder(orderId)?.pickupCode;
  if (!code) return null;

  return (
    <SpokenCode code={code}>
      <View style={styles.inlineCode}>
        <Text variant="caption" color="secondaryText">
          {t('orders.code.label')}
        </Text>
        <Text variant="price" color="primary">
          {formatPickupCode(code)}
        </Text>
      </View>
    </SpokenCode>
  );
}

/** Has screen readers read `code` digit by digit, in place of `children`. */
function SpokenCode({ code, children }: PropsWithChildren<{ code: string }>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('orders.code.spoken', { digits: formatSpokenCode(code) })}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.panel,
  },
  // The padding is the quiet zone of four modules that scanners need.
  qrCode: { padding: spacing.xl, borderRadius: radius.card, backgroundColor: colors.qrCodeFill },
  footnote: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  footnoteText: { flexShrink: 1 },
  inlineCode: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
}));
