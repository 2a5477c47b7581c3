import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { PreferenceValues } from '../workflows/preferences';
import type { Services } from '../workflows/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}

export function usePreference<Key extends keyof PreferenceValues>(
  key: Key,
): [value: PreferenceValues[Key], change: (value: PreferenceValues[Key]) => void] {
  const { preferences, notices } = useServices();
  const value = useStore(preferences.store, (values) => values[key]);
  return [value, (next) => void preferences.change({ [key]: next }).catch(notices.showFailure)];
}
