import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { StepBar } from '../../components/stepBar';
import { SPACE } from '../../constants/layout';
import type { AiJob } from '../../db/schema';
import { useJobActivity } from '../../store/ai';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { Fact } from './fact';
import { describeJob, stepsOf } from './jobWords';

export function JobUnderWay({ job }: { job: AiJob }): ReactElement {
  const { aiQueue } = useServices();
  const activity = useJobActivity(job.id);
  const cancel = useAction(() => aiQueue.cancel(job.noteId));
  const sendNow = useAction(aiQueue.sendNow);
  const words = describeJob(job, activity);
  const { hold } = activity;

  return (
    <Card style={layout.stack}>
      <Fact {...words} />
      <StepBar label={words.title} {...stepsOf(job, activity)} />
      <View style={[layout.wrap, styles.actions]}>
        <Button kind="text" tone="text" label="Cancel" onPress={cancel.run} />
        {hold && (
          <Button
            kind="text"
            label={hold === 'wifi' ? 'Send now' : 'Try now'}
            onPress={() => sendNow.run(job, hold)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', margin: -SPACE.sm } });
