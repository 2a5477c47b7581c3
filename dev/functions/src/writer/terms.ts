const COMMON_WORDS = new Set(
  `a about above after again against ago all almost along already also although always am among an and another any anyone anything
  are art as at away back be became because become been before being between bible both bring brought but by call called came can
  cannot chapter come comes coming could day days dear did do does doing done dost doth down during each else even ever every
  everyone everything far few find first for found friend friends from get gets getting give given go goes going gone gonna good got
  great had has hast hath have having he hear heard her here hers herself him himself his how however i if in indeed into is it
  its itself just keep kind know last let like little long look lot made make makes making man many may maybe me mean means meant
  men might mine more morning most much must my myself nay need never next no nor not nothing now o of off often oh okay on
  once one only onto or other others ought our ours ourselves out over own part people perhaps place put quite rather really right
  said saith same saw say saying says scripture see seem seems seen shall shalt she should since so some someone something
  sometimes start still stop such sure take talk teach tell than thank that the thee their theirs them themselves then there therefore these they
  thine thing things think this those thou though thought three through thus thy till time times to today told too took two
  under until unto up upon us use used verse verses very want wants was way we well went were what whatever when where whether
  which while who whoever whom whose why will wilt with within without would ye yeah year years yes yet you your yours yourself
  yourselves`.split(/\s+/),
);

export interface Term {
  word: string;
  /** The same for "love", "loves" and "loved". */
  stem: string;
}

export const wordsOf = (text: string): string[] => text.match(/\p{L}+(?:['’]\p{L}+)?/gu) ?? [];

/** Whether a word says what a text is about. */
export const isTelling = (word: string): boolean =>
  word.length > 2 && !/['’]|^[ivxl]+$/.test(word) && !COMMON_WORDS.has(word.toLowerCase());

const stemOf = (word: string): string =>
  word.toLowerCase().replace(/(?<=.{3})(ing|eth|ed|es|e|(?<!s)s)$/, '');

export const termsOf = (text: string): Term[] =>
  wordsOf(text)
    .filter(isTelling)
    .map((word) => ({ word, stem: stemOf(word) }));
