import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { useSettled } from '../../components/useSettled';
import type { Action } from '../../store/useAction';
import { layout } from '../../styles';
import { shortDayName } from './dateNames';

interface Props {
  action: Action<[]>;
  /** The date that it will count for, when that is not the date it was begun. */
  creditedDate: string | null;
}

export function CompleteButton({ action, creditedDate }: Props): ReactElement {
  const settled = useSettled();
  return (
    <Button
      icon="checkmark"
      label={creditedDate ? `Complete day (${shortDayName(creditedDate)})` : 'Complete day'}
      disabled={!settled}
      busy={action.busy}
      onPress={action.run}
      style={layout.fill}
    />
  );
}
