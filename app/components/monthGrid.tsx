import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { SPACE, TARGET } from '../constants/layout';
import { layout } from '../styles';
import { Text } from './text';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function Weekdays(): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((name) => (
        <Text key={name} variant="meta" tone="hint" centered maxFontSizeMultiplier={1.2} style={layout.fill}>
          {name}
        </Text>
      ))}
    </View>
  );
}

/** For what holds a grid: it spreads over the gutters until each day is a full target, or the screen ends. */
export function useMonthFrame(): ViewStyle {
  const { width } = useWindowDimensions();
  const week = WEEKDAYS.length * TARGET;
  return {
    alignSelf: 'center',
    width: '100%',
    minWidth: Math.min(week, width),
    ...(width <= week && { borderRadius: 0 }),
  };
}

interface Props {
  /** YYYY-MM. */
  month: string;
  /** It is handed only its date, so give it anything else through a context. */
  dayComponent: (props: { date?: DateData }) => ReactElement;
}

/** A month's days under the names of the weekdays. */
export const MonthGrid = ({ month, dayComponent }: Props): ReactElement => (
  <Calendar
    initialDate={`${month}-01`}
    hideExtraDays
    customHeader={Weekdays}
    dayComponent={dayComponent}
    theme={CALENDAR_THEME}
    style={styles.grid}
  />
);

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACE.xs },
});
