import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRef, packRef, type PassageRef } from '../../../core/scripture/passageRef';
import { Button } from '../../components/button';
import { findSavedPassage, savePassage } from '../../db/bibleMarks';
import { useLibraryQuery } from '../../store/queries';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { useRouter } from '../common/routes';

/** What can be done with a passage without an account. */
export function PassageActions({ passage }: { passage: PassageRef }): ReactElement {
  const router = useRouter();
  const { library, clock, notices } = useServices();
  const saved = useLibraryQuery(['savedPassage', packRef(passage)], (db) =>
    findSavedPassage(db, passage),
  ).data;
  const save = useAction(async () => {
    await savePassage(library.db, passage, clock.now());
    notices.show(`${formatRef(passage)} is in Saved.`);
  });
  return (
    <View style={layout.wrap}>
      <Button
        kind="outlined"
        label="Open in Bible"
        style={styles.action}
        onPress={() => router.push('Reader', { passage })}
      />
      <Button
        kind="outlined"
        label={saved ? 'Passage saved' : 'Save passage'}
        disabled={Boolean(saved)}
        style={styles.action}
        onPress={save.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
