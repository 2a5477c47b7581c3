import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AI_DISCLAIMER } from '../../../core/jobs/result';
import { IconButton } from '../../components/button';
import { StepBar } from '../../components/stepBar';
import { Text } from '../../components/text';
import type { Flashcard } from '../../db/schema';
import type { ReviewRound } from '../../workflows/cards/reviewRound';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { AnswerTiles } from './answerTiles';
import { CardSource } from './cardSource';
import { FlipCard } from './flipCard';
import { TallyPage } from './tallyPage';
import { useReview } from './useReview';

/** Past this many, segments would be too thin to see. */
const MAX_SEGMENTS = 20;

interface Props {
  round: ReviewRound;
  onNextRound: (cards: Flashcard[]) => void;
}

export function RoundPage({ round, onNextRound }: Props): ReactElement {
  const router = useRouter();
  const { answers, remaining, missed, revealedId, answer, undo } = useReview(round);
  const undoButton = answers.length > 0 && (
    <IconButton icon="arrow-undo-outline" label="Undo last answer" onPress={undo.run} />
  );

  const [card] = remaining;
  if (!card)
    return <TallyPage answers={answers} missed={missed} actions={undoButton} onNextRound={onNextRound} />;

  const total = answers.length + remaining.length;
  const segments = Math.min(total, MAX_SEGMENTS);
  const revealed = revealedId === card.id;
  return (
    <Page
      key={card.id}
      title={`Card ${answers.length + 1} of ${total}`}
      actions={
        <>
          {undoButton}
          <IconButton
            icon="create-outline"
            label="Edit card"
            onPress={() => router.navigate('CardEditor', { cardId: card.id })}
          />
        </>
      }
      footer={<AnswerTiles card={card} disabled={!revealed} onAnswer={answer.run} />}
    >
      <StepBar label="Cards answered" steps={segments} reached={(answers.length / total) * segments} />
      <FlipCard card={card} revealed={revealed} onReveal={() => round.reveal(card.id)} />
      {revealed && (
        <View style={styles.source}>
          <CardSource card={card} />
        </View>
      )}
      {card.generated && (
        <Text variant="meta" tone="hint" centered>
          {AI_DISCLAIMER}
        </Text>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ source: { alignSelf: 'center', maxWidth: '100%' } });
