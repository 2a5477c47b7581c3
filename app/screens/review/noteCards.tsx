import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../core/plural';
import { Button } from '../../components/button';
import { useCards } from '../../store/cards';
import { useLocalTime } from '../../store/localTime';
import { layout } from '../../styles';
import { Loaded } from '../common/loaded';
import { useRouter } from '../common/routes';
import { CardRow } from './cardRow';

/** The body of a note’s Flashcards tab. */
export function NoteCards({ noteId }: { noteId: string }): ReactElement {
  const router = useRouter();
  const { today } = useLocalTime();
  return (
    <Loaded query={useCards(noteId)}>
      {(cards) => (
        <View style={layout.stack}>
          <View style={layout.wrap}>
            {cards.length > 0 && (
              <Button
                label={`Review ${plural(cards.length, 'card')}`}
                onPress={() => router.navigate('Review', { noteId })}
                style={styles.action}
              />
            )}
            <Button
              kind="outlined"
              icon="add"
              label="Add card"
              onPress={() => router.navigate('CardEditor', { noteId })}
              style={styles.action}
            />
          </View>
          {cards.map((card) => (
            <CardRow key={card.id} card={card} today={today} />
          ))}
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
