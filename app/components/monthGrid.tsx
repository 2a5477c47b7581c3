import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { localDateOf } from '../../core/localDate';
import { SPACE, TARGET } from '../constants/layout';
import { layout } from '../styles';
import { usePalette } from '../theme';
import { Text } from './text';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const WEEK_WIDTH = WEEKDAYS.length * TARGET;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface Props {
  /** YYYY-MM. */
  month: string;
  /** Draws a day from its local date, YYYY-MM-DD, and its number. */
  children: (date: string, number: number) => ReactElement;
}

/** The calendar builds its own cells, and hands them only their date. */
const DrawDay = createContext<Props['children'] | null>(null);

const Cell = ({ date }: { date?: DateData }): ReactElement => use(DrawDay)!(date!.dateString, date!.day);

const Weekday = ({ day }: { day: number }): ReactElement => (
  <Text aria-hidden variant="meta" tone="hint" centered maxFontSizeMultiplier={1.4}>
    {WEEKDAYS[day]}
  </Text>
);

const Weekdays = (): ReactElement => (
  <View style={styles.weekdays}>
    {WEEKDAYS.map((name, day) => (
      <View key={name} style={layout.fill}>
        <Weekday day={day} />
      </View>
    ))}
  </View>
);

const useWeekFits = (): boolean => useWindowDimensions().width >= WEEK_WIDTH;

/** For what holds a grid: it spreads over the gutters as far as a week of full targets needs. */
export const useMonthFrame = (): ViewStyle | null => (useWeekFits() ? styles.frame : null);

/** A month's days in weeks. Where seven full targets do not fit, they run five to a row, each under its weekday. */
export function MonthGrid({ month, children }: Props): ReactElement {
  const { line } = usePalette();
  const start = parseISO(month);
  return useWeekFits() ? (
    <DrawDay value={children}>
      <Calendar
        initialDate={localDateOf(start)}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={Cell}
        theme={CALENDAR_THEME}
        style={styles.weeks}
      />
    </DrawDay>
  ) : (
    <View style={styles.run}>
      {eachDayOfInterval({ start, end: endOfMonth(start) }).map((day) => (
        <View key={day.getDate()} style={[styles.tile, { borderTopColor: line }]}>
          <Weekday day={day.getDay()} />
          {children(localDateOf(day), day.getDate())}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', minWidth: WEEK_WIDTH },
  weeks: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACE.xs },
  run: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm },
  tile: { width: '20%', paddingVertical: SPACE.xs, borderTopWidth: StyleSheet.hairlineWidth },
});
