import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/states';
import { SPACE } from '../../constants/layout';
import { useCards } from '../../store/cards';
import { useLocalTime } from '../../store/localTime';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { CardRow } from './cardRow';

export function VerseCardsScreen(): ReactElement {
  const router = useRouter();
  const { today } = useLocalTime();
  const query = useCards(null);
  const practice = (
    <Button label="Practice verses" onPress={() => router.navigate('Review', { noteId: null })} />
  );

  return (
    <Page title="Verse cards" scroll={false} footer={query.data?.length ? practice : null}>
      <Loaded query={query} placeholder={null}>
        {(cards) =>
          cards.length > 0 ? (
            <FlashList
              data={cards}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <View style={styles.item}>
                  <CardRow card={item} today={today} />
                </View>
              )}
            />
          ) : (
            <EmptyState
              icon="layers-outline"
              title="No verse cards"
              hint="Press and hold a verse in the Bible to make a flashcard of it."
            >
              <Button label="Open the Bible" onPress={() => router.popTo('Tabs', { screen: 'Bible' })} />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md } });
