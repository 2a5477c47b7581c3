import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPeriod } from '../../../core/library/noteDate';
import { Chip } from '../../components/chips';
import type { NoteFilter } from '../../db/noteLists';
import { layout } from '../../styles';
import { NameFilterSheet, PeriodFilterSheet } from './filterSheets';

const FILTERS = [
  { key: 'speaker', label: 'Speaker', icon: 'person-outline' },
  { key: 'series', label: 'Series', icon: 'library-outline' },
  { key: 'period', label: 'Date', icon: 'calendar-outline' },
] as const;

interface Props {
  filter: NoteFilter;
  onChange: (filter: NoteFilter) => void;
}

export function FilterBar({ filter, onChange }: Props): ReactElement {
  const [open, setOpen] = useState<(typeof FILTERS)[number] | null>(null);
  const shown = { ...filter, period: filter.period && formatPeriod(filter.period) };
  const sheet = open && {
    title: open.label,
    value: filter[open.key],
    onChange: (value?: string) => onChange({ ...filter, [open.key]: value }),
    onDismiss: () => setOpen(null),
  };

  return (
    <View role="toolbar" aria-label="Filters" style={[layout.wrap, styles.bar]}>
      {FILTERS.map((each) => (
        <Chip
          key={each.key}
          label={shown[each.key] ?? each.label}
          selected={filter[each.key] !== undefined}
          onPress={() => setOpen(each)}
        />
      ))}
      {sheet &&
        (open.key === 'period' ? (
          <PeriodFilterSheet {...sheet} />
        ) : (
          <NameFilterSheet {...sheet} detail={open.key} icon={open.icon} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { rowGap: 0 } });
