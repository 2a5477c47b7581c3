import { type ReactElement, useState } from 'react';
import { bookName, isBookCode, TESTAMENT_NAMES, TESTAMENTS } from '../../../../core/scripture/books';
import { ChipTabs } from '../../../components/chips';
import type { SearchScope } from '../../../db/bibleSearch';
import { BookPicker } from '../bookPicker';

interface Props {
  scope: SearchScope;
  onChange: (scope: SearchScope) => void;
}

export function ScopeChips({ scope, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const book = isBookCode(scope) ? scope : undefined;
  return (
    <>
      <ChipTabs<SearchScope | 'book'>
        label="Search in"
        value={book ? 'book' : scope}
        options={[
          { value: 'all', label: 'All' },
          { value: 'book', label: book ? bookName(book) : 'Book', icon: 'chevron-down' },
          ...TESTAMENTS.map((value) => ({ value, label: TESTAMENT_NAMES[value] })),
        ]}
        onChange={(value) => (value === 'book' ? setPicking(true) : onChange(value))}
      />
      <BookPicker visible={picking} selected={book} onPick={onChange} onDismiss={() => setPicking(false)} />
    </>
  );
}
