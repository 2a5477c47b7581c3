import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/dialog';
import { useRouter } from './routes';

/** While a form has unsaved text, asks before Back, a swipe or Android's button leaves it. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const router = useRouter();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmDialog
      visible={leaving !== null}
      title="Discard your changes?"
      message="What you typed here hasn’t been saved."
      confirmLabel="Discard"
      destructive
      onConfirm={() => leaving && router.dispatch(leaving)}
      onDismiss={() => setLeaving(null)}
    />
  );
}
