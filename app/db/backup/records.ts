import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';
import { MEDIA_ENTRY } from '../../../core/backup/entries';
import { linkSchema } from '../../../core/jobs/contract';
import { jobResultSchema, passageRefSchema } from '../../../core/jobs/result';
import { audioPartsOf, type NoteAudio } from '../../../core/notes/note';
import { passageExists } from '../../../core/scripture/passageRef';
import {
  aiResults,
  attachments,
  audioMarks,
  flashcards,
  folders,
  highlights,
  notes,
  playbackPositions,
  recordingRemarks,
  recordingSegments,
  reflectionDays,
  savedPassages,
  verseNotes,
} from '../schema';

const ref = passageRefSchema.refine(passageExists);
const mediaPath = z.string().regex(MEDIA_ENTRY);
const { takeaways, takeawayCitations, references, insights, prompts, transcript } = jobResultSchema.shape;

const cardSchema = createSelectSchema(flashcards, {
  verseRef: ref.nullable(),
  citation: takeawayCitations.unwrap().element,
  original: z.object({ front: z.string(), back: z.string() }).nullable(),
});

/** A note with every row that belongs to it. */
export const noteRecordSchema = z.object({
  note: createSelectSchema(notes, {
    status: z.enum(['draft', 'ready', 'failed']),
    preachedOn: z.iso.date().nullable(),
    audioUri: mediaPath.nullable(),
    audioParts: z.array(z.object({ uri: mediaPath, durationSec: z.number() })).nullable(),
    linkUrl: linkSchema.nullable(),
    scanRef: ref.nullable(),
    paragraphTimes: z.array(z.number().nullable()),
  }),
  result: createSelectSchema(aiResults, {
    takeaways,
    takeawayCitations,
    references,
    insights,
    prompts,
    transcript,
  }).nullable(),
  attachments: z.array(createSelectSchema(attachments, { imageUri: mediaPath })),
  audioMarks: z.array(createSelectSchema(audioMarks)),
  playbackPositions: z.array(createSelectSchema(playbackPositions)),
  flashcards: z.array(cardSchema),
  recordingRemarks: z.array(createSelectSchema(recordingRemarks)),
  recordingSegments: z.array(createSelectSchema(recordingSegments, { path: mediaPath })),
});

/** All that belongs to no note. */
export const libraryRecordSchema = z.object({
  folders: z.array(createSelectSchema(folders)),
  highlights: z.array(createSelectSchema(highlights, { ref })),
  verseNotes: z.array(createSelectSchema(verseNotes, { ref })),
  savedPassages: z.array(createSelectSchema(savedPassages, { ref })),
  reflectionDays: z.array(createSelectSchema(reflectionDays, { date: z.iso.date() })),
  flashcards: z.array(cardSchema),
});

export type NoteRecord = z.infer<typeof noteRecordSchema>;
export type LibraryRecord = z.infer<typeof libraryRecordSchema>;

export const mediaOf = (
  record: { note: NoteAudio } & Pick<NoteRecord, 'attachments' | 'recordingSegments'>,
): string[] => [
  ...audioPartsOf(record.note).map(({ uri }) => uri),
  ...record.attachments.map(({ imageUri }) => imageUri),
  ...record.recordingSegments.map(({ path }) => path),
];
