import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `onPress` is defined, Android's back button calls it and does not leave the screen. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onPress !== undefined;
  const notifyPress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
