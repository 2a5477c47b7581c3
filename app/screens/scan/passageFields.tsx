import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { bookName } from '../../../core/scripture/books';
import type { PassageEntry } from '../../../core/scripture/passageEntry';
import type { RefProblem } from '../../../core/scripture/passageRef';
import { NumberFields } from '../../components/numberFields';
import { LinkRow } from '../../components/rows';
import { SPACE } from '../../constants/layout';
import { BookPicker } from '../bible/bookPicker';

interface Props {
  entry: PassageEntry;
  problem?: RefProblem;
  onChange: (entry: PassageEntry) => void;
}

const NUMBERS = { chapter: 'Chapter', verseStart: 'Verse', verseEnd: 'To' };

export function PassageFields({ entry, problem, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <View style={styles.fields}>
      <LinkRow
        icon="book-outline"
        label={entry.book ? bookName(entry.book) : 'Choose a book'}
        detail={entry.book && 'Change book'}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      <NumberFields labels={NUMBERS} digits={3} entry={entry} problem={problem} onChange={onChange} />
      <BookPicker
        visible={picking}
        selected={entry.book}
        onPick={(book) => onChange({ ...entry, book })}
        onDismiss={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.sm } });
