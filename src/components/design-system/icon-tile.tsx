import { StyleSheet, View } from 'react-native';

import { radius, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { useThemeColors } from './theme';

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
};

export function IconTile({ icon, tone = 'primary' }: IconTileProps) {
  const colors = useThemeColors();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
