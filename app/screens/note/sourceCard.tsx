import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Card } from '../../components/card';
import { LinkRow } from '../../components/rows';
import { Text } from '../../components/text';
import type { Note } from '../../db/schema';
import { useAction } from '../../store/useAction';
import { PassageCard } from '../bible/passageCard';

/** A restored note may hold any address, and only a web page is opened. */
const WEB_ADDRESS = /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]+)/i;

function LinkSource({ url }: { url: string }): ReactElement | null {
  const open = useAction(() => Linking.openURL(url));
  const site = WEB_ADDRESS.exec(url)?.[1];
  return site ? <LinkRow icon="link-outline" label="Open the link" detail={site} onPress={open.run} /> : null;
}

/** What the note was made from, when that is not audio. */
export function SourceCard({
  note: { title, linkUrl, question, scanRef },
}: {
  note: Note;
}): ReactElement | null {
  if (scanRef) return <PassageCard passage={scanRef} />;
  if (linkUrl) return <LinkSource url={linkUrl} />;
  if (!question || question === title) return null;
  return (
    <Card>
      <Text variant="meta" tone="hint">
        You asked
      </Text>
      <Text selectable>{question}</Text>
    </Card>
  );
}
