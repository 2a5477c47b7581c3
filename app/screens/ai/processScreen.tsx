import { type ReactElement, useState } from 'react';
import { describeAmountLeft } from '../../../core/account/allowanceWords';
import { AI_DISCLAIMER } from '../../../core/jobs/result';
import { SHORTEST_PART_SEC } from '../../../core/notes/chosenRange';
import { Banner } from '../../components/banner';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { useAiIsSetUp, useStanding } from '../../store/account';
import { useOutgoing } from '../../store/ai';
import { audioLimitProblem, narrowedTo, type Outgoing } from '../../workflows/ai/outgoing';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { Fact } from './fact';
import { NoAiBanner } from './noAiBanner';
import { OutgoingCard } from './outgoingCard';
import { PartChooser } from './partChooser';
import { ProcessorFact } from './processorFact';
import { SendButton } from './sendButton';

const TITLE = 'Process with AI';

function Confirmation({ whole }: { whole: Outgoing }): ReactElement {
  const isSetUp = useAiIsSetUp();
  const standing = useStanding();
  const [range, setRange] = useState(whole.lastRange);
  const { note, durationSec } = whole;
  const outgoing = narrowedTo(whole, range);
  const problem = audioLimitProblem(outgoing);
  const left = standing.allowance?.left;

  return (
    <Page
      title={TITLE}
      footer={isSetUp ? <SendButton outgoing={outgoing} disabled={problem !== null} /> : <NoAiBanner />}
    >
      <Section title="What will be sent">
        <OutgoingCard outgoing={outgoing} />
        {note.source === 'recording' && durationSec > SHORTEST_PART_SEC && (
          <PartChooser noteId={note.id} durationSec={durationSec} range={range} onChange={setRange} />
        )}
        {problem ? <Banner kind="problem" message={problem} /> : null}
        {!problem && left && (left.requests < 1 || left.audioSec < outgoing.durationSec) && (
          <Banner
            kind="problem"
            message={`Your allowance may not cover this. You have ${describeAmountLeft(left)}.`}
          />
        )}
      </Section>
      <ProcessorFact standing={standing} />
      <Fact
        icon="lock-closed-outline"
        title="What stays on this phone"
        detail={`${note.source === 'scan' ? 'The scanned photo, your' : 'Your photos,'} typed notes and the rest of your library are never sent.`}
      />
      <Fact
        icon="hand-left-outline"
        title="Permission"
        detail="Process only content that you have permission to record and share."
      />
      <Banner message={AI_DISCLAIMER} />
    </Page>
  );
}

export function ProcessScreen({ route }: ScreenProps<'Process'>): ReactElement {
  const outgoing = useOutgoing(route.params.noteId);
  if (outgoing.data) return <Confirmation whole={outgoing.data} />;
  return (
    <Page title={TITLE}>
      <Loaded query={outgoing}>
        {() => (
          <EmptyState
            icon="document-text-outline"
            title="Nothing to send"
            hint="AI works from audio, a link, a passage or a question. Typed notes never leave this phone."
          />
        )}
      </Loaded>
    </Page>
  );
}
