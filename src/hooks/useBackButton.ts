import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
