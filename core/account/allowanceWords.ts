import type { Amount } from '../jobs/account';

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Rounded down, so that it never promises more than there is. */
function describeLength(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  if (hours === 0) return counted(minutes, 'minute');
  return minutes === 0 ? counted(hours, 'hour') : `${counted(hours, 'hour')} ${counted(minutes, 'minute')}`;
}

export const describeAmountLeft = ({ audioSec, requests }: Amount): string =>
  `${describeLength(audioSec)} of audio and ${counted(requests, 'request')} left`;
