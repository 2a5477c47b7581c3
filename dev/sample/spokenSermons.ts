import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { previousSunday, set, subWeeks } from 'date-fns';
import { putAiResult } from '../../app/db/aiResults';
import { replaceGeneratedCards } from '../../app/db/generatedCards';
import { insertNote } from '../../app/db/notes';
import type { Citation, JobResult, TranscriptSegment } from '../../core/jobs/result';
import { findReferences } from '../../core/scripture/findReferences';
import type { NodeLibrary } from '../node/library';
import sermons from './sermons.json';

type Sermon = (typeof sermons)[number];

/** What espeak-ng writes: 16-bit mono after a WAV header. */
const SAMPLE_RATE = 22_050;
const HEADER_BYTES = 44;

function speak(lines: string[], file: string): TranscriptSegment[] {
  const sound: Uint8Array[] = [];
  const transcript: TranscriptSegment[] = [];
  for (const text of lines) {
    const samples = execFileSync('espeak-ng', ['-s', '140', '--stdout', text]).subarray(HEADER_BYTES);
    const startSec = transcript.at(-1)?.endSec ?? 0;
    sound.push(samples);
    transcript.push({ text, startSec, endSec: startSec + samples.length / 2 / SAMPLE_RATE });
  }
  execFileSync('ffmpeg', [...`-v error -f s16le -ar ${SAMPLE_RATE} -i -`.split(' '), file], {
    input: Buffer.concat(sound),
  });
  return transcript;
}

function resultOf(sermon: Sermon, transcript: TranscriptSegment[]): JobResult {
  const cite = (line: number): Citation => ({
    quote: transcript[line]!.text,
    atSec: transcript[line]!.startSec,
  });
  const spoken = sermon.spoken.join('\n');
  const lineAt = (offset: number): number => spoken.slice(0, offset).split('\n').length - 1;
  return {
    ...sermon,
    engine: 'the sample library',
    transcript,
    takeaways: sermon.takeaways.map(({ text }) => text),
    takeawayCitations: sermon.takeaways.map(({ line }) => cite(line)),
    references: findReferences(spoken).map(({ ref, start }) => ({
      ...ref,
      origin: 'source',
      atSec: cite(lineAt(start)).atSec,
    })),
    flashcards: sermon.cards.map(({ front, back, line }) => ({ front, back, citation: cite(line) })),
  };
}

/** Short sermons from the last few Sundays, with audio that says what their transcripts say. */
export async function addSpokenSermons({
  library: { db },
  files,
  media,
  clock,
}: Pick<NodeLibrary, 'library' | 'files' | 'media' | 'clock'>): Promise<void> {
  for (const [age, sermon] of sermons.entries()) {
    const sunday = set(subWeeks(previousSunday(clock.now()), age), { hours: 10, minutes: 30 });
    const transcript = speak(sermon.spoken, fileURLToPath(await files.urlOf('spoken.m4a')));
    const result = resultOf(sermon, transcript);
    const { id } = await insertNote(
      db,
      {
        title: sermon.title,
        titleIsAutomatic: false,
        series: sermon.series,
        source: 'recording',
        status: 'ready',
        pinned: age === 0,
        audioUri: await media.save('audio', 'spoken.m4a'),
        durationSec: transcript.at(-1)!.endSec,
        userText: sermon.typed.join('\n'),
        paragraphTimes: sermon.typed.map((_, line) => transcript[line + 1]!.endSec!),
      },
      sunday,
    );
    await putAiResult(db, id, result, sunday);
    await replaceGeneratedCards(db, id, result.flashcards, sunday);
  }
}
