import type { ReactElement } from 'react';
import { View } from 'react-native';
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

interface Props extends CalendarDays {
  date: string;
  number: number;
}

export function CalendarDay({ date, number, today, days, onOpenDay }: Props): ReactElement {
  const styles = useSheet();
  const day = days.find((candidate) => candidate.date === date);
  const completed = Boolean(day?.completedAt);
  const isToday = date === today;

  const face = (
    <View style={[styles.face, completed && styles.completed, isToday && styles.today]}>
      <Text
        variant={day || isToday ? 'smallLabel' : 'secondary'}
        tone={completed ? 'onDone' : date > today ? 'inactive' : 'text'}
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

  const facts = [dayName(date), isToday && 'today', completed && 'completed', day.journal && 'with journal'];
  return (
    <Touchable label={facts.filter(Boolean).join(', ')} onPress={() => onOpenDay(date)} style={styles.cell}>
      {face}
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  cell: { alignSelf: 'stretch', minHeight: TARGET, padding: 2 },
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
