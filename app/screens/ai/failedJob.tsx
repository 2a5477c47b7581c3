import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import type { AiJob, Note } from '../../db/schema';
import { useAccount } from '../../store/account';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { useRouter } from '../common/routes';
import { RetryLater } from './retryLater';

export function FailedJob({ note, job }: { note: Note; job: AiJob | null }): ReactElement {
  const { aiQueue } = useServices();
  const router = useRouter();
  const account = useAccount();
  const retry = useAction(aiQueue.retry);
  const dismiss = useAction(() => aiQueue.dismissFailure(note.id));
  // Otherwise Retry leads to the confirmation: to sign in, to agree under another account, or to choose another part.
  const repeatable = job && job.ownerUid === account?.uid && job.failure !== 'invalid' ? job : null;

  return (
    <Banner kind="problem" message={note.errorMessage ?? 'This note couldn’t be processed.'}>
      <Button kind="text" tone="text" label="Dismiss" onPress={dismiss.run} />
      {repeatable?.failure === 'quota' || repeatable?.failure === 'refused' ? (
        <RetryLater onChoose={(notBefore) => retry.run(repeatable, notBefore)} />
      ) : (
        <Button
          kind="text"
          label="Retry"
          onPress={() =>
            repeatable ? retry.run(repeatable) : router.navigate('Process', { noteId: note.id })
          }
        />
      )}
    </Banner>
  );
}
