import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkRow } from '../../components/rows';
import { useDueSummary } from '../../store/cards';
import { useLocalTime } from '../../store/localTime';
import { layout } from '../../styles';
import { useRouter } from '../common/routes';
import { describeDue } from './describeDue';

/** On Home: what is due across all notes. Nothing until there is a card. */
export function DueCardsRow(): ReactElement | null {
  const router = useRouter();
  const { today } = useLocalTime();
  const summary = useDueSummary().data;
  if (!summary || summary.firstDueAt === null) return null;

  const { dueCount, hasVerseCards } = summary;
  return (
    <View style={layout.stack}>
      <LinkRow
        icon={dueCount > 0 ? 'layers' : 'layers-outline'}
        label="Review flashcards"
        detail={describeDue(summary, today)}
        onPress={() => router.navigate('Review')}
      />
      {hasVerseCards && (
        <LinkRow icon="book-outline" label="Verse cards" onPress={() => router.navigate('VerseCards')} />
      )}
    </View>
  );
}
