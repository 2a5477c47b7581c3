import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/chips';
import type { Flashcard } from '../../db/schema';
import { layout } from '../../styles';
import { HearIt } from '../note/hearIt';
import { useRouter } from '../common/routes';

/** Where a card's answer comes from: the moment it was preached, or its place in the Bible. */
export function CardSource({
  card: { noteId, citation, verseRef },
}: {
  card: Flashcard;
}): ReactElement | null {
  const router = useRouter();
  if (noteId && citation) return <HearIt noteId={noteId} citation={citation} />;
  if (!verseRef) return null;
  return (
    <View style={layout.row}>
      <Chip
        icon="book-outline"
        label="Read the chapter"
        onPress={() => router.navigate('Reader', { passage: verseRef })}
      />
    </View>
  );
}
