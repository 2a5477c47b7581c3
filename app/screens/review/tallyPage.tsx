import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardResult } from '../../../core/cards/card';
import { plural } from '../../../core/plural';
import { Button } from '../../components/button';
import { Figure } from '../../components/figure';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import type { Flashcard } from '../../db/schema';
import { useDueSummary } from '../../store/cards';
import { useLocalTime } from '../../store/localTime';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { type Answer, dealCards } from '../../workflows/cards/reviewRound';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { describeDue } from './describeDue';

interface Props {
  answers: Answer[];
  missed: Flashcard[];
  actions: ReactNode;
  onNextRound: (cards: Flashcard[]) => void;
}

/** The end of a round, and all that there is of a round with no cards. */
export function TallyPage({ answers, missed, actions, onNextRound }: Props): ReactElement {
  const services = useServices();
  const router = useRouter();
  const { today } = useLocalTime();
  const summary = useDueSummary().data;
  const goOn = useAction(async () => onNextRound(missed.length > 0 ? missed : await dealCards(services, {})));

  const tally = (wanted: CardResult): number => answers.filter(({ result }) => result === wanted).length;
  const outlook = summary && describeDue(summary, today);
  const canGoOn = missed.length > 0 || Boolean(summary?.dueCount);
  const footer = (
    <>
      {canGoOn && (
        <Button
          label={missed.length > 0 ? `Try ${plural(missed.length, 'card')} again` : 'Review more'}
          onPress={goOn.run}
        />
      )}
      <Button kind={canGoOn ? 'outlined' : 'filled'} label="Done" onPress={() => router.goBack()} />
    </>
  );

  return (
    <Page title="Flashcards" actions={actions} footer={footer}>
      {answers.length === 0 ? (
        <EmptyState icon="checkmark-done-outline" title="Nothing to review" hint={outlook} />
      ) : (
        <View style={styles.tally}>
          <Text variant="serifHeading" role="heading" centered>
            {plural(answers.length, 'card')} reviewed
          </Text>
          <View style={layout.row}>
            <Figure icon="refresh-circle-outline" tone="hint" value={tally('again')} label="Again" />
            <Figure icon="checkmark-circle" tone="done" value={tally('good')} label="Good" />
          </View>
          <Text tone="hint" centered>
            {outlook}
          </Text>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ tally: { flexGrow: 1, justifyContent: 'center', gap: SPACE.section } });
