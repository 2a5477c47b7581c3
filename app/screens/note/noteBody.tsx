import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ChipTabs } from '../../components/chips';
import { SPACE } from '../../constants/layout';
import { useJobOfNote } from '../../store/ai';
import { useServices } from '../../store/services';
import { themedSheet } from '../../styles';
import { JobPanel } from '../ai/jobPanel';
import { RecordingRemarks } from '../record/recordingRemarks';
import { TabContent } from './organized/tabContent';
import { type NoteTab, tabsOf } from './organized/tabs';
import type { PlaceRef } from './organized/useFollowing';
import { NoteHead } from './noteHead';
import { OwnNotes } from './ownNotes';
import { PlayerBar } from './player/playerBar';
import { SourceCard } from './sourceCard';
import type { NoteDetail } from './useNoteDetail';
import { useTabScroll } from './useTabScroll';

interface Props extends NoteDetail {
  openedAtSec?: number;
  correcting: boolean;
  onCorrect: (correcting: boolean) => void;
  onOpenMenu: (startAt: 'folder' | 'details') => void;
  onTitleHidden: (hidden: boolean) => void;
}

const STICKY_TABS = [1];

export const NoteBody = memo(function NoteBody(props: Props) {
  const { note, result, hasCards, openedAtSec, correcting, onCorrect, onOpenMenu, onTitleHidden } = props;
  const styles = useSheet();
  const { playback } = useServices();
  const tabs = tabsOf(result, hasCards);
  const atMoment = openedAtSec !== undefined && tabs.includes('Transcript');
  const [chosen, setChosen] = useState<NoteTab>(atMoment ? 'Transcript' : 'Summary');
  const tab = tabs.includes(chosen) ? chosen : tabs[0];
  const scroller = useRef<ScrollView>(null);
  const placeRef: PlaceRef = useRef(null);
  const { scrollEvents, onHeadLayout, onTabsLayout, roomUnderTabs, raiseTabs } = useTabScroll(
    scroller,
    atMoment,
    onTitleHidden,
  );
  const { id, audioUri } = note;
  const playFrom = useMemo(
    () => (audioUri ? (positionSec: number) => void playback.play(id, positionSec) : undefined),
    [playback, id, audioUri],
  );

  // Once there is nothing to wait for or decide, the job's controls give way to what it made.
  const job = useJobOfNote(id).data;
  const jobIsOver = note.status === 'ready' && !job?.heldResult && result !== null && tab !== undefined;
  const jobWasOver = useRef(jobIsOver);
  useEffect(() => {
    if (jobWasOver.current && !jobIsOver) scroller.current?.scrollTo({ y: 0, animated: false });
    jobWasOver.current = jobIsOver;
  }, [jobIsOver]);

  return (
    <>
      <ScrollView
        {...scrollEvents}
        ref={scroller}
        tabIndex={0}
        scrollEventThrottle={50}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={STICKY_TABS}
      >
        <View onLayout={onHeadLayout} style={styles.head}>
          <NoteHead note={note} onOpenMenu={onOpenMenu} />
          <SourceCard note={note} />
          <RecordingRemarks noteId={id} />
          {!jobIsOver && <JobPanel note={note} />}
          <OwnNotes note={note} foldable={result !== null} playFrom={playFrom} />
        </View>
        <View>
          {tab && (
            <View onLayout={onTabsLayout} style={styles.tabs}>
              <ChipTabs
                label="Parts of the note"
                options={tabs.map((value) => ({ value, label: value }))}
                value={tab}
                onChange={(next) => {
                  setChosen(next);
                  raiseTabs();
                }}
              />
            </View>
          )}
        </View>
        {tab && (tab !== 'Transcript' || roomUnderTabs > 0) && (
          <View
            role="tabpanel"
            aria-label={tab}
            style={{ [tab === 'Transcript' ? 'height' : 'minHeight']: roomUnderTabs }}
          >
            <TabContent
              {...{ tab, note, result, correcting, playFrom, openedAtSec }}
              placeRef={placeRef}
              onReadOn={raiseTabs}
            >
              {!correcting && tab !== 'Flashcards' && (
                <Button kind="text" icon="pencil-outline" label="Correct" onPress={() => onCorrect(true)} />
              )}
              {jobIsOver && <JobPanel note={note} />}
            </TabContent>
          </View>
        )}
      </ScrollView>
      {audioUri ? <PlayerBar noteId={id} durationSec={note.durationSec ?? 0} /> : null}
    </>
  );
});

const useSheet = themedSheet((palette) => ({
  head: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  tabs: {
    paddingBottom: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.line,
    backgroundColor: palette.page,
  },
}));
