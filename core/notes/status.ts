import type { NoteStatus } from './note';

export type StatusEvent =
  /** The user agreed to send, the server took the first of it, the result arrived, or the job ended without one. */
  | { type: 'confirm' | 'begin' | 'finish' | 'fail' }
  | { type: 'cancel'; earlier: NoteStatus }
  /** The user gave up on a failure. */
  | { type: 'dismiss'; hasResult: boolean };

const AWAITING: NoteStatus[] = ['queued', 'processing'];

export const awaitsResult = (status: NoteStatus): status is 'queued' | 'processing' =>
  AWAITING.includes(status);

const APPLIES_TO: Record<StatusEvent['type'], NoteStatus[]> = {
  confirm: ['draft', 'ready', 'failed'],
  begin: ['queued'],
  finish: ['processing'],
  fail: AWAITING,
  cancel: AWAITING,
  dismiss: ['failed'],
};

const LEADS_TO = { confirm: 'queued', begin: 'processing', finish: 'ready', fail: 'failed' } as const;

/** An event that comes out of turn, such as a reply after Cancel, changes nothing. */
export function nextStatus(status: NoteStatus, event: StatusEvent): NoteStatus {
  if (!APPLIES_TO[event.type].includes(status)) return status;
  if (event.type === 'cancel') return event.earlier;
  if (event.type === 'dismiss') return event.hasResult ? 'ready' : 'draft';
  return LEADS_TO[event.type];
}
