import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
import { spacing } from '@/constants/theme';
import type { Correspondent } from '@/services/api/generated';

import { CorrespondentPicture } from './correspondent-picture';

export function ConversationTitle({ correspondent }: { correspondent: Correspondent }) {
  return (
    <View style={styles.title}>
      <CorrespondentPicture correspondent={correspondent} size={40} />
      <View style={styles.lines}>
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {correspondent.name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {getMunicipality(correspondent.municipalityCode).name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
