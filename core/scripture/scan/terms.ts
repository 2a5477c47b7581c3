import { stemmer } from 'stemmer';

/** Words that translations swap for one another, each group under its first. */
const SAME_WORDS = `
  lord yahweh jehovah yah, you thou thee ye, your thy thine, yourself thyself, to unto, on upon, my mine,
  will shall shalt wilt, have has hath hast, do does doth dost, did didst, are art, a an, who whom which,
  say said saith, spoke spake, brother brethren, whoever whosoever, whatever whatsoever, o oh`;

const USUAL_WORD = new Map(
  SAME_WORDS.split(',').flatMap((group) => {
    const [usual = '', ...others] = group.trim().split(' ');
    return others.map((other) => [other, usual] as const);
  }),
);

/** Lower case with no accents, possessives or contractions. */
export const plainWords = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ʼ', '’')
    .replace(/[\u0300-\u036f]|['’]s\b/g, '')
    .replace(/\bwon['’]t\b/g, 'will not')
    .replace(/\bcan(?:['’]|no)t\b/g, 'can not')
    .replace(/n['’]t\b/g, ' not');

/** What a word is indexed under, so that "loveth", "loves" and "loved" are one. */
export function termOf(word: string): string {
  const usual = USUAL_WORD.get(word);
  if (usual || word.length <= 5) return stemmer(usual ?? word.replace(/^(..)eth$/, '$1'));
  return stemmer(word.replace(/e(?:th|st)$/, 'ed').replace(/(...)our/, '$1or'));
}
