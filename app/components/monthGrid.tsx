import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { SPACE } from '../constants/layout';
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
  />
);

const styles = StyleSheet.create({ weekdays: { flexDirection: 'row', paddingBottom: SPACE.xs } });
