import { words } from './cursor';

export const CHAPTER = words('chapter chapters chap ch');
export const VERSE = words('verse verses ver vs vv v');
export const NUMBER = words('number numbers');
export const THROUGH = words('to through thru till until -');
export const AND = words('and & or');
export const PAUSE = words(', .');
export const OF = words('of in from');
export const SAYS = words('says said reads tells states');
export const DETERMINERS = words(
  'a an one the this that these those each every my your his her our their another per',
);
