import { sum } from 'es-toolkit/math';
import type { AudioRange } from '../../../core/audio/audioRange';
import { isAudioTooLong, MAX_AUDIO_BYTES, MAX_AUDIO_MINUTES } from '../../../core/limits';
import { audioPartsOf } from '../../../core/notes/note';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { UserError } from '../../../core/userError';
import { findJobOfNote } from '../../db/aiJobs';
import { findResultEdit } from '../../db/aiResults';
import { findLastSentRange } from '../../db/aiSendings';
import { readPassage, readPassageText } from '../../db/bible';
import type { Db } from '../../db/db';
import { findNote } from '../../db/notes';
import type { JobRequest, Note } from '../../db/schema';
import type { FileStore } from '../../ports/fileStore';
import type { Context } from '../context';

export const AUDIO_GONE_MESSAGE = 'This note’s audio is no longer on this phone.';

/** What the confirmation shows. The queue sends this very `request`, and nothing else of the note. */
export interface Outgoing {
  note: Note;
  request: JobRequest;
  /** An estimate for a part of a recording, which is cut only when it is sent. */
  bytes: number;
  durationSec: number;
  /** When the user last edited the result that this will replace. */
  editedAt: number | null;
  /** The part chosen last time. The choice starts from it, so what was left out is not sent by oversight. */
  lastRange: AudioRange | null;
}

type Sources = Pick<Context, 'files' | 'bundled' | 'preferences'>;

/** Typed notes and photos are never sent, so a note with only those has no source. */
export const hasAiSource = (note: Note): boolean =>
  Boolean(note.audioUri ?? note.linkUrl ?? note.question ?? note.scanRef);

export function textOf(request: JobRequest): string {
  if (request.kind === 'link') return request.link;
  if (request.kind === 'question') return request.question;
  return request.kind === 'passage' ? request.text : '';
}

export const textBytesOf = (request: JobRequest): number => new TextEncoder().encode(textOf(request)).length;

export function audioLimitProblem({
  bytes,
  durationSec,
}: Pick<Outgoing, 'bytes' | 'durationSec'>): string | null {
  if (isAudioTooLong(durationSec))
    return `AI can take at most ${MAX_AUDIO_MINUTES} minutes of audio. Choose a shorter part.`;
  if (bytes > MAX_AUDIO_BYTES)
    return `AI can take at most ${MAX_AUDIO_BYTES / 2 ** 20} MB of audio. Choose a shorter part.`;
  return null;
}

export function sizesOf(files: FileStore, paths: string[]): Promise<number[]> {
  return Promise.all(
    paths.map(async (path) => {
      const size = await files.size(path);
      if (!size) throw new UserError(AUDIO_GONE_MESSAGE);
      return size;
    }),
  );
}

async function versesOf({ bundled, preferences }: Sources, ref: PassageRef): Promise<string> {
  const { translation } = await readPassageText(bundled, preferences.store.getState().translation, ref);
  return (await readPassage(bundled, translation, ref)).map(({ text }) => text).join('\n');
}

async function requestFor(sources: Sources, { linkUrl, question, scanRef }: Note): Promise<JobRequest> {
  if (linkUrl) return { kind: 'link', link: linkUrl };
  if (question) return { kind: 'question', question };
  if (scanRef) return { kind: 'passage', ref: scanRef, text: await versesOf(sources, scanRef) };
  return { kind: 'audio', range: null };
}

/** Null when the note is gone, or has nothing that AI can take. */
export async function describeOutgoing(sources: Sources, db: Db, noteId: string): Promise<Outgoing | null> {
  const note = await findNote(db, noteId);
  if (!note || !hasAiSource(note)) return null;
  const request = await requestFor(sources, note);
  const audioBytes = sum(
    await sizesOf(
      sources.files,
      audioPartsOf(note).map(({ uri }) => uri),
    ),
  );
  const last = (await findJobOfNote(db, noteId))?.request;
  return {
    note,
    request,
    bytes: audioBytes + textBytesOf(request),
    durationSec: note.durationSec ?? 0,
    editedAt: (await findResultEdit(db, noteId))?.editedAt ?? null,
    lastRange: last?.kind === 'audio' ? last.range : await findLastSentRange(db, noteId),
  };
}

export function narrowedTo(whole: Outgoing, range: AudioRange | null): Outgoing {
  const durationSec = range ? range.endSec - range.startSec : whole.durationSec;
  if (durationSec >= whole.durationSec) return whole;
  const bytes = Math.round((whole.bytes * durationSec) / whole.durationSec);
  return { ...whole, request: { kind: 'audio', range }, durationSec, bytes };
}
