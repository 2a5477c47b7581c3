import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AI_DISCLAIMER } from '../../../../core/jobs/result';
import type { NoteSource } from '../../../../core/notes/note';
import { Banner } from '../../../components/banner';
import { Text } from '../../../components/text';
import { SPACE } from '../../../constants/layout';
import type { AiResult } from '../../../db/schema';
import { themedSheet } from '../../../styles';
import { NoteCards } from '../../review/noteCards';
import { Corrections } from './corrections';
import { Points, ReflectTab, SummaryTab } from './proseTabs';
import { ScriptureTab } from './scriptureTab';
import type { NoteTab } from './tabs';
import { type TranscriptProps, TranscriptTab } from './transcriptTab';

const SUMMARY_HEADINGS: Partial<Record<NoteSource, string>> = {
  question: 'Answer',
  scan: 'About this passage',
};

function Provenance({ result, children }: { result: AiResult; children: ReactNode }): ReactElement {
  const styles = useSheet();
  const { engine, generatedAt, editedAt } = result;
  return (
    <View style={styles.provenance}>
      <Text variant="meta" tone="hint" centered>
        Made by {engine ?? 'AI'} on {format(generatedAt, 'MMMM d, yyyy')}.
        {editedAt ? ' Corrected by you.' : ''}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface Props extends Omit<TranscriptProps, 'result'> {
  tab: NoteTab;
  result: AiResult | null;
  correcting: boolean;
  /** What can be done with the result, offered at the foot. */
  children: ReactNode;
}

export function TabContent({ tab, note, result, correcting, children, ...transcript }: Props): ReactElement {
  const styles = useSheet();
  // With no result, the only tab is of cards that the user wrote.
  if (!result) {
    return (
      <View style={styles.content}>
        <NoteCards noteId={note.id} />
      </View>
    );
  }

  const disclaimer = <Banner icon="sparkles-outline" message={AI_DISCLAIMER} />;
  const provenance = <Provenance result={result}>{children}</Provenance>;
  return (
    <Corrections result={result} correcting={correcting}>
      {tab === 'Transcript' ? (
        <TranscriptTab {...transcript} note={note} result={result} header={disclaimer} footer={provenance} />
      ) : (
        <View style={styles.content}>
          {disclaimer}
          {tab === 'Summary' && (
            <SummaryTab result={result} heading={SUMMARY_HEADINGS[note.source] ?? 'In brief'} />
          )}
          {tab === 'Scripture' && <ScriptureTab note={note} result={result} />}
          {tab === 'Insights' && <Points heading="In context" result={result} part="insights" />}
          {tab === 'Reflect' && <ReflectTab result={result} />}
          {tab === 'Flashcards' && <NoteCards noteId={note.id} />}
          {provenance}
        </View>
      )}
    </Corrections>
  );
}

const useSheet = themedSheet((palette) => ({
  content: {
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.section,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  provenance: {
    gap: SPACE.sm,
    paddingTop: SPACE.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
}));
