import { StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/design-system';
import { spacing } from '@/constants/theme';

type FormHeadingProps = {
  icon: IconName;
  title: string;
  /** Omit it if the form starts with its own explanation. */
  message?: string;
};

export function FormHeading({ icon, title, message }: FormHeadingProps) {
  return (
    <View style={[styles.heading, !message && styles.aboveText]}>
      <IconTile icon={icon} tone="selected" />
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {!!message && <Text color="secondaryText">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.sm },
  aboveText: { marginBottom: -spacing.lg },
  title: { marginTop: spacing.sm },
});
