import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing, type ColorName } from '@/constants/theme';

import { ScalePressable } from './scale-pressable';
import { createThemedStyles, useThemeColors } from './theme';

type CardProps = ViewProps & {
  fill?: ColorName;
  /** Pass `false` for content that reaches the edges, such as a photo. */
  isPadded?: boolean;
  onPress?: () => void;
};

export function Card({ fill = 'surface', isPadded = true, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    fill === 'mutedSurface' && styles.borderless,
    { backgroundColor: colors[fill] },
    style,
  ];
  if (onPress) return <ScalePressable style={cardStyle} onPress={onPress} {...props} />;
  return <View style={cardStyle} {...props} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card with a divider between its children, for menus and short lists. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  padded: { gap: spacing.sm, padding: spacing.md },
  borderless: { borderColor: colors.mutedSurface },
  divider: { height: 1, backgroundColor: colors.cardBorder },
}));
