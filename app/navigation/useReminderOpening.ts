import type { NavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '../screens/shared/routes';

/** `navigation` is null until the navigator is ready. */
export function useReminderOpening(navigation: NavigationContainerRef<Routes> | null): void {} // SCAFFOLD
