import type { PassageRef } from '../../../core/scripture/passageRef';
import type { Scan } from '../../workflows/scan/scanPhoto';
import type { ScreenTable } from '../common/routes';
import { ScanReviewScreen } from './scanReviewScreen';
import { ScanScreen } from './scanScreen';
import { ScanStudyScreen } from './scanStudyScreen';

export type ScanRoutes = {
  Scan: undefined;
  /** A scan is stored nowhere, so the route carries it. Without one, the reference is entered by hand. */
  ScanReview: { scan?: Scan };
  ScanStudy: { passage: PassageRef };
};

export const scanScreens: ScreenTable<ScanRoutes> = {
  Scan: () => ScanScreen,
  ScanReview: () => ScanReviewScreen,
  ScanStudy: () => ScanStudyScreen,
};
