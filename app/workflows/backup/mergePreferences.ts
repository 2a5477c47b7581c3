import { compact } from 'es-toolkit/array';
import { pick, pickBy } from 'es-toolkit/object';
import { preferencesSchema, type PreferenceValues } from '../preferences';
import type { Manifest } from './manifest';

export const asLastBackup = ({ createdAt, omitsMedia }: Manifest): Partial<PreferenceValues> => ({
  lastBackupAt: createdAt,
  lastBackupOmitsMedia: omitsMedia,
});

/** A choice made on this phone stands, and the backup fills in the rest. The plan counts from the earlier start. */
export function mergePreferences(ours: PreferenceValues, manifest: Manifest): Partial<PreferenceValues> {
  const defaults = preferencesSchema.parse({});
  const theirs = preferencesSchema.parse(manifest.preferences);
  return {
    ...pickBy(theirs, (_, key) => ours[key] === defaults[key]),
    firstUseDate: compact([ours.firstUseDate, theirs.firstUseDate]).sort()[0],
    ...(manifest.createdAt > (ours.lastBackupAt ?? 0)
      ? asLastBackup(manifest)
      : pick(ours, ['lastBackupAt', 'lastBackupOmitsMedia'])),
  };
}
