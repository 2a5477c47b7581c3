import type { ReactElement } from 'react';
import { View } from 'react-native';
import { whenDue } from '../../../core/cards/whenDue';
import { plural } from '../../../core/plural';
import { LinkRow } from '../../components/rows';
import { MAX_DUE_COUNT } from '../../db/cards';
import { useDueSummary } from '../../store/cards';
import { useLocalTime } from '../../store/localTime';
import { layout } from '../../styles';
import { useRouter } from '../shared/routes';

const cardsDue = (count: number): string =>
  `${count > MAX_DUE_COUNT ? `${MAX_DUE_COUNT}+ cards` : plural(count, 'card')} due`;

/** On Home: what is due across all notes. Nothing until there is a card. */
export function DueCardsRow(): ReactElement | null {
  const router = useRouter();
  const { today } = useLocalTime();
  const summary = useDueSummary().data;
  if (!summary || summary.firstDueAt === null) return null;

  const { dueCount, firstDueAt, hasVerseCards } = summary;
  return (
    <View style={layout.stack}>
      <LinkRow
        icon={dueCount > 0 ? 'layers' : 'layers-outline'}
        label="Review flashcards"
        detail={dueCount > 0 ? cardsDue(dueCount) : `Next card ${whenDue(firstDueAt, today)}`}
        onPress={() => router.navigate('Review')}
      />
      {hasVerseCards && (
        <LinkRow icon="book-outline" label="Verse cards" onPress={() => router.navigate('VerseCards')} />
      )}
    </View>
  );
}
