import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { entryOf, readEntry } from '../../../core/scripture/passageEntry';
import { formatRef, packRef, type PassageRef, unpackRef } from '../../../core/scripture/passageRef';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ChipChoice } from '../../components/chips';
import { Text } from '../../components/text';
import { layout } from '../../styles';
import type { Scan } from '../../workflows/scan/scanPhoto';
import { Page } from '../common/page';
import { type ScreenProps, useRouter } from '../common/routes';
import { Comparison } from './comparison';
import { PassageActions } from './passageActions';
import { PassageFields } from './passageFields';

const codeOf = ({ book, chapter, verseStart, verseEnd }: PassageRef): string =>
  `${book} ${chapter}:${verseStart}–${verseEnd}`;

/** What the scan found. The heading follows the fields for as long as they hold a passage. */
function Finding({ scan, passage }: { scan: Scan; passage?: PassageRef }): ReactElement {
  const router = useRouter();
  const [detected] = scan.refs;
  if (!detected) {
    const missing = scan.text ? 'No Bible passage' : 'No text';
    return (
      <Banner message={`${missing} was recognized in that photo. Enter the reference, or scan again.`}>
        <Button kind="text" label="Scan again" onPress={() => router.goBack()} />
      </Banner>
    );
  }
  return (
    <>
      <View>
        <Text variant="serifTitle" role="heading">
          {formatRef(passage ?? detected)}
        </Text>
        <Text variant="meta" tone="hint">
          Detected: {codeOf(detected)}
        </Text>
      </View>
      {scan.unsure && <Banner kind="problem" icon="help-circle-outline" message="Unsure — please check" />}
    </>
  );
}

export function ScanReviewScreen({ route }: ScreenProps<'ScanReview'>): ReactElement {
  const { scan } = route.params;
  const router = useRouter();
  const [entry, setEntry] = useState(() => entryOf(scan?.refs[0]));
  const { passage, problem } = readEntry(entry);

  return (
    <Page
      title={scan?.refs.length ? 'Review' : 'Enter a reference'}
      footer={
        <Button
          label="Confirm"
          disabled={!passage}
          onPress={() => passage && router.navigate('ScanStudy', { passage })}
        />
      }
    >
      <View style={layout.stack}>
        {scan && <Finding scan={scan} passage={passage} />}
        {scan && scan.refs.length > 1 && (
          <View>
            <Text variant="smallLabel" tone="hint">
              Possible matches
            </Text>
            <ChipChoice
              label="Possible matches"
              options={scan.refs.map((ref) => ({ value: packRef(ref), label: formatRef(ref) }))}
              value={passage ? packRef(passage) : 0}
              onChange={(packed) => setEntry(entryOf(unpackRef(packed)))}
            />
          </View>
        )}
        <PassageFields entry={entry} problem={problem} onChange={setEntry} />
      </View>
      <View style={layout.stack}>
        <Comparison passage={passage} recognized={scan?.text} />
        {passage && <PassageActions passage={passage} />}
      </View>
    </Page>
  );
}
