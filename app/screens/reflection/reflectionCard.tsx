import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REFLECTION_STEPS, stepLabel, stepNumber } from '../../../core/reflection/steps';
import { formatRef } from '../../../core/scripture/passageRef';
import { Icon } from '../../components/icon';
import { StepBar } from '../../components/stepBar';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import type { ReflectionDay } from '../../db/schema';
import { useCurrentReflection, useStreak } from '../../store/reflection';
import { layout, themedSheet } from '../../styles';
import type { Reflection } from '../../workflows/reflection/currentReflection';
import { PassageQuote } from '../bible/passageQuote';
import { Loaded } from '../common/loaded';
import { useRouter } from '../common/routes';

/** The card with three lines of verse, so that Home does not jump as it loads. */
const CARD_HEIGHT = 205;

function progressOf(day: ReflectionDay | null): { status: string; reached: number; action: string } {
  if (!day) return { status: 'Not started', reached: 0, action: 'Begin' };
  if (day.completedAt)
    return { status: 'Day complete', reached: REFLECTION_STEPS.length, action: 'Read again' };
  return { status: stepLabel(day.step), reached: stepNumber(day.step), action: 'Continue' };
}

function DayCard({ reflection: { ref, date, saved } }: { reflection: Reflection }): ReactElement {
  const styles = useSheet();
  const router = useRouter();
  const complete = Boolean(saved?.completedAt);
  const { status, reached, action } = progressOf(saved);
  return (
    <Touchable
      label={`Today’s reflection, ${formatRef(ref)}. ${status}. ${action}`}
      onPress={() => (complete ? router.navigate('PastDay', { date }) : router.navigate('Reflection'))}
      style={styles.card}
    >
      <View style={styles.passage}>
        <Text variant="serifTitle">{formatRef(ref)}</Text>
        <PassageQuote passage={ref} numberOfLines={3} />
      </View>
      <StepBar label="Reflection progress" steps={REFLECTION_STEPS.length} reached={reached} />
      <View style={layout.row}>
        {complete && <Icon name="checkmark-circle" size="inline" tone="done" />}
        <Text variant="secondary" tone="hint" style={layout.fill}>
          {status}
        </Text>
        <Text variant="smallLabel" tone="accent">
          {action}
        </Text>
        <Icon name="arrow-forward" size="inline" tone="accent" />
      </View>
    </Touchable>
  );
}

/** Home’s feature card. */
export function ReflectionCard(): ReactElement {
  const styles = useSheet();
  const router = useRouter();
  const reflection = useCurrentReflection();
  const streak = useStreak().data;
  const streakLabel = streak === undefined ? 'Streak' : `${streak}-day streak`;

  return (
    <View>
      <View style={[layout.wrap, styles.caption]}>
        <Text variant="smallLabel" tone="hint" role="heading" style={layout.lead}>
          Today’s reflection
        </Text>
        <Touchable label={streakLabel} onPress={() => router.navigate('Streak')} style={styles.streak}>
          <Icon name={streak ? 'flame' : 'flame-outline'} tone={streak ? 'flame' : 'hint'} />
          <Text variant="smallLabel" tone={streak ? 'text' : 'hint'} style={layout.shrink}>
            {streakLabel}
          </Text>
        </Touchable>
      </View>
      <Loaded query={reflection} placeholder={<View style={styles.card} />}>
        {(loaded) => <DayCard reflection={loaded} />}
      </Loaded>
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  caption: { rowGap: 0 },
  card: {
    minHeight: CARD_HEIGHT,
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.feature,
    backgroundColor: palette.card,
  },
  passage: { flexGrow: 1, gap: SPACE.sm },
}));
