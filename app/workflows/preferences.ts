import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { localDateOf } from '../../core/localDate';
import { TRANSLATIONS } from '../../core/scripture/translations';
import type { Ports } from '../ports';

const STORAGE_KEY = 'sundayleaf.preferences';

/** A value that is missing or unreadable falls back alone, and the others are kept. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  translation: z.enum(TRANSLATIONS).catch('WEB'),
  readerSize: z.enum(['small', 'medium', 'large', 'largest']).catch('medium'),
  readerPaper: z.enum(['auto', 'light', 'warm', 'ink', 'black']).catch('auto'),
  /** The verse at the top of the reader, as a packed reference. */
  readerPlace: z.int().nullable().catch(null),
  /** A local date, YYYY-MM-DD. The reflection plan counts its days from here. */
  firstUseDate: z.iso.date().catch(''),
  reminderTime: z
    .object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) })
    .nullable()
    .catch(null),
  recordingReminderSeen: z.boolean().catch(false),
  playbackSpeed: z.number().min(0.5).max(2).catch(1),
  uploadOnWifiOnly: z.boolean().catch(false),
  lastBackupAt: z.number().nullable().catch(null),
  lastBackupOmitsMedia: z.boolean().catch(false),
});

export type PreferenceValues = z.infer<typeof preferencesSchema>;

export interface Preferences {
  store: StoreApi<PreferenceValues>;
  /** Takes effect at once, and resolves when it is stored. */
  change(changes: Partial<PreferenceValues>): Promise<void>;
  /** Back to how a new install starts. */
  reset(): Promise<void>;
}

export async function loadPreferences({
  storage,
  clock,
}: Pick<Ports, 'storage' | 'clock'>): Promise<Preferences> {
  const stored = preferencesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  const store = createStore(() => stored);

  function change(changes: Partial<PreferenceValues>): Promise<void> {
    store.setState(changes);
    return storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  }

  if (!stored.firstUseDate) await change({ firstUseDate: localDateOf(clock.now()) });
  return {
    store,
    change,
    reset: () => change(preferencesSchema.parse({ firstUseDate: localDateOf(clock.now()) })),
  };
}
