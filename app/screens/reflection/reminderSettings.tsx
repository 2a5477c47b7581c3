import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { LinkRow, SwitchRow } from '../../components/rows';
import { Section } from '../../components/section';
import { usePreference, useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { timeName } from './dateNames';
import { ReminderTimeDialog } from './reminderTimeDialog';

const SUGGESTED_TIME = { hour: 7, minute: 30 };

/** The reminder section of Settings. */
export function ReminderSettings(): ReactElement {
  const { reminder, device } = useServices();
  const [time] = usePreference('reminderTime');
  const blocked = useStore(reminder.store, (state) => state.blocked);
  const [picking, setPicking] = useState(false);
  const choose = useAction(reminder.choose);
  const openSettings = useAction(device.openSettings);

  return (
    <Section title="Daily reflection">
      <SwitchRow
        icon="notifications-outline"
        label="Daily reminder"
        value={time !== null}
        onChange={(on) => (on ? setPicking(true) : choose.run(null))}
      />
      {time && (
        <LinkRow
          icon="time-outline"
          label="Reminder time"
          detail={timeName(time)}
          onPress={() => setPicking(true)}
        />
      )}
      {blocked && (
        <Banner
          kind="problem"
          icon="notifications-off-outline"
          message="Notifications are turned off for Sundayleaf, so the reminder can’t appear. Allow them in your phone’s settings and it will begin."
        >
          <Button kind="text" label="Open settings" onPress={openSettings.run} />
        </Banner>
      )}
      {picking && (
        <ReminderTimeDialog
          time={time ?? SUGGESTED_TIME}
          onPick={choose.run}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
