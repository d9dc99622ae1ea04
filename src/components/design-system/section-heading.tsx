import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

type SectionHeadingProps = {
  title: string;
  /** A badge or a text button at the end of the line. */
  trailing?: ReactNode;
};

export function SectionHeading({ title, trailing }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
