import { addAudioMark } from '../../app/db/audioMarks';
import { insertNote } from '../../app/db/notes';
import { aiResults } from '../../app/db/schema';

const SUNDAY = new Date(2027, 0, 3, 10, 30);

const SPOKEN = [
  'Most of us would rather be given a map than a guide.',
  'A shepherd in those hills walked in front, and the flock came after his voice.',
  'Notice that the valley is on the route. Nobody took a wrong turn.',
  'The table is laid while the trouble is still in the room.',
];

/** Ten minutes in lines of five seconds, each numbered so that a test can tell them apart. */
const transcript = Array.from({ length: 120 }, (_, line) => ({
  text: `${SPOKEN[line % SPOKEN.length]} (${line})`,
  startSec: line * 5,
  endSec: line * 5 + 5,
}));

export const FULL_RESULT = {
  engine: 'Scripted writer',
  hasTimestamps: true,
  summary:
    'Psalm 23 promises company and not an easy road. The shepherd goes ahead, the valley is part of the way, and the welcome comes before the danger has passed.',
  takeaways: ['God gives a guide where we ask for a map.', 'A hard season is no proof of a wrong turn.'],
  takeawayCitations: [
    { quote: 'rather be given a map than a guide', atSec: 200 },
    { quote: 'the valley is on the route', atSec: 410 },
  ],
  transcript,
  references: [
    { book: 'PSA', chapter: 23, verseStart: 4, verseEnd: 4, origin: 'source', atSec: 130 },
    { book: 'JHN', chapter: 10, verseStart: 11, verseEnd: 11, origin: 'suggested' },
  ],
  insights: ['Kings in the ancient Near East called themselves shepherds of their people.'],
  prompts: ['Where are you waiting for a map before you take a step?'],
  prayer: 'Good Shepherd, teach me your voice, and keep me close when the path drops out of the sun. Amen.',
};

/** A ten-minute recording with timed paragraphs and a mark; processed, if given a `result`. */
export async function addSermonNote({ library }, { result = null, ...fields } = {}) {
  const note = await insertNote(
    library.db,
    {
      title: 'Through the valley',
      source: 'recording',
      status: result ? 'ready' : 'draft',
      audioUri: 'media/audio/sermon.wav',
      durationSec: 600,
      userText: 'A guide, not a map\nThe valley is on the route, Psalm 23:4\nCall Mom this week',
      paragraphTimes: [22, 133, 480],
      ...fields,
    },
    SUNDAY,
  );
  if (note.audioUri) await addAudioMark(library.db, note.id, 301);
  if (result) {
    await library.db
      .insert(aiResults)
      .values({ noteId: note.id, generatedAt: SUNDAY.getTime(), hasTimestamps: false, ...result });
  }
  return note;
}
