import { sum } from 'es-toolkit/math';

/** What follows 0xFF at the start of an mp3 frame or an ADTS frame. */
const SECOND_BYTES = [0xe2, 0xe3, 0xf2, 0xf3, 0xfa, 0xfb, 0xf0, 0xf1, 0xf8, 0xf9];
const FEWEST_FRAMES = 20;

/**
 * Whether these bytes are mp3 or ADTS frames, even if they begin mid-frame as a saved broadcast does.
 * A stream repeats one header, where other data spells each about as often as the rest.
 */
export function isFrameStream(bytes: Uint8Array): boolean {
  const counts = SECOND_BYTES.map(() => 0);
  for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const kind = SECOND_BYTES.indexOf(bytes[at + 1]!);
    if (kind >= 0) counts[kind]!++;
  }
  const commonest = Math.max(...counts);
  return commonest >= FEWEST_FRAMES && commonest > sum(counts) / 2;
}
