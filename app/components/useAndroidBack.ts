import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button calls `onBack` instead of leaving the screen. The latest to ask wins. */
export function useAndroidBack(onBack: () => void, active = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
