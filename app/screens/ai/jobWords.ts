import { format } from 'date-fns/format';
import prettyBytes from 'pretty-bytes';
import type { JobKind } from '../../../core/jobs/contract';
import type { IconName } from '../../components/icon';
import type { AiJob } from '../../db/schema';
import type { JobActivity } from '../../workflows/ai/jobRun';

type Progress = NonNullable<JobActivity['progress']>;

const STAGES: Record<JobKind, Progress['stage'][]> = {
  audio: ['uploading', 'preparing', 'transcribing', 'writing'],
  link: ['fetching', 'preparing', 'transcribing', 'writing'],
  passage: ['writing'],
  question: ['writing'],
};

const STAGE_TITLES: Record<Progress['stage'], string> = {
  uploading: 'Sending the audio',
  fetching: 'Opening the link',
  preparing: 'Preparing the audio',
  transcribing: 'Transcribing',
  writing: 'Writing your note',
};

const CARRY_ON = 'You can leave this screen. The result will be here when you come back.';

function detailOf({ stage, done, total }: Progress): string {
  if (stage === 'uploading')
    return `${prettyBytes(done)} of ${prettyBytes(total)}. Keep Sundayleaf open until it’s sent.`;
  return total > 1 ? `${done} of ${total} parts done. ${CARRY_ON}` : CARRY_ON;
}

export function describeJob(
  job: AiJob,
  { hold, progress }: JobActivity,
): { icon: IconName; title: string; detail: string } {
  if (hold === 'later' && job.notBefore) {
    const detail = `It will be sent after ${format(job.notBefore, "MMMM d 'at' p")}, when Sundayleaf is open.`;
    return { icon: 'time-outline', title: 'Waiting to retry', detail };
  }
  if (hold === 'wifi') {
    return {
      icon: 'wifi-outline',
      title: 'Waiting for Wi-Fi',
      detail: 'It will be sent by itself once you’re on Wi-Fi.',
    };
  }
  if (hold === 'connection') {
    const detail = `${job.remoteId ? 'The result will arrive' : 'It will be sent'} by itself once the service can be reached.`;
    return { icon: 'cloud-offline-outline', title: 'Waiting for a connection', detail };
  }
  const icon = job.remoteId ? 'sparkles-outline' : 'cloud-upload-outline';
  if (progress) return { icon, title: STAGE_TITLES[progress.stage], detail: detailOf(progress) };
  return { icon, title: job.remoteId ? 'Working on it' : 'Sending', detail: CARRY_ON };
}

export function stepsOf({ kind }: AiJob, { progress }: JobActivity): { steps: number; reached: number } {
  const stages = STAGES[kind];
  const reached = progress ? stages.indexOf(progress.stage) + progress.done / Math.max(1, progress.total) : 0;
  return { steps: stages.length, reached };
}
