import type { AudioDescription } from '../../../core/audio/describeAudio';
import { newId } from '../../../core/ids';
import type { AudioPart } from '../../../core/notes/note';
import { insertNote } from '../../db/notes';
import type { Note } from '../../db/schema';
import type { PickedFile } from '../../ports/filePicker';
import { TEMP_FOLDER } from '../../ports/fileStore';
import type { Context } from '../context';
import { checkAudioFile } from './checkAudioFile';

type Needs = Pick<Context, 'files' | 'media' | 'audioCutter' | 'library' | 'clock'>;

/** mp3, m4a, wav and aac, in each spelling that file providers use. */
export const AUDIO_MIME_TYPES = [
  ...['mpeg', 'mp3', 'x-mp3', 'x-mpeg'],
  ...['mp4', 'm4a', 'x-m4a', 'mp4a-latm'],
  ...['wav', 'x-wav', 'wave', 'vnd.wave'],
  ...['aac', 'x-aac', 'aac-adts', 'aacp', 'vnd.dlna.adts'],
].map((subtype) => `audio/${subtype}`);

const LONGEST_LABEL = 120;

const tidied = (label = ''): string =>
  Array.from(label.replace(/\s+/g, ' ').trim()).slice(0, LONGEST_LABEL).join('');

const titleOf = (audio: AudioDescription, fileName: string): string =>
  tidied(audio.title) ||
  tidied(fileName.replace(/\.(mp3|m4a|mp4|wav|aac)$/i, '').replaceAll('_', ' ')) ||
  'Imported audio';

/** Stores it under its true extension, by which iOS chooses a parser, and ADTS as m4a, which Android can seek. */
async function storeAudio(
  { files, media, audioCutter }: Needs,
  location: string,
  { extension, durationSec }: AudioDescription,
): Promise<AudioPart> {
  const renamed = `${TEMP_FOLDER}/${newId()}.${extension}`;
  let ready = { path: renamed, endSec: durationSec };
  try {
    await files.move(location, renamed);
    const adts = extension === 'aac' ? await audioCutter.measure(renamed) : null;
    if (adts && !adts.isDamaged) ready = await audioCutter.join([renamed]);
    return { uri: await media.save('audio', ready.path), durationSec: ready.endSec };
  } finally {
    await files.remove(renamed);
    await files.remove(ready.path);
  }
}

/** Makes a draft note of a picked file. A refusal or a failure leaves no note and no file. */
export async function importAudio(context: Needs, { location, name }: PickedFile): Promise<Note> {
  const { files, media, library, clock } = context;
  let stored: AudioPart | undefined;
  try {
    const audio = await checkAudioFile(files, location);
    stored = await storeAudio(context, location, audio);
    const labels = { title: titleOf(audio, name), speaker: tidied(audio.artist) || null };
    return await insertNote(
      library.db,
      { ...labels, source: 'import', audioUri: stored.uri, durationSec: stored.durationSec },
      clock.now(),
    );
  } catch (error) {
    if (stored) await media.remove(stored.uri);
    throw error;
  } finally {
    await files.remove(location);
  }
}
