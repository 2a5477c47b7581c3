import { useRef, useState } from 'react';
import { formatNoteDate } from '../../../core/library/noteDate';
import { plural } from '../../../core/plural';
import { messageFor } from '../../../core/userError';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import type { OnProgress } from '../../workflows/backup/progress';
import { pickAndRestore, shareBackup } from '../../workflows/backup/transfer';

export type Direction = 'backup' | 'restore';

export type TransferState = { direction: Direction } & (
  { percent: number } | { message: string; failed: boolean }
);

interface Transfer {
  state: TransferState | null;
  busy: boolean;
  backUp(withMedia: boolean): void;
  restore(): void;
  cancel(): void;
}

const FAILURES: Record<Direction, string> = {
  backup: 'The backup couldn’t be made. Check that the phone has free space, then try again.',
  restore: 'This backup couldn’t be restored. Check that the phone has free space, then try again.',
};

export function useTransfer(): Transfer {
  const services = useServices();
  const [state, setState] = useState<TransferState | null>(null);
  const canceled = useRef(false);

  const { run, busy } = useAction(
    async (direction: Direction, work: (onProgress: OnProgress) => Promise<string | null>) => {
      canceled.current = false;
      setState({ direction, percent: 0 });
      try {
        const message = await work((share) => {
          if (canceled.current) throw new Error('Canceled');
          const percent = Math.floor(share * 100);
          setState((last) =>
            last && 'percent' in last && last.percent === percent ? last : { direction, percent },
          );
        });
        setState(message ? { direction, message, failed: false } : null);
      } catch (error) {
        setState(
          canceled.current
            ? null
            : { direction, message: messageFor(error, FAILURES[direction]), failed: true },
        );
      }
    },
  );

  return {
    state,
    busy,
    backUp: (withMedia) =>
      run('backup', async (onProgress) => {
        await shareBackup(services, { withMedia, onProgress });
        return 'The backup was made. Check that it arrived where you sent it.';
      }),
    restore: () =>
      run('restore', async (onProgress) => {
        const backup = await pickAndRestore(services, onProgress);
        return (
          backup &&
          `Restored the backup of ${formatNoteDate(backup.createdAt)}, with ${plural(backup.noteCount, 'note')}.`
        );
      }),
    cancel() {
      canceled.current = true;
    },
  };
}
