import type { Amount } from '../jobs/account';
import { plural } from '../plural';

/** Rounded down, so that it never promises more than there is. */
function describeLength(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  if (hours === 0) return plural(minutes, 'minute');
  return minutes === 0 ? plural(hours, 'hour') : `${plural(hours, 'hour')} ${plural(minutes, 'minute')}`;
}

export const describeAmountLeft = ({ audioSec, requests }: Amount): string =>
  `${describeLength(audioSec)} of audio and ${plural(requests, 'request')} left`;
