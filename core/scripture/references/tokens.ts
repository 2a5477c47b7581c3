import { withoutTimestamps } from './timestamps';

/** A word, a punctuation mark or a number. "One hundred and nineteen" is one token. */
export interface Token {
  /** In lower case, with one kind of dash and of apostrophe. */
  word: string;
  start: number;
  end: number;
  number?: number;
  ordinal?: number;
  /** A number written in words. */
  spelled?: boolean;
}

const numbered = (words: string, first: number, step: number): [string, number][] =>
  words.split(' ').map((word, index) => [word, first + index * step]);

const CARDINALS = new Map([
  ...numbered('one two three four five six seven eight nine ten eleven twelve', 1, 1),
  ...numbered('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
]);
const ORDINALS = new Map([
  ...numbered('first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth', 1, 1),
  ...numbered('thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth', 13, 1),
  ...numbered(
    'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth hundredth',
    20,
    10,
  ),
]);
const VALUES = new Map([...CARDINALS, ...ORDINALS]);

const anyOf = (values: Map<string, number>, least: number, most: number): string =>
  `(?:${[...values].flatMap(([word, value]) => (value >= least && value <= most ? word : [])).join('|')})\\b`;

const BELOW_HUNDRED = `(?:${anyOf(CARDINALS, 20, 90)}[\\s-]${anyOf(VALUES, 1, 9)}|${anyOf(VALUES, 1, 90)})`;
const SPELLED = new RegExp(
  `(?:one[\\s-])?hundred(?:th|(?:\\sand)?[\\s-]${BELOW_HUNDRED})?\\b|${BELOW_HUNDRED}`,
  'y',
);

/** "1th" and "2th" are the letters to the Thessalonians, and no ordinals. */
const TOKEN =
  /[a-z\u00c0-\u1fff\u3040-\ud7ff]+(?:'[a-z]+)?|\d{1,3}(?:,\d{3})+(?!\d)|(?![12]th)\d+(?:st|nd|rd|th)\b|\d+|[.,;:!?&()%$/-]/g;

const HESITATION = /,? (?:uh|um|uhm|erm)\b,?|, (?:you know|let's (?:say|see)|what is it),/g;

/** It would read as a range that began on the line above. */
const BULLET = /\n[ \t]*-+(?![\d-])/g;

/** A slip for the colon in "John 3;16". Between two references a semicolon has a space or a verse beside it. */
const MISTYPED_COLON = /;(?<=[a-z]{2}\.? ?\d+;)(?=\d+\b(?![:.;]\d))/g;

/** Lower case and plain punctuation, with every character where it was. */
export const plainText = (text: string): string =>
  text
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('+', '&')
    .replace(MISTYPED_COLON, ':')
    .replace(/[\u2010-\u2015\u2212]/g, '-');

function spelledNumber(phrase: string, start: number): Token {
  const words = phrase.replace(/^one.(?=hundred)/, '').split(/[\s-]/);
  const value = words.reduce((sum, word) => sum + (VALUES.get(word) ?? 0), 0);
  const kind = ORDINALS.has(words.at(-1)!) ? 'ordinal' : 'number';
  return { word: phrase, start, end: start + phrase.length, [kind]: value, spelled: true };
}

export function tokenize(text: string): Token[] {
  const plain = withoutTimestamps(plainText(text))
    .replace(HESITATION, (sound) => ' '.repeat(sound.length))
    .replace(BULLET, (bullet) => bullet.replaceAll('-', ' '));
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(plain); match; match = TOKEN.exec(plain)) {
    const word = match[0];
    let token: Token = { word, start: match.index, end: TOKEN.lastIndex };
    if (word[0]! <= '9' && word[0]! >= '0') {
      token[/\d$/.test(word) ? 'number' : 'ordinal'] = parseInt(word.replaceAll(',', ''), 10);
    } else if (VALUES.has(word)) {
      SPELLED.lastIndex = token.start;
      token = spelledNumber(SPELLED.exec(plain)?.[0] ?? word, token.start);
      TOKEN.lastIndex = token.end;
      if (word === 'hundred' && tokens.at(-1)?.word === 'a') token.start = tokens.pop()!.start;
    }
    tokens.push(token);
  }
  return tokens;
}
