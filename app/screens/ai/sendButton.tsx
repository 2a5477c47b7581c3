import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/dialog';
import { Text } from '../../components/text';
import { useAccount } from '../../store/account';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import type { Outgoing } from '../../workflows/ai/outgoing';
import { useRouter } from '../common/routes';

export function SendButton({ outgoing, disabled }: { outgoing: Outgoing; disabled: boolean }): ReactElement {
  const { aiQueue } = useServices();
  const router = useRouter();
  const account = useAccount();
  const [asking, setAsking] = useState(false);
  const send = useAction(async () => {
    setAsking(false);
    await aiQueue.enqueue(outgoing);
    if (router.isFocused()) router.goBack();
  });

  if (!account) {
    return (
      <>
        <Text variant="secondary" tone="hint" centered>
          AI needs an account. Nothing is sent yet.
        </Text>
        <Button label="Sign in" onPress={() => router.navigate('SignIn')} />
      </>
    );
  }
  return (
    <>
      <Button
        label="Send"
        icon="arrow-up"
        disabled={disabled}
        busy={send.busy}
        onPress={outgoing.editedAt ? () => setAsking(true) : send.run}
      />
      <ConfirmDialog
        visible={asking}
        title="Replace your edits?"
        message="You corrected this note’s AI text. The new result will take its place when it arrives. Your own notes and edited flashcards stay."
        confirmLabel="Replace"
        onConfirm={send.run}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
