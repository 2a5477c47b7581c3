import { fromByteArray } from 'base64-js';
import { type AnkiCard, asAnkiFile } from '../../../core/share/anki';
import { fileNameFor } from '../../../core/share/fileName';
import { asHtml } from '../../../core/share/html';
import { asMarkdown } from '../../../core/share/markdown';
import type { NoteDocument } from '../../../core/share/noteDocument';
import { asPlainText } from '../../../core/share/plainText';
import { UserError } from '../../../core/userError';
import { type FileStore, TEMP_FOLDER } from '../../ports/fileStore';
import { withReader } from '../../ports/withReader';
import { withWriter } from '../../ports/withWriter';
import type { Context } from '../context';

/** Android passes shared text between apps in a small buffer, so more than this goes as a file. */
const MAX_MESSAGE_CHARACTERS = 50_000;
/** A PDF's photos are all in memory at once while it is set. */
const MAX_PHOTO_MEGABYTES = 30;

type Sharer = Pick<Context, 'files' | 'sharing' | 'device'>;

export type DocumentFormat = 'text' | 'markdown' | 'pdf';

async function shareAsFile(
  { files, sharing }: Sharer,
  name: string,
  mimeType: string,
  text: string,
): Promise<void> {
  const path = `${TEMP_FOLDER}/${name}`;
  await withWriter(files, path, (writer) => writer.write(new TextEncoder().encode(text)));
  await sharing.shareFile({ url: await files.urlOf(path), name, mimeType });
}

/** As data URLs, since iOS lets a printed page open no file. */
async function readPictures(files: FileStore, { sections }: NoteDocument): Promise<Map<string, string>> {
  const pictures = new Map<string, string>();
  let bytesLeft = MAX_PHOTO_MEGABYTES * 2 ** 20;
  for (const block of sections.flatMap(({ blocks }) => blocks)) {
    if (block.kind !== 'photo') continue;
    const size = await files.size(block.uri);
    if (!size) continue;
    if ((bytesLeft -= size) < 0) {
      throw new UserError(
        `A PDF holds up to ${MAX_PHOTO_MEGABYTES} MB of photos. Leave out Photos to share this note.`,
      );
    }
    const bytes = await withReader(files, block.uri, (file) => file.read(0, size));
    pictures.set(block.uri, `data:image/jpeg;base64,${fromByteArray(bytes)}`);
  }
  return pictures;
}

export async function shareDocument(
  sharer: Sharer,
  document: NoteDocument,
  format: DocumentFormat,
): Promise<void> {
  const named = (extension: string): string => fileNameFor(document.title, extension);
  switch (format) {
    case 'text': {
      const text = asPlainText(document);
      return text.length > MAX_MESSAGE_CHARACTERS
        ? shareAsFile(sharer, named('txt'), 'text/plain', text)
        : sharer.device.shareText(text);
    }
    case 'markdown':
      return shareAsFile(sharer, named('md'), 'text/markdown', asMarkdown(document));
    case 'pdf':
      return sharer.sharing.sharePdf({
        html: asHtml(document, await readPictures(sharer.files, document)),
        name: named('pdf'),
      });
  }
}

export async function shareCards(sharer: Sharer, title: string, cards: AnkiCard[]): Promise<void> {
  if (cards.length === 0) throw new UserError('There are no flashcards to export yet.');
  await shareAsFile(sharer, fileNameFor(`${title} flashcards`, 'txt'), 'text/plain', asAnkiFile(cards));
}
