import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Icon, Text, useAnnouncement } from '@/components/design-system';
import { MAX_BAR_FONT_SCALE, radius, spacing } from '@/constants/theme';

type ProgressStepsProps = { labels: string[]; currentIndex: number };

/** Numbered circles on a line. The steps before `currentIndex` show a check mark. */
export function ProgressSteps({ labels, currentIndex }: ProgressStepsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary = t('business.progress', {
    number: currentIndex + 1,
    total: labels.length,
    label: labels[currentIndex],
  });
  useAnnouncement(summary);

  /** The style of the line that leads to step `index`. */
  function getLineStyle(index: number) {
    if (index === 0 || index === labels.length) return styles.line;
    return [styles.line, index <= currentIndex ? styles.reached : styles.upcomingLine];
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.steps}>
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.track}>
            <View style={getLineStyle(index)} />
            <View style={[styles.circle, index <= currentIndex && styles.reached]}>
              {index < currentIndex ? (
                <Icon name="checkmark" size={16} color="onPrimary" />
              ) : (
                <Text
                  variant="captionStrong"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  color={index === currentIndex ? 'onPrimary' : 'secondaryText'}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            <View style={getLineStyle(index + 1)} />
          </View>
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'text' : 'secondaryText'}
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { flexDirection: 'row' },
  step: { flex: 1, gap: spacing.xs },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, height: 2 },
  upcomingLine: { backgroundColor: colors.cardBorder },
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  reached: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
