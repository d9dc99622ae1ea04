import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, typography } from '@/constants/theme';

import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles, useThemeColors } from './theme';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<TextInput>;
    icon?: IconName;
    /** A unit shown after the value, such as "€". */
    suffix?: string;
    /** Keeps only the invalid border of an `error` that is shown elsewhere. */
    isErrorHidden?: boolean;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  suffix,
  isErrorHidden,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={isErrorHidden ? undefined : error}
      style={style}
    >
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          !!error && boxStyles.invalid,
          inputProps.readOnly && boxStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {!!suffix && <Text color="secondaryText">{suffix}</Text>}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'designSystem.hideText' : 'designSystem.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    // Covers the border of the box, which is as high as a touch target.
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -1,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.sm },
}));
