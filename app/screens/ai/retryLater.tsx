import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { type MenuItem, MenuSheet } from '../../components/menuSheet';
import { useStanding } from '../../store/account';
import { useServices } from '../../store/services';

export function RetryLater({ onChoose }: { onChoose: (notBefore?: Date) => void }): ReactElement {
  const { clock } = useServices();
  const renewsAt = useStanding().allowance?.renewsAt;
  const [open, setOpen] = useState(false);

  const items: MenuItem[] = [
    { label: 'Now', icon: 'refresh-outline', onPress: () => onChoose() },
    { label: 'In an hour', icon: 'time-outline', onPress: () => onChoose(addHours(clock.now(), 1)) },
    { label: 'Tomorrow', icon: 'sunny-outline', onPress: () => onChoose(addDays(clock.now(), 1)) },
  ];
  if (renewsAt) {
    const label = `When my allowance renews on ${format(renewsAt, 'MMMM d')}`;
    items.push({ label, icon: 'calendar-outline', onPress: () => onChoose(new Date(renewsAt)) });
  }

  return (
    <>
      <Button kind="text" label="Retry later" onPress={() => setOpen(true)} />
      <MenuSheet visible={open} title="Send it again" items={items} onDismiss={() => setOpen(false)} />
    </>
  );
}
