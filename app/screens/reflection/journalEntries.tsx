import type { ReactElement } from 'react';
import { Card } from '../../components/card';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { ReflectionDay } from '../../db/schema';
import { dayName } from './dateNames';

interface Props {
  days: ReflectionDay[];
  onOpenDay: (date: string) => void;
}

export function JournalEntries({ days, onOpenDay }: Props): ReactElement {
  const newestFirst = days.filter(({ journal }) => journal).reverse();
  return (
    <Section title="Journal">
      {newestFirst.map(({ date, journal }) => (
        <Touchable key={date} label={`Journal entry, ${dayName(date)}`} onPress={() => onOpenDay(date)}>
          <Card>
            <Text variant="serifLabel">{dayName(date)}</Text>
            <Text variant="secondary" tone="hint" numberOfLines={3}>
              {journal}
            </Text>
          </Card>
        </Touchable>
      ))}
      {newestFirst.length === 0 && (
        <Text tone="hint">No entries this month. What you write at the Prayer step is kept here.</Text>
      )}
    </Section>
  );
}
