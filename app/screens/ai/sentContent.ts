import type { AudioRange } from '../../../core/audio/audioRange';
import { formatAudioTime } from '../../../core/audioTime';
import type { JobKind } from '../../../core/jobs/contract';
import type { IconName } from '../../components/icon';

export const KIND_ICONS: Record<JobKind, IconName> = {
  audio: 'mic-outline',
  link: 'link-outline',
  passage: 'book-outline',
  question: 'chatbubble-ellipses-outline',
};

export const formatRange = ({ startSec, endSec }: AudioRange): string =>
  `${formatAudioTime(startSec)} to ${formatAudioTime(endSec)}`;
