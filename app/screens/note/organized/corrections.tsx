import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';
import { type AiTextPlace, correctionOf } from '../../../../core/notes/correction';
import { IconButton } from '../../../components/button';
import { PromptDialog } from '../../../components/promptDialog';
import { Text } from '../../../components/text';
import type { AiResult } from '../../../db/schema';
import { useServices } from '../../../store/services';
import { saveCorrection } from '../../../workflows/writing/corrections';

interface Piece {
  place: AiTextPlace;
  text: string;
}

const PART_NAMES: Record<AiTextPlace['part'], string> = {
  summary: 'the summary',
  prayer: 'the prayer',
  takeaways: 'takeaway',
  insights: 'insight',
  prompts: 'prompt',
  transcript: 'line',
};

const actionOn = (place: AiTextPlace): string =>
  `Correct ${PART_NAMES[place.part]}${'index' in place ? ` ${place.index + 1}` : ''}`;

/** Null unless the user has chosen to correct. */
const OpenCorrection = createContext<((piece: Piece) => void) | null>(null);

export const useIsCorrecting = (): boolean => use(OpenCorrection) !== null;

/** The pencil beside a piece of generated text. */
export function CorrectButton(piece: Piece): ReactElement | null {
  const open = use(OpenCorrection);
  return (
    open && (
      <IconButton label={actionOn(piece.place)} icon="pencil" tone="accent" onPress={() => open(piece)} />
    )
  );
}

interface Props {
  result: AiResult;
  correcting: boolean;
  children: ReactNode;
}

export function Corrections({ result: { noteId, generatedAt }, correcting, children }: Props): ReactElement {
  const services = useServices();
  const [opened, setOpened] = useState<(Piece & Pick<AiResult, 'noteId' | 'generatedAt'>) | null>(null);
  const open = useMemo(
    () => (correcting ? (piece: Piece) => setOpened({ ...piece, noteId, generatedAt }) : null),
    [correcting, noteId, generatedAt],
  );

  return (
    <OpenCorrection value={open}>
      {children}
      {opened && (
        <PromptDialog
          title={actionOn(opened.place)}
          label="Text"
          multiline
          initialValue={opened.text}
          onSubmit={async (text) =>
            text !== opened.text &&
            saveCorrection(services, opened, (result) => correctionOf(result, opened.place, text))
          }
          onDismiss={() => setOpened(null)}
        >
          <Text variant="secondary" tone="hint">
            To remove it, clear the text.
          </Text>
        </PromptDialog>
      )}
    </OpenCorrection>
  );
}
