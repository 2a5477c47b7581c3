import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { en, registerTranslation, TimePicker, TimePickerModal } from 'react-native-paper-dates';
import { ConfirmDialog } from '../../components/dialog';
import { Text } from '../../components/text';
import type { TimeOfDay } from '../../ports/notifier';
import { timeName } from './dateNames';

registerTranslation('en', en);

const TITLE = 'Remind me at';
const CONFIRM = 'Set reminder';

/** The dial's dialog is 328 points wide, and wider when large text widens its buttons. */
const NARROWEST_FOR_DIAL = 344;
const LARGEST_TEXT_FOR_DIAL = 1.5;

interface Props {
  time: TimeOfDay;
  onPick: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

/** The picker can call midnight 24. */
const timeOf = ({ hours, minutes }: { hours: number; minutes: number }): TimeOfDay => ({
  hour: hours % 24,
  minute: minutes,
});

const DialPicker = ({ time, onPick, onDismiss }: Props): ReactElement => (
  <TimePickerModal
    visible
    label={TITLE}
    confirmLabel={CONFIRM}
    hours={time.hour}
    minutes={time.minute}
    onDismiss={onDismiss}
    onConfirm={(picked) => onPick(timeOf(picked))}
  />
);

function TypedPicker({ time, onPick, onDismiss }: Props): ReactElement {
  const [typed, setTyped] = useState(time);
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');
  return (
    <ConfirmDialog
      visible
      title={TITLE}
      confirmLabel={CONFIRM}
      onConfirm={() => onPick(typed)}
      onDismiss={onDismiss}
    >
      <TimePicker
        inputType="keyboard"
        use24HourClock
        hours={typed.hour}
        minutes={typed.minute}
        focused={focused}
        onFocusInput={setFocused}
        onChange={(changed) => setTyped(timeOf(changed))}
      />
      <Text variant="secondary" tone="hint" centered>
        {`Hours run from 0 to 23.\nThis is ${timeName(typed)}.`}
      </Text>
    </ConfirmDialog>
  );
}

/** Mount it to open it. */
export function ReminderTimePicker({ time, onPick, onDismiss }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const Picker = width < NARROWEST_FOR_DIAL || fontScale > LARGEST_TEXT_FOR_DIAL ? TypedPicker : DialPicker;
  function pick(picked: TimeOfDay): void {
    onDismiss();
    onPick(picked);
  }
  return <Picker time={time} onPick={pick} onDismiss={onDismiss} />;
}
