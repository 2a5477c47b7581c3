import { createContext, type ReactElement, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE, TARGET } from '../../constants/layout';
import type { ReflectionDay } from '../../db/schema';
import { themedSheet } from '../../styles';
import { dayName } from './dateNames';

export interface CalendarDays {
  today: string;
  days: ReflectionDay[];
  onOpenDay: (date: string) => void;
}

/** The calendar builds its own cells, and hands them only their date. */
export const CalendarDaysContext = createContext<CalendarDays | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactElement {
  const styles = useSheet();
  const { today, days, onOpenDay } = use(CalendarDaysContext)!;
  const { dateString, day: number } = date!;
  const day = days.find((candidate) => candidate.date === dateString);
  const completed = Boolean(day?.completedAt);
  const isToday = dateString === today;

  const face = (
    <View style={[styles.face, completed && styles.completed, isToday && styles.today]}>
      <Text
        variant={day || isToday ? 'smallLabel' : 'secondary'}
        tone={completed ? 'onDone' : dateString > today ? 'inactive' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {number}
      </Text>
      {day && (
        <Icon name={completed ? 'checkmark' : 'pencil'} size="meta" tone={completed ? 'onDone' : 'hint'} />
      )}
    </View>
  );
  if (!day) return <View style={styles.cell}>{face}</View>;

  const facts = [
    dayName(dateString),
    isToday && 'today',
    completed && 'completed',
    day.journal && 'with journal',
  ];
  return (
    <Touchable
      label={facts.filter(Boolean).join(', ')}
      onPress={() => onOpenDay(dateString)}
      style={styles.cell}
    >
      {face}
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  // Seven full targets do not fit across the narrowest phones.
  cell: { alignSelf: 'stretch', minWidth: 0, minHeight: TARGET, padding: 2 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  completed: { backgroundColor: palette.done },
  today: { borderColor: palette.text },
}));
