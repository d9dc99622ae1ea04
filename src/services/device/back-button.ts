import { BackHandler } from 'react-native';

export type BackButton = {
  /** Calls `onPress` in place of Android's back action. Returns the function that restores it. */
  interceptPresses(onPress: () => void): () => void;
};

export const backButton: BackButton = {
  interceptPresses(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
