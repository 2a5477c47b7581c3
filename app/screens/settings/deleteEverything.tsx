import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/dialog';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { deleteEverything } from '../../workflows/deleteEverything';
import { useRouter } from '../common/routes';
import { useLastBackup } from './useLastBackup';

export function DeleteEverything(): ReactElement {
  const services = useServices();
  const router = useRouter();
  const lastBackup = useLastBackup();
  const [asking, setAsking] = useState(false);
  const erase = useAction(async () => {
    setAsking(false);
    await deleteEverything(services);
    // A reset also drops what the screens hold, such as a search that was typed.
    router.reset({ routes: [{ name: 'Tabs' }] });
    services.notices.show('All local data was deleted.');
  });

  return (
    <>
      <Button
        kind="outlined"
        tone="danger"
        icon="trash-outline"
        label="Delete all local data"
        busy={erase.busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Delete all local data?"
        message="Every note, recording, photo, Bible mark, flashcard, reflection and setting on this phone will be deleted, and you will be signed out. This can’t be undone."
        confirmLabel="Delete everything"
        destructive
        onConfirm={erase.run}
        onDismiss={() => setAsking(false)}
      >
        <Banner icon="archive-outline" message={lastBackup} />
      </ConfirmDialog>
    </>
  );
}
