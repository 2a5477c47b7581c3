const MAX_CHARACTERS = 60;

/** A title as a file name that every system and every address accepts. */
export function fileNameFor(title: string, extension: string): string {
  const words = title.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  return `${Array.from(words.trim()).slice(0, MAX_CHARACTERS).join('').trim() || 'Note'}.${extension}`;
}
