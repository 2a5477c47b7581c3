import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Figure } from '../../components/figure';
import { listMonthDays } from '../../db/reflectionDays';
import { countCompletedDays } from '../../db/streak';
import { useLocalTime } from '../../store/localTime';
import { useLibraryQuery } from '../../store/queries';
import { useStreak } from '../../store/reflection';
import { layout } from '../../styles';
import { Loaded } from '../common/loaded';
import { useRouter } from '../common/routes';
import { JournalEntries } from './journalEntries';
import { MonthCalendar, monthOf } from './monthCalendar';

/** The streak, and one month's days with what was written in them. */
export function StreakOverview(): ReactElement {
  const router = useRouter();
  const { today } = useLocalTime();
  const [month, setMonth] = useState(monthOf(today));
  const streak = useStreak();
  const completed = useLibraryQuery(['completedDays'], countCompletedDays);
  const days = useLibraryQuery(['monthDays', month], (db) => listMonthDays(db, month));
  const openDay = (date: string): void => router.navigate('PastDay', { date });

  return (
    <>
      <View style={layout.row}>
        <Figure icon="flame" tone="flame" value={streak.data} label="Day streak" />
        <Figure icon="calendar-outline" tone="accent" value={completed.data} label="Days completed" />
      </View>
      <MonthCalendar
        month={month}
        today={today}
        days={days.data ?? []}
        onTurn={setMonth}
        onOpenDay={openDay}
      />
      <Loaded query={days} placeholder={null}>
        {(loaded) => <JournalEntries days={loaded} onOpenDay={openDay} />}
      </Loaded>
    </>
  );
}
