import type { ReactElement } from 'react';
import { bookName } from '../../../core/scripture/books';
import { placeToResume } from '../../../core/scripture/reading';
import { usePreference } from '../../store/services';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { ChapterGrid } from './chapterGrid';

export function ChaptersScreen({ route, navigation }: ScreenProps<'Chapters'>): ReactElement {
  const { book } = route.params;
  const [place] = usePreference('readerPlace');
  return (
    <Page title={bookName(book)}>
      <ChapterGrid
        book={book}
        current={placeToResume(place)}
        onPick={(passage) => navigation.navigate('Reader', { passage })}
      />
    </Page>
  );
}
