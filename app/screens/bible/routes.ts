import type { PassageRef } from '../../../core/scripture/passageRef';
import type { ScreenTable } from '../shared/routes';
import { ReaderScreen } from './readerScreen';

export type BibleRoutes = {
  Reader: { passage: PassageRef };
};

export const bibleScreens: ScreenTable<BibleRoutes> = {
  Reader: () => ReaderScreen,
};
