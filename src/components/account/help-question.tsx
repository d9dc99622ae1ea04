import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ScalePressable, Text } from '@/components/design-system';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';

export function HelpQuestion({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ScalePressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="smallStrong" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </ScalePressable>
      {isExpanded && (
        <Text variant="small" color="secondaryText" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.sm },
});
