import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/text';
import { readPlanItem } from '../../db/plan';
import { findReflectionDay } from '../../db/reflectionDays';
import type { ReflectionDay } from '../../db/schema';
import { useBundledQuery, useLibraryQuery } from '../../store/queries';
import { useJournal } from '../../store/reflection';
import { layout } from '../../styles';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { dayName } from './dateNames';
import { JournalField } from './journalField';
import { PrayerPart, TeachingPart, VersePart } from './planParts';

function WholeDay({ day }: { day: ReflectionDay }): ReactElement {
  const journal = useJournal(day, day.journal);
  const planItem = useBundledQuery(['planItem', day.dayIndex], (db) => readPlanItem(db, day.dayIndex));
  return (
    <Loaded query={planItem}>
      {(item) => (
        <>
          <View style={layout.row}>
            {day.completedAt !== null && <Icon name="checkmark-circle" size="inline" tone="done" />}
            <Text variant="secondary" tone="hint" style={layout.fill}>
              {day.completedAt === null ? 'Not completed' : 'Completed'} · {item.theme}
            </Text>
          </View>
          <JournalField journal={journal} />
          <VersePart item={item} />
          <TeachingPart item={item} />
          <PrayerPart item={item} />
        </>
      )}
    </Loaded>
  );
}

export function PastDayScreen({ route }: ScreenProps<'PastDay'>): ReactElement {
  const { date } = route.params;
  const query = useLibraryQuery(['reflectionDay', date], (db) => findReflectionDay(db, date));
  return (
    <Page title={dayName(date)}>
      <Loaded query={query}>
        {(day) =>
          day ? (
            <WholeDay key={date} day={day} />
          ) : (
            <EmptyState icon="calendar-outline" title="Nothing was saved on this day" />
          )
        }
      </Loaded>
    </Page>
  );
}
