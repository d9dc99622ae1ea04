import * as Haptics from 'expo-haptics';

const hapticEffects = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof hapticEffects): void {
  void hapticEffects[effect]();
}
