export const NOTE_SOURCES = ['recording', 'import', 'link', 'scan', 'question', 'written'] as const;
export const NOTE_STATUSES = ['draft', 'queued', 'processing', 'ready', 'failed'] as const;

export type NoteSource = (typeof NOTE_SOURCES)[number];
export type NoteStatus = (typeof NOTE_STATUSES)[number];

export interface AudioPart {
  uri: string;
  durationSec: number;
}

export interface NoteAudio {
  audioUri: string | null;
  durationSec: number | null;
  audioParts: AudioPart[] | null;
}

/** The files that make up a note's audio, in playing order: nearly always one, or none. */
export const audioPartsOf = ({ audioUri, durationSec, audioParts }: NoteAudio): AudioPart[] =>
  audioParts ?? (audioUri ? [{ uri: audioUri, durationSec: durationSec ?? 0 }] : []);
