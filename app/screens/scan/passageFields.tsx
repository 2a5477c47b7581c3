import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { bookName } from '../../../core/scripture/books';
import type { PassageEntry } from '../../../core/scripture/passageEntry';
import type { RefProblem } from '../../../core/scripture/passageRef';
import { Field, FieldError } from '../../components/field';
import { LinkRow } from '../../components/rows';
import { SPACE } from '../../constants/layout';
import { layout } from '../../styles';
import { usePalette } from '../../theme';
import { BookPicker } from '../bible/bookPicker';

interface Props {
  entry: PassageEntry;
  problem?: RefProblem;
  onChange: (entry: PassageEntry) => void;
}

const NUMBER_FIELDS = [
  { name: 'chapter', label: 'Chapter' },
  { name: 'verseStart', label: 'Verse' },
  { name: 'verseEnd', label: 'To verse' },
] as const;
const NARROWEST_FIELD = 88;

export function PassageFields({ entry, problem, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { danger } = usePalette();
  const { fontScale } = useWindowDimensions();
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
      <View style={layout.wrap}>
        {NUMBER_FIELDS.map(({ name, label }) => (
          <View key={name} style={[layout.fill, { minWidth: NARROWEST_FIELD * fontScale }]}>
            <Field
              label={label}
              value={entry[name]}
              inputMode="numeric"
              maxLength={3}
              selectTextOnFocus
              {...(problem?.field === name && { outlineColor: danger, activeOutlineColor: danger })}
              onChangeText={(typed) => onChange({ ...entry, [name]: typed })}
            />
          </View>
        ))}
      </View>
      {problem && <FieldError message={problem.message} />}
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
