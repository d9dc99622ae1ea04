import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';

import { useThemeColors } from './theme';

/** Titles grow less than body text, as the systems' own do, so that a long word still fits a line. */
const MAX_SCALED_FONT_SIZE = 40;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
