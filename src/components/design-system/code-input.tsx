import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { CODE_LENGTH, extractDigits } from '@/lib/codes';

import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Text } from './text';

type CodeInputProps = FieldProps &
  Pick<TextInputProps, 'autoFocus' | 'autoComplete' | 'readOnly'> & {
    ref?: Ref<TextInput>;
    value: string;
    onChange: (code: string) => void;
    /** Called when the last digit is entered. */
    onComplete?: (code: string) => void;
  };

/** Six boxes under one invisible input, so that paste, autofill and screen readers see one field. */
export function CodeInput({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  value,
  onChange,
  onComplete,
  ...inputProps
}: CodeInputProps) {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    const code = extractDigits(text).slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.box,
                isFocused && index === activeIndex && boxStyles.focused,
                !!error && boxStyles.invalid,
              ]}
            >
              <Text variant="amount">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          inputMode="numeric"
          caretHidden
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
