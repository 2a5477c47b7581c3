import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AiTextPlace } from '../../../../core/notes/correction';
import { Card } from '../../../components/card';
import { Text } from '../../../components/text';
import { SPACE } from '../../../constants/layout';
import { FONT } from '../../../constants/type';
import type { AiResult } from '../../../db/schema';
import { layout, themedSheet } from '../../../styles';
import { HearIt } from '../hearIt';
import { CorrectButton } from './corrections';

function Block({ heading, children }: { heading: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.stack}>
      <Text variant="serifSubtitle" role="heading">
        {heading}
      </Text>
      {children}
    </View>
  );
}

function Prose({ place, text }: { place: AiTextPlace; text: string }): ReactElement {
  const styles = useSheet();
  const prayer = place.part === 'prayer';
  return (
    <View style={styles.line}>
      <Text selectable variant={prayer ? 'scripture' : 'body'} style={[layout.fill, prayer && styles.prayer]}>
        {text}
      </Text>
      <CorrectButton place={place} text={text} />
    </View>
  );
}

interface PointsProps {
  heading: string;
  result: AiResult;
  part: 'takeaways' | 'insights' | 'prompts';
}

export function Points({ heading, result, part }: PointsProps): ReactElement | null {
  const styles = useSheet();
  if (result[part].length === 0) return null;
  return (
    <Block heading={heading}>
      {result[part].map((text, index) => {
        const citation = part === 'takeaways' && result.takeawayCitations[index];
        return (
          <View key={index} style={[styles.line, index > 0 && styles.divided]}>
            <Text variant="serifLabel" tone="accent" style={styles.number}>
              {index + 1}
            </Text>
            <View style={[layout.fill, citation && styles.cited]}>
              <Prose place={{ part, index }} text={text} />
              {citation && <HearIt noteId={result.noteId} citation={citation} besidePlayer />}
            </View>
          </View>
        );
      })}
    </Block>
  );
}

export function SummaryTab({ result, heading }: { result: AiResult; heading: string }): ReactElement {
  return (
    <>
      {result.summary ? (
        <Block heading={heading}>
          <Prose place={{ part: 'summary' }} text={result.summary} />
        </Block>
      ) : null}
      <Points heading="Key takeaways" result={result} part="takeaways" />
    </>
  );
}

export function ReflectTab({ result }: { result: AiResult }): ReactElement {
  return (
    <>
      <Points heading="To reflect on" result={result} part="prompts" />
      {result.prayer ? (
        <Block heading="Prayer">
          <Card>
            <Prose place={{ part: 'prayer' }} text={result.prayer} />
          </Card>
        </Block>
      ) : null}
    </>
  );
}

const useSheet = themedSheet((palette) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  divided: { paddingTop: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.line },
  number: { minWidth: SPACE.gutter, marginRight: SPACE.sm },
  cited: { marginBottom: -SPACE.sm },
  prayer: { fontFamily: FONT.serifItalic },
}));
