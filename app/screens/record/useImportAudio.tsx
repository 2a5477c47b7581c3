import { type ReactElement, useState } from 'react';
import { messageFor } from '../../../core/userError';
import { Button } from '../../components/button';
import { Dialog } from '../../components/dialog';
import { Text } from '../../components/text';
import { useServices } from '../../store/services';
import { type Action, useAction } from '../../store/useAction';
import { AUDIO_MIME_TYPES, importAudio } from '../../workflows/import/importAudio';
import { useRouter } from '../common/routes';

const NOT_COPIED = 'This file couldn’t be copied. Check that the phone has free space, then try again.';

/** Picks a file, checks it and opens the new note, or says in `dialog` why it was refused. */
export function useImportAudio(): Action<[]> & { dialog: ReactElement } {
  const services = useServices();
  const router = useRouter();
  const [refusal, setRefusal] = useState<{ name: string; reason: string } | null>(null);
  const dismiss = (): void => setRefusal(null);

  const pick = useAction(async () => {
    const picked = await services.filePicker.pick(AUDIO_MIME_TYPES);
    if (!picked) return;
    try {
      const note = await importAudio(services, picked);
      router.navigate('Note', { noteId: note.id });
    } catch (error) {
      setRefusal({ name: picked.name, reason: messageFor(error, NOT_COPIED) });
    }
  });

  const dialog = (
    <Dialog
      visible={refusal !== null}
      title="This file wasn’t imported"
      onDismiss={dismiss}
      actions={<Button label="Close" onPress={dismiss} />}
    >
      <Text variant="label" numberOfLines={2}>
        {refusal?.name}
      </Text>
      <Text tone="hint">{refusal?.reason}</Text>
    </Dialog>
  );
  return { ...pick, dialog };
}
