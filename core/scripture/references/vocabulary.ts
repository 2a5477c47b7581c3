import { words } from './cursor';

/** With the short forms that people type, and those that captions leave when they drop a syllable. */
export const CHAPTER = words('chapter chapters chapt chap chpt chter chaper ch');
export const VERSE = words('verse verses vers ver vs vv v');
export const NUMBER = words('number numbers');
export const THROUGH = words('to through thru till until -');
export const AND = words('and & or');
export const PAUSE = words(', .');
export const OF = words('of in from');
export const SAYS = words('says said reads tells states');
export const TURNING = words('turn turning open bible bibles page text passage series');
export const DETERMINERS = words(
  'a an one the this that these those each every my your his her our their another per',
);
