import type { IconName } from '@/components/design-system';
import type { HandoverMode } from '@/services/api/generated';

export const handoverModeIcons: Record<HandoverMode, IconName> = {
  farm: 'home-outline',
  relay: 'cube-outline',
  delivery: 'car-outline',
};
