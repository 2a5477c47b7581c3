import { type ReactElement, useState } from 'react';
import { formatAudioTime } from '../../../core/audioTime';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/dialog';
import { deleteRemarks, isUnsaved, listRemarks, listSegments } from '../../db/recordings';
import type { RecordingRemark, SegmentRow } from '../../db/schema';
import { useLibraryQuery } from '../../store/queries';
import { useRecordingNoteId } from '../../store/recording';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { discardSegments } from '../../workflows/recording/segmentFiles';

function sentenceFor({ kind, startSec, endSec }: RecordingRemark): string {
  const end = formatAudioTime(endSec);
  return {
    silence: `No sound reached the microphone from ${formatAudioTime(startSec)} to ${end}.`,
    storageFull: `Recording stopped at ${end} because storage was full.`,
    recovered: `The app was closed while recording. Everything up to ${end} was recovered.`,
  }[kind];
}

function DamagedFiles({ segments }: { segments: SegmentRow[] }): ReactElement {
  const services = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const remove = useAction(() => discardSegments(services, segments));
  const share = useAction(async () => {
    for (const { path } of segments) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      await services.sharing.shareFile({
        url: await services.files.urlOf(path),
        name,
        mimeType: 'application/octet-stream',
      });
    }
  });
  return (
    <Banner
      kind="problem"
      message="Part of this recording is damaged and can’t be played. Its file is kept, since a repair tool on a computer may be able to read it."
    >
      <Button kind="text" tone="text" label="Delete file" onPress={() => setIsAsking(true)} />
      <Button kind="text" label="Share file" onPress={share.run} busy={share.busy} />
      <ConfirmDialog
        visible={isAsking}
        title="Delete the damaged file?"
        message="What couldn’t be read from it will be gone for good. The note and the audio that plays will stay."
        confirmLabel="Delete"
        destructive
        onConfirm={remove.run}
        onDismiss={() => setIsAsking(false)}
      />
    </Banner>
  );
}

/** What befell a note's recording. For nearly every note that is nothing. */
export function RecordingRemarks({ noteId }: { noteId: string }): ReactElement | null {
  const { library, recording } = useServices();
  const isBeingRecorded = useRecordingNoteId() === noteId;
  const { data: [remarks, segments] = [[], []] } = useLibraryQuery(['recordingRemarks', noteId], (db) =>
    Promise.all([listRemarks(db, noteId), listSegments(db, noteId)]),
  );
  const dismiss = useAction(() => deleteRemarks(library.db, noteId));
  const saveAgain = useAction(() => recording.saveAgain(noteId));
  if (isBeingRecorded) return null;

  const damaged = segments.filter(({ kind }) => kind === 'damaged');
  return (
    <>
      {remarks.length > 0 && (
        <Banner message={remarks.map(sentenceFor).join('\n')}>
          <Button kind="text" label="Dismiss" onPress={dismiss.run} />
        </Banner>
      )}
      {segments.some(isUnsaved) && (
        <Banner
          kind="problem"
          message="This recording is kept, but there wasn’t room to finish saving it, so skipping through it may not work. Free some space, then finish saving."
        >
          <Button kind="text" label="Finish saving" onPress={saveAgain.run} busy={saveAgain.busy} />
        </Banner>
      )}
      {damaged.length > 0 && <DamagedFiles segments={damaged} />}
    </>
  );
}
