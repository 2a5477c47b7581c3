import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { localDateOf } from '../../../core/localDate';
import { IconButton } from '../../components/button';
import { Card } from '../../components/card';
import { MonthGrid, useMonthFrame } from '../../components/monthGrid';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { layout } from '../../styles';
import { CalendarDay, type CalendarDays } from './calendarDay';
import { monthName } from './dateNames';

export const monthOf = (date: string): string => date.slice(0, 'YYYY-MM'.length);

interface Props extends CalendarDays {
  /** YYYY-MM. */
  month: string;
  onTurn: (month: string) => void;
}

export function MonthCalendar({ month, onTurn, ...days }: Props): ReactElement {
  const turn = (by: number): void => onTurn(monthOf(localDateOf(addMonths(parseISO(month), by))));
  return (
    <Card style={[styles.card, useMonthFrame()]}>
      <View style={[layout.row, styles.header]}>
        <IconButton icon="chevron-back" label="Previous month" repeats onPress={() => turn(-1)} />
        <Text variant="subtitle" role="heading" centered style={layout.fill}>
          {monthName(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          repeats
          disabled={month >= monthOf(days.today)}
          onPress={() => turn(1)}
        />
      </View>
      <MonthGrid month={month}>
        {(date, number) => <CalendarDay {...days} date={date} number={number} />}
      </MonthGrid>
      <Text variant="meta" tone="hint" centered style={layout.gutter}>
        {days.days.length > 0
          ? 'Tap a marked day to read it again.'
          : 'Each day you complete is marked here.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: SPACE.sm },
  header: { paddingHorizontal: SPACE.xs },
});
