import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/button';
import { MonthGrid, useMonthFrame } from '../../components/monthGrid';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE, TARGET } from '../../constants/layout';
import { layout, themedSheet } from '../../styles';

interface DateChoice {
  /** A local date, YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string | null) => void;
}

interface Props extends DateChoice {
  title: string;
  /** A moment in the month to show first. */
  openAt: number;
  onDismiss: () => void;
}

function Day({ date, number, value, onChange }: DateChoice & { date: string; number: number }): ReactElement {
  const styles = useSheet();
  const chosen = date === value;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={format(parseISO(date), 'EEEE, MMMM d, yyyy')}
      onPress={() => onChange(date)}
      style={[styles.day, chosen && styles.chosen]}
    >
      <Text
        variant={chosen ? 'label' : 'body'}
        tone={chosen ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {number}
      </Text>
    </Touchable>
  );
}

export function DateSheet({ value, onChange, openAt, ...sheet }: Props): ReactElement {
  const styles = useSheet();
  const [month, setMonth] = useState(new Date(openAt));
  const turn = (months: number): void => setMonth(addMonths(month, months));
  function choose(date: string | null): void {
    onChange(date);
    sheet.onDismiss();
  }

  return (
    <Sheet visible {...sheet}>
      <View style={[styles.calendar, useMonthFrame()]}>
        <View style={styles.header}>
          <IconButton
            icon="play-back-outline"
            tone="hint"
            label="Previous year"
            repeats
            onPress={() => turn(-12)}
          />
          <IconButton icon="chevron-back" label="Previous month" repeats onPress={() => turn(-1)} />
          <Text variant="label" aria-live="polite" centered style={layout.fill}>
            {format(month, 'MMMM yyyy')}
          </Text>
          <IconButton icon="chevron-forward" label="Next month" repeats onPress={() => turn(1)} />
          <IconButton
            icon="play-forward-outline"
            tone="hint"
            label="Next year"
            repeats
            onPress={() => turn(12)}
          />
        </View>
        <MonthGrid month={format(month, 'yyyy-MM')}>
          {(date, number) => <Day date={date} number={number} value={value} onChange={choose} />}
        </MonthGrid>
      </View>
      {value ? <Button kind="outlined" label="Clear date" onPress={() => choose(null)} /> : null}
    </Sheet>
  );
}

const useSheet = themedSheet((palette) => ({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 7 * TARGET + SPACE.xl },
  header: { flexDirection: 'row', alignItems: 'center' },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: palette.accent },
}));
