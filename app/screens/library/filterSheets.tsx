import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { formatPeriod, type Period, yearOf } from '../../../core/library/noteDate';
import { Button } from '../../components/button';
import { ChipChoice } from '../../components/chips';
import type { IconName } from '../../components/icon';
import { type MenuItem, MenuSheet } from '../../components/menuSheet';
import { Sheet } from '../../components/sheet';
import { EmptyState } from '../../components/states';
import { listUsedMonths, type NamedDetail } from '../../db/noteDetails';
import { useUsedNames } from '../../store/library';
import { useLibraryQuery } from '../../store/queries';

interface Props {
  title: string;
  /** Undefined lets every note through. */
  value: string | undefined;
  onChange: (value?: string) => void;
  onDismiss: () => void;
}

export function NameFilterSheet(props: Props & { detail: NamedDetail; icon: IconName }): ReactElement | null {
  const { detail, icon, value, onChange, ...sheet } = props;
  const { data: names } = useUsedNames(detail);
  if (!names) return null;
  if (names.length === 0) {
    return (
      <Sheet visible {...sheet}>
        <EmptyState
          icon={icon}
          title={`No note has a ${detail} yet`}
          hint="Add one under Sermon details in a note’s menu."
        />
      </Sheet>
    );
  }
  const items = [undefined, ...names].map((name): MenuItem => ({
    label: name ?? `Any ${detail}`,
    icon: name ? icon : 'albums-outline',
    checked: name === value,
    onPress: () => onChange(name),
  }));
  return <MenuSheet visible {...sheet} items={items} />;
}

/** A year, and then a month of it if wanted. Only those that have a note are offered. */
export function PeriodFilterSheet({ value, onChange, ...sheet }: Props): ReactElement | null {
  const { data: months } = useLibraryQuery(['usedMonths'], listUsedMonths);
  if (!months) return null;

  const year = value && yearOf(value);
  const years = uniq(months.map(yearOf)).reverse();
  const optionsOf = (periods: Period[]): { value: Period; label: string }[] =>
    periods.map((period) => ({ value: period, label: formatPeriod(period) }));
  return (
    <Sheet visible {...sheet}>
      <ChipChoice
        label="Year"
        options={[{ value: undefined, label: 'Any date' }, ...optionsOf(years)]}
        value={year}
        onChange={onChange}
      />
      {year && (
        <>
          <Divider />
          <ChipChoice
            label="Month"
            options={[
              { value: year, label: 'All year' },
              ...optionsOf(months.filter((month) => yearOf(month) === year)),
            ]}
            value={value}
            onChange={onChange}
          />
        </>
      )}
      <Button label="Show notes" onPress={sheet.onDismiss} />
    </Sheet>
  );
}
