import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type NoteDocument, SHARE_PARTS } from '../../../core/share/noteDocument';
import { Button } from '../../components/button';
import { ChipChoice } from '../../components/chips';
import { Icon } from '../../components/icon';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useTextRoom } from '../../components/useTextRoom';
import { SPACE } from '../../constants/layout';
import { layout } from '../../styles';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { SharePreview } from './sharePreview';
import { type ShareChoices, type ShareFormat, useShareChoices } from './useShareChoices';

const FORMATS: Record<ShareFormat, { label: string; action: string; hint: string }> = {
  text: { label: 'Text', action: 'Share as text', hint: 'For a message or an email.' },
  markdown: { label: 'Markdown', action: 'Share as Markdown', hint: 'A file for another notes app.' },
  pdf: { label: 'PDF', action: 'Share as PDF', hint: 'A handout to read or print.' },
  anki: { label: 'Anki', action: 'Export for Anki', hint: 'The flashcards, as a file for Import in Anki.' },
};

const WIDTH_FOR_TWO_COLUMNS = 260;

function Choices({ whole, choices }: { whole: NoteDocument; choices: ShareChoices }): ReactElement {
  const { format, setFormat, isChosen, toggle } = choices;
  const width = useTextRoom() < WIDTH_FOR_TWO_COLUMNS ? '100%' : '50%';
  const parts = whole.sections.map(({ part }) => part);
  const formats = (Object.keys(FORMATS) as ShareFormat[])
    .filter((value) => value !== 'anki' || parts.includes('cards'))
    .map((value) => ({ value, label: FORMATS[value].label }));

  return (
    <>
      <View>
        <ChipChoice label="Format" options={formats} value={format} onChange={setFormat} />
        <Text variant="secondary" tone="hint">
          {FORMATS[format].hint}
          {isChosen('photos') &&
            format !== 'pdf' &&
            ' It gives the words on photos; only a PDF holds the pictures.'}
        </Text>
      </View>
      {format !== 'anki' && (
        <Section title="Include">
          <View style={styles.parts}>
            {parts.map((part) => (
              <Touchable
                key={part}
                role="checkbox"
                label={SHARE_PARTS[part]}
                aria-checked={isChosen(part)}
                onPress={() => toggle(part)}
                style={[layout.row, styles.part, { width }]}
              >
                <Icon
                  name={isChosen(part) ? 'checkbox' : 'square-outline'}
                  size="action"
                  tone={isChosen(part) ? 'accent' : 'outline'}
                />
                <Text variant="secondary" style={layout.shrink}>
                  {SHARE_PARTS[part]}
                </Text>
              </Touchable>
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  const choices = useShareChoices(route.params.noteId);
  const { chosen, format, share } = choices;
  const footer = chosen && Boolean(choices.whole.data?.sections.length) && (
    <Button
      icon="share-outline"
      label={FORMATS[format].action}
      disabled={chosen.sections.length === 0}
      busy={share.busy}
      onPress={() => share.run(chosen)}
    />
  );

  return (
    <Page title="Share" footer={footer}>
      <Loaded query={choices.whole}>
        {(whole) =>
          whole.sections.length === 0 ? (
            <EmptyState
              icon="share-outline"
              title="Nothing to share yet"
              hint="Write in this note, add a photo or process it with AI first."
            />
          ) : (
            <>
              <Choices whole={whole} choices={choices} />
              <Section title="Preview">
                {chosen && <SharePreview document={chosen} format={format} />}
              </Section>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -SPACE.sm },
  part: { paddingRight: SPACE.xs },
});
