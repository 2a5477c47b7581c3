import type { ReactElement } from 'react';
import { en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import type { TimeOfDay } from '../../ports/notifier';

registerTranslation('en', en);

interface Props {
  time: TimeOfDay;
  onPick: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

/** Mount it to open it. */
export function ReminderTimePicker({ time, onPick, onDismiss }: Props): ReactElement {
  return (
    <TimePickerModal
      visible
      label="Remind me at"
      confirmLabel="Set reminder"
      hours={time.hour}
      minutes={time.minute}
      onDismiss={onDismiss}
      onConfirm={({ hours, minutes }) => {
        onDismiss();
        // The picker can call midnight 24.
        onPick({ hour: hours % 24, minute: minutes });
      }}
    />
  );
}
