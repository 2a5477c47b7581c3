import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_COLORS } from '../../../core/scripture/highlights';
import { ChipTabs } from '../../components/chips';
import { SearchField } from '../../components/searchField';
import { SPACE } from '../../constants/layout';
import { HIGHLIGHTS } from '../../constants/reader';
import { layout } from '../../styles';
import type { MarkFilter } from './markFilter';

const KINDS = [
  { value: 'all', label: 'All' },
  { value: 'passage', label: 'Passages' },
  { value: 'highlight', label: 'Highlights' },
  { value: 'note', label: 'Notes' },
] as const;

const COLORS = [
  { value: 'any', label: 'Any' } as const,
  ...HIGHLIGHT_COLORS.map((value) => ({ value, label: HIGHLIGHTS[value].label })),
];

interface Props {
  filter: MarkFilter;
  onChange: (filter: MarkFilter) => void;
}

export function FilterBar({ filter, onChange }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <ChipTabs
        label="Show"
        options={KINDS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      {filter.kind === 'highlight' ? (
        <ChipTabs
          label="Color"
          options={COLORS}
          value={filter.color}
          onChange={(color) => onChange({ ...filter, color })}
        />
      ) : (
        <View style={layout.gutter}>
          <SearchField
            label="Search notes and labels"
            value={filter.typed}
            onChange={(typed) => onChange({ ...filter, typed })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACE.xs, paddingBottom: SPACE.xs } });
