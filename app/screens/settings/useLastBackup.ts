import { formatNoteDate } from '../../../core/library/noteDate';
import { usePreference } from '../../store/services';

export function useLastBackup(): string {
  const [lastBackupAt] = usePreference('lastBackupAt');
  const [omitsMedia] = usePreference('lastBackupOmitsMedia');
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatNoteDate(lastBackupAt)}${omitsMedia ? ', without audio or photos' : ''}`;
}
