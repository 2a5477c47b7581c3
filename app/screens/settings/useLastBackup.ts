import { formatNoteDate } from '../../../core/library/noteDate';
import { usePreference } from '../../store/services';

export function useLastBackup(): string {
  const [lastBackupAt] = usePreference('lastBackupAt');
  return lastBackupAt === null ? 'No backup yet' : `Last backup ${formatNoteDate(lastBackupAt)}`;
}
