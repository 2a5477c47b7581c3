import { type ReactElement, useState } from 'react';
import { DAY_HALVES, timeEntryOf, timeEntrySchema } from '../../../core/reflection/timeEntry';
import { ChipChoice } from '../../components/chips';
import { ConfirmDialog } from '../../components/dialog';
import { NumberFields } from '../../components/numberFields';
import type { TimeOfDay } from '../../ports/notifier';
import { usesTwelveHours } from './dateNames';

const FIELDS = { hour: 'Hour', minute: 'Minute' };
const HALVES = DAY_HALVES.map((value) => ({ value, label: value }));

interface Props {
  time: TimeOfDay;
  onPick: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

/** Mount it to open it. */
export function ReminderTimeDialog({ time, onPick, onDismiss }: Props): ReactElement {
  const [entry, setEntry] = useState(() => timeEntryOf(time, usesTwelveHours()));
  const [tried, setTried] = useState(false);
  const { data: picked, error } = timeEntrySchema.safeParse(entry);
  const issue = tried ? error?.issues[0] : undefined;

  function confirm(): void {
    setTried(true);
    if (!picked) return;
    onDismiss();
    onPick(picked);
  }

  return (
    <ConfirmDialog
      visible
      title="Remind me at"
      confirmLabel="Set reminder"
      onConfirm={confirm}
      onDismiss={onDismiss}
    >
      <NumberFields
        labels={FIELDS}
        digits={2}
        entry={entry}
        problem={issue && { field: issue.path[0], message: issue.message }}
        onChange={setEntry}
      />
      {entry.half && (
        <ChipChoice
          label="Half of the day"
          options={HALVES}
          value={entry.half}
          onChange={(half) => setEntry({ ...entry, half })}
        />
      )}
    </ConfirmDialog>
  );
}
