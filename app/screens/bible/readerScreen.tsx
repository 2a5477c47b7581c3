import type { ReactElement } from 'react';
import { packRef, type PassageRef } from '../../../core/scripture/passageRef';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { OpenChapter } from './reader/openChapter';
import { PaperTheme } from './reader/paperTheme';
import { ReaderBar } from './reader/readerBar';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactElement {
  const { passage, resume = false } = route.params;
  const goTo = (next: PassageRef): void => navigation.setParams({ passage: next, resume: false });
  return (
    <PaperTheme>
      <Page title={null} scroll={false}>
        <ReaderBar passage={passage} onGoTo={goTo} />
        <OpenChapter key={packRef(passage)} passage={passage} resume={resume} onGoTo={goTo} />
      </Page>
    </PaperTheme>
  );
}
