import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { isActive } from '../../db/aiJobs';
import type { Note } from '../../db/schema';
import { useAiIsSetUp } from '../../store/account';
import { useJobOfNote } from '../../store/ai';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { hasAiSource } from '../../workflows/ai/outgoing';
import { useRouter } from '../common/routes';
import { FailedJob } from './failedJob';
import { JobUnderWay } from './jobUnderWay';
import { NoAiBanner } from './noAiBanner';

function HeldResult({ noteId }: { noteId: string }): ReactElement {
  const keep = useAction(useServices().aiQueue.keepResult);
  return (
    <Banner
      icon="sparkles-outline"
      message="A new result is ready. It would replace the edits that you made while waiting."
    >
      <Button kind="text" tone="text" label="Keep my edits" onPress={() => keep.run(noteId, 'edited')} />
      <Button kind="text" label="Use the new result" onPress={() => keep.run(noteId, 'new')} />
    </Banner>
  );
}

/** In Note Detail: "Process with AI", the job’s progress, Cancel, the failure and Retry. */
export function JobPanel({ note }: { note: Note }): ReactElement | null {
  const router = useRouter();
  const isSetUp = useAiIsSetUp();
  const job = useJobOfNote(note.id).data;
  const confirm = (): void => router.navigate('Process', { noteId: note.id });

  if (job === undefined) return null;
  if (job && isActive(job)) return <JobUnderWay job={job} />;
  if (job?.heldResult) return <HeldResult noteId={note.id} />;
  if (note.status === 'failed') return <FailedJob note={note} job={job} />;
  if (!hasAiSource(note)) return null;
  if (note.status === 'ready') {
    return isSetUp ? (
      <Button kind="text" icon="refresh-outline" label="Process again" onPress={confirm} />
    ) : null;
  }
  return isSetUp ? (
    <Button icon="sparkles-outline" label="Process with AI" onPress={confirm} />
  ) : (
    <NoAiBanner />
  );
}
