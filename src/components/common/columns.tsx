import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** The children stack when a column would be narrower than this, at 100 % text. */
const MIN_COLUMN_WIDTH = 112;

/** Lays its children out side by side, in equal widths. */
export function Columns({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={columnStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
