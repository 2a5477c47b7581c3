import type { ReactElement } from 'react';
import { BOOK_CODES, type BookCode, bookName } from '../../../../core/scripture/books';
import { DIVISIONS } from '../../../../core/scripture/divisions';
import { Card } from '../../../components/card';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { noteCountsByBook } from '../../../db/noteReferences';
import { useLibraryQuery } from '../../../store/queries';
import { Loaded } from '../../common/loaded';
import { Page } from '../../common/page';
import { useRouter } from '../../common/routes';
import { TileGrid } from '../tileGrid';
import { Bookshelf } from './bookshelf';
import { BookTile } from './bookTile';

function captionFor([leader, tied]: BookCode[]): string {
  if (!leader)
    return 'A book fills in when a passage from it is heard in a sermon, typed in a note, on a slide or scanned.';
  return tied
    ? 'The stronger the shade, the more notes.'
    : `Your notes turn most often to ${bookName(leader)}.`;
}

function SermonMap({ counts }: { counts: Partial<Record<BookCode, number>> }): ReactElement {
  const router = useRouter();
  const notesIn = (book: BookCode): number => counts[book] ?? 0;
  const visited = BOOK_CODES.filter((book) => notesIn(book) > 0);
  const most = Math.max(1, ...visited.map(notesIn));
  // By the square root, so that one long series does not flatten every other book.
  const weightOf = (book: BookCode): number => Math.sqrt(notesIn(book) / most);

  return (
    <>
      <Card>
        <Text variant="serifHeading">
          {visited.length} of {BOOK_CODES.length} books
        </Text>
        <Text variant="secondary" tone="hint">
          {captionFor(visited.filter((book) => notesIn(book) === most))}
        </Text>
        {visited.length > 0 && <Bookshelf weightOf={weightOf} />}
      </Card>
      {DIVISIONS.map(({ name, books }) => (
        <Section key={name} title={name}>
          <TileGrid items={books} narrowestTile={56}>
            {(book) => (
              <BookTile
                book={book}
                notes={notesIn(book)}
                weight={weightOf(book)}
                onPress={() => router.navigate('BookNotes', { book })}
              />
            )}
          </TileGrid>
        </Section>
      ))}
    </>
  );
}

export function SermonMapScreen(): ReactElement {
  const counts = useLibraryQuery(['noteCountsByBook'], noteCountsByBook);
  return (
    <Page title="Sermon map">
      <Loaded query={counts}>{(loaded) => <SermonMap counts={loaded} />}</Loaded>
    </Page>
  );
}
