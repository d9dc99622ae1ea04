import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ScalePressable, Text } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import type { Correspondent } from '@/services/api/generated';

import { CorrespondentPicture } from './correspondent-picture';

/** The header of a conversation. A partner's opens its page. */
export function ConversationTitle({ correspondent }: { correspondent: Correspondent }) {
  const navigation = useNavigation();
  const partnerId = correspondent.partner?.id;
  const title = (
    <View style={styles.title}>
      <CorrespondentPicture correspondent={correspondent} size={40} />
      <View style={styles.lines}>
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {correspondent.name}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {getMunicipality(correspondent.municipalityCode).name}
        </Text>
      </View>
    </View>
  );

  if (!partnerId) return title;
  return (
    <ScalePressable
      role="link"
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Partner', { partnerId })}
    >
      {title}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
