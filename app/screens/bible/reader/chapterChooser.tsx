import { type ReactElement, useState } from 'react';
import { type BookCode, bookName, chapterCount } from '../../../../core/scripture/books';
import { type PassageRef, wholeChapter } from '../../../../core/scripture/passageRef';
import { LinkRow } from '../../../components/rows';
import { Sheet } from '../../../components/sheet';
import { BookPicker } from '../bookPicker';
import { ChapterGrid } from '../chapterGrid';

interface Props {
  current: PassageRef;
  onPick: (chapter: PassageRef) => void;
  onDismiss: () => void;
}

/** Mount it to open it. */
export function ChapterChooser({ current, onPick, onDismiss }: Props): ReactElement {
  const [book, setBook] = useState(current.book);
  const [choosingBook, setChoosingBook] = useState(false);

  function pickChapter(chapter: PassageRef): void {
    onDismiss();
    onPick(chapter);
  }

  const pickBook = (picked: BookCode): void =>
    chapterCount(picked) > 1 ? setBook(picked) : pickChapter(wholeChapter(picked, 1));

  if (choosingBook)
    return <BookPicker visible selected={book} onPick={pickBook} onDismiss={() => setChoosingBook(false)} />;
  return (
    <Sheet visible title={bookName(book)} onDismiss={onDismiss}>
      <LinkRow icon="library-outline" label="Choose another book" onPress={() => setChoosingBook(true)} />
      <ChapterGrid book={book} current={current} onPick={pickChapter} />
    </Sheet>
  );
}
