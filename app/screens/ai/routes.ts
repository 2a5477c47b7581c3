import type { ScreenTable } from '../common/routes';
import { LinkScreen } from './linkScreen';
import { AskScreen } from './askScreen';
import { ProcessScreen } from './processScreen';
import { SentScreen } from './sentScreen';

export type AiRoutes = {
  Link: undefined;
  Ask: undefined;
  Process: { noteId: string };
  Sent: undefined;
};

export const aiScreens: ScreenTable<AiRoutes> = {
  Link: () => LinkScreen,
  Ask: () => AskScreen,
  Process: () => ProcessScreen,
  Sent: () => SentScreen,
};
