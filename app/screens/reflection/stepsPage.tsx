import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REFLECTION_STEPS, stepLabel, stepNumber } from '../../../core/reflection/steps';
import { Banner } from '../../components/banner';
import { Button, IconButton } from '../../components/button';
import { StepBar } from '../../components/stepBar';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { useLocalTime } from '../../store/localTime';
import { layout, themedSheet } from '../../styles';
import type { Reflection } from '../../workflows/reflection/currentReflection';
import { Page } from '../common/page';
import { dayName, shortDayName } from './dateNames';
import { JournalField } from './journalField';
import { PrayerPart, TeachingPart, VersePart } from './planParts';
import { useReflectionSteps } from './useReflectionSteps';

const PARTS = { verse: VersePart, teaching: TeachingPart, prayer: PrayerPart };

export function StepsPage({ reflection }: { reflection: Reflection }): ReactElement {
  const styles = useSheet();
  const { step, move, journal, complete } = useReflectionSteps(reflection);
  const { today } = useLocalTime();
  const creditedDate = today === reflection.date ? null : today;
  const StepPart = PARTS[step];

  const footer = (
    <View style={layout.row}>
      {step !== 'verse' && (
        <IconButton
          icon="arrow-back"
          label="Previous step"
          onPress={() => move(-1)}
          style={styles.previous}
        />
      )}
      {step === 'prayer' ? (
        <Button
          icon="checkmark"
          label={creditedDate ? `Complete day (${shortDayName(creditedDate)})` : 'Complete day'}
          busy={complete.busy}
          onPress={complete.run}
          style={layout.fill}
        />
      ) : (
        <Button label="Next" onPress={() => move(1)} style={layout.fill} />
      )}
    </View>
  );

  // The key starts each step scrolled to its top.
  return (
    <Page key={step} title="Daily Reflection" footer={footer}>
      <View style={styles.progress}>
        <StepBar label={stepLabel(step)} steps={REFLECTION_STEPS.length} reached={stepNumber(step)} />
        <View style={[layout.wrap, styles.caption]}>
          <Text variant="smallLabel">{stepLabel(step)}</Text>
          <Text variant="secondary" tone="hint">
            {reflection.theme}
          </Text>
        </View>
      </View>
      <StepPart item={reflection} />
      {step === 'prayer' && <JournalField journal={journal} />}
      {step === 'prayer' && creditedDate && (
        <Banner
          icon="moon-outline"
          message={`It’s past midnight, so this reflection and its journal will count for ${dayName(creditedDate)}.`}
        />
      )}
    </Page>
  );
}

const useSheet = themedSheet((palette) => ({
  progress: { gap: SPACE.sm },
  caption: { justifyContent: 'space-between', rowGap: 0 },
  previous: { borderWidth: 1, borderColor: palette.outline },
}));
