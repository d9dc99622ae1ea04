import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/theme';

import { useThemeColors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
};

/** Hidden from screen readers: the adjacent text or the enclosing control carries the name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
