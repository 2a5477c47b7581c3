import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Routes } from '../screens/common/routes';
import { useServices } from '../store/services';

/** Opens the reflection when its reminder is tapped. `navigation` is null until the navigator is ready. */
export function useReminderOpening(navigation: NavigationContainerRef<Routes> | null): void {
  const { reminder } = useServices();
  const tapped = useStore(reminder.store, (state) => state.tapped);

  useEffect(() => {
    if (!tapped || !navigation) return;
    reminder.markOpened();
    navigation.navigate('Reflection', undefined, { pop: true });
  }, [tapped, navigation, reminder]);
}
