import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { layout } from '../styles';
import { Field, FieldError } from './field';

interface Props<Name extends string, Entry> {
  labels: Record<Name, string>;
  digits: number;
  entry: Entry;
  problem?: { field: unknown; message: string };
  onChange: (entry: Entry) => void;
}

const NARROWEST_FIELD = 62;

/** Short numbers side by side. They are too narrow for an error each, so they share the line beneath. */
export function NumberFields<Name extends string, Entry extends Record<Name, string>>({
  labels,
  digits,
  entry,
  problem,
  onChange,
}: Props<Name, Entry>): ReactElement {
  const minWidth = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View style={styles.fields}>
      <View style={layout.wrap}>
        {(Object.keys(labels) as Name[]).map((name) => (
          <View key={name} style={[layout.fill, { minWidth }]}>
            <Field
              label={labels[name]}
              value={entry[name]}
              inputMode="numeric"
              maxLength={digits}
              selectTextOnFocus
              invalid={problem?.field === name}
              onChangeText={(typed) => onChange({ ...entry, [name]: typed })}
            />
          </View>
        ))}
      </View>
      {problem && <FieldError message={problem.message} />}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.sm } });
