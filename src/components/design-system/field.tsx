import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './use-announcement';

export type FieldProps = {
  label: string;
  /** Keeps `label` as the accessible name only, as in a search field. */
  isLabelHidden?: boolean;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** Puts a label above any control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  useAnnouncement(error && `${label}, ${error}`);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="smallStrong">{label}</Text>}
      {children}
      {!!error && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text role="alert" variant="caption" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});

/** The box around a field's value. An outline thickens its border without moving the content. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger, outlineWidth: 1 },
  disabled: { borderColor: colors.cardBorder, backgroundColor: colors.mutedSurface },
}));
