import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';

import { useThemeColors } from './theme';

/** Titles grow less than body text, as the systems' own do, so that a long word still fits a line. */
const MAX_SCALED_FONT_SIZE = 40;

const TIME_RANGE_PATTERN = /(\d\d:\d\d) – (\d\d:\d\d)/g;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

/** A line can break between a dash and a no-break space, so a zero-width one joins the two. */
function preventTimeRangeWrap(text: string): string {
  return text.replace(TIME_RANGE_PATTERN, '$1\u00a0–\ufeff\u00a0$2');
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {typeof children === 'string' ? preventTimeRangeWrap(children) : children}
    </NativeText>
  );
}
