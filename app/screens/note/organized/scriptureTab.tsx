import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAudioTime } from '../../../../core/audioTime';
import type { ResultRef } from '../../../../core/jobs/result';
import type { NoteSource } from '../../../../core/notes/note';
import { formatRef } from '../../../../core/scripture/passageRef';
import { Button } from '../../../components/button';
import { SPACE } from '../../../constants/layout';
import type { AiResult, Note } from '../../../db/schema';
import { useServices } from '../../../store/services';
import { useAction } from '../../../store/useAction';
import { layout } from '../../../styles';
import { saveCorrection } from '../../../workflows/writing/corrections';
import { PassageCard } from '../../bible/passageCard';
import { HearIt } from '../hearIt';
import { useIsCorrecting } from './corrections';

const FOUND_IN: Partial<Record<NoteSource, string>> = {
  link: 'Named in the source',
  scan: 'The passage you chose',
  question: 'Named in your question',
};

function captionOf({ origin, atSec }: ResultRef, source: NoteSource): string {
  if (origin === 'suggested') return 'Suggested';
  return atSec === undefined
    ? (FOUND_IN[source] ?? 'Heard in the sermon')
    : `Heard at ${formatAudioTime(atSec)}`;
}

export function ScriptureTab({ note, result }: { note: Note; result: AiResult }): ReactElement {
  const services = useServices();
  const correcting = useIsCorrecting();
  const remove = useAction(async (unwanted: ResultRef) => {
    await saveCorrection(services, result, ({ references }) => ({
      references: references.filter((ref) => !isEqual(ref, unwanted)),
    }));
    services.notices.show(`${formatRef(unwanted)} removed`, {
      label: 'Undo',
      run: () => saveCorrection(services, result, () => ({ references: result.references })),
    });
  });

  return (
    <View style={layout.stack}>
      {result.references.map((ref, index) => {
        const { origin, atSec, ...passage } = ref;
        const hearIt = note.audioUri && origin === 'source' && atSec !== undefined && (
          <View style={styles.hearIt}>
            <HearIt noteId={note.id} citation={{ quote: '', atSec }} besidePlayer />
          </View>
        );
        return (
          <PassageCard key={index} passage={passage} caption={captionOf(ref, note.source)}>
            {correcting ? (
              <Button
                kind="text"
                tone="danger"
                icon="trash-outline"
                label={`Remove ${formatRef(ref)}`}
                onPress={() => remove.run(ref)}
              />
            ) : (
              hearIt
            )}
          </PassageCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ hearIt: { marginVertical: -SPACE.sm } });
