import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { asMarkdown } from '../../../core/share/markdown';
import { abridged, type Block, type NoteDocument, SHARE_PARTS } from '../../../core/share/noteDocument';
import { asPlainText, blockAsText } from '../../../core/share/plainText';
import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { useMediaUrl } from '../../store/noteParts';
import type { ShareFormat } from './useShareChoices';

function Photo({ uri, label }: { uri: string; label: string }): ReactElement {
  return (
    <Image
      source={useMediaUrl(uri).data}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="none"
      style={styles.photo}
    />
  );
}

function SetBlock({ block }: { block: Block }): ReactElement {
  switch (block.kind) {
    case 'photo':
      return <Photo uri={block.uri} label={block.term} />;
    case 'entry':
      return (
        <View>
          <Text variant="serifLabel">{block.term}</Text>
          {block.text ? (
            <Text variant="scripture" tone="scripture">
              {block.text}
            </Text>
          ) : null}
        </View>
      );
    case 'aside':
      return (
        <Text variant="meta" tone="hint">
          {block.text}
        </Text>
      );
    default:
      return <Text variant="scripture">{blockAsText(block)}</Text>;
  }
}

const SetPage = ({ title, byline, sections }: NoteDocument): ReactElement => (
  <>
    <Text variant="serifTitle">{title}</Text>
    <Text variant="meta" tone="hint">
      {byline.join('\n')}
    </Text>
    {sections.map(({ part, blocks }) => (
      <View key={part} style={styles.section}>
        <Text variant="smallLabel" tone="accent" style={styles.heading}>
          {SHARE_PARTS[part]}
        </Text>
        {blocks.map((block, position) => (
          <SetBlock key={position} block={block} />
        ))}
      </View>
    ))}
  </>
);

export function SharePreview({
  document,
  format,
}: {
  document: NoteDocument;
  format: ShareFormat;
}): ReactElement {
  if (document.sections.length === 0) {
    return (
      <Banner
        icon="lock-closed-outline"
        message="Choose what to include. Your own notes and photos stay private unless you add them."
      />
    );
  }
  const shown = abridged(document);
  return (
    <Card role="region" aria-label="Preview">
      {format === 'text' || format === 'markdown' ? (
        <Text variant="secondary">{(format === 'text' ? asPlainText : asMarkdown)(shown).trimEnd()}</Text>
      ) : (
        <SetPage {...shown} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.md },
  heading: { textTransform: 'uppercase' },
  photo: { width: '100%', aspectRatio: 4 / 3 },
});
