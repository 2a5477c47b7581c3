import { attempt } from 'es-toolkit';
import { unusableLink } from '../failure';

export type Format = 'audio' | 'markup' | 'text';

const SNIFFED_BYTES = 1024;
const CHARSET = /(?:charset|encoding)\s*=\s*["']?([\w-]+)/i;

const headOf = (bytes: Buffer): string => bytes.toString('latin1', 0, SNIFFED_BYTES);

const BYTE_ORDER_MARKS = { 'utf-8': '\xEF\xBB\xBF', 'utf-16le': '\xFF\xFE', 'utf-16be': '\xFE\xFF' };

/** By its byte order mark, the server's word, its own declaration, or else whether it is valid UTF-8. */
export function decodeText(bytes: Buffer, contentType: string): string {
  const head = headOf(bytes);
  const marked = Object.entries(BYTE_ORDER_MARKS).find(([, mark]) => head.startsWith(mark))?.[0];
  const declared = marked ?? CHARSET.exec(contentType)?.[1] ?? CHARSET.exec(head)?.[1];
  const [, text] = attempt(() =>
    new TextDecoder(declared, { fatal: !declared }).decode(bytes, { stream: true }),
  );
  return text ?? new TextDecoder('windows-1252').decode(bytes, { stream: true });
}

/** Church sites label files carelessly, so the first bytes count for more than the content type. */
export function formatOf(contentType: string, firstBytes: Buffer): Format {
  const head = decodeText(firstBytes.subarray(0, SNIFFED_BYTES), contentType).trimStart();
  if (/^(%PDF|PK\x03\x04)/.test(head) || /^image\/|msword/i.test(contentType))
    throw unusableLink('That link is a document or a picture, which can’t be read.');
  if (head.startsWith('<')) return 'markup';
  if (head.includes('\0') || !/^text\/|xml|json/i.test(contentType)) return 'audio';
  return /^text\/(plain|markdown)/i.test(contentType) ? 'text' : 'markup';
}
