import { useIsFocused } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, createThemedStyles, Icon, Text, type IconName } from '@/components/design-system';
import { radius, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { requestPermission, usePermission } from '@/hooks/use-permission';
import { getAppServices } from '@/services/app-services';
import type { QrPreviewProps } from '@/services/device/qr-scanner';

// The header, the code boxes, the result and the footer, which must fit beside the panel.
const RESERVED_HEIGHT = 520;
const MIN_HEIGHT = 140;
const MAX_HEIGHT = 300;

/** The camera's picture, or the reason why it is off. */
export function ScannerPanel({ onScan }: QrPreviewProps) {
  const styles = useStyles();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const minHeight = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, availableHeight));
  return (
    <View style={[styles.panel, { minHeight }]}>
      <ScannerContent targetSize={minHeight / 2} onScan={onScan} />
    </View>
  );
}

function ScannerContent({ targetSize, onScan }: QrPreviewProps & { targetSize: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const permission = usePermission('qrScanner');
  const { Preview } = getAppServices().qrScanner;

  if (!isOnline) return <Explanation icon="cloud-offline-outline" message={t('pickups.offline')} />;
  if (!permission) return null;
  if (permission === 'requestable') {
    return (
      <Explanation icon="camera-outline" message={t('pickups.camera.requestable')}>
        <Button
          variant="outline"
          label={t('pickups.camera.allow')}
          onPress={() => requestPermission('qrScanner')}
        />
      </Explanation>
    );
  }
  if (permission === 'blocked') {
    return (
      <Explanation icon="videocam-off-outline" message={t('pickups.camera.blocked')}>
        <Button variant="outline" label={t('shell.openSettings')} onPress={openSettings} />
      </Explanation>
    );
  }
  return (
    <>
      {isFocused && <Preview onScan={onScan} />}
      <Icon name="scan-outline" size={targetSize} color="onPanel" />
      <View style={styles.instruction}>
        <Text variant="small" color="onPanel" align="center">
          {t('pickups.camera.instruction')}
        </Text>
      </View>
    </>
  );
}

function Explanation({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>) {
  return (
    <>
      <Icon name={icon} size={44} color="onPanel" />
      <Text variant="small" color="onPanel" align="center">
        {message}
      </Text>
      {children}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  instruction: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.backdrop,
  },
}));
