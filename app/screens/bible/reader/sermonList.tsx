import { type ReactElement, useState } from 'react';
import { formatAudioTime } from '../../../../core/audioTime';
import { formatNoteDate } from '../../../../core/library/noteDate';
import { leadInTo } from '../../../../core/notes/timeline';
import { plural } from '../../../../core/plural';
import { formatRef } from '../../../../core/scripture/passageRef';
import { Button } from '../../../components/button';
import { LinkRow } from '../../../components/rows';
import type { SermonMention } from '../../../db/noteReferences';
import { type Routes, useRouter } from '../../common/routes';

const SHOWN_AT_A_TIME = 10;

const ORIGINS: Record<SermonMention['origin'], string> = {
  heard: 'heard',
  typed: 'noted',
  slide: 'on a slide',
  scanned: 'scanned',
};

function momentOf({ noteId, origin, atSec }: SermonMention): Routes['Note'] {
  if (atSec === null) return { noteId };
  return { noteId, atSec: origin === 'heard' ? atSec : leadInTo(atSec), play: true };
}

function SermonLink({ mention }: { mention: SermonMention }): ReactElement {
  const { title, date, ref: passage, origin, atSec } = mention;
  const router = useRouter();
  const when = atSec === null ? '' : ` at ${formatAudioTime(atSec)}`;
  return (
    <LinkRow
      icon={atSec === null ? 'document-text-outline' : 'play-circle-outline'}
      label={title}
      detail={`${formatNoteDate(date)} · ${formatRef(passage)} ${ORIGINS[origin]}${when}`}
      onPress={() => router.navigate('Note', momentOf(mention))}
    />
  );
}

interface Props {
  sermons: SermonMention[];
  shownAtFirst?: number;
}

export function SermonList({ sermons, shownAtFirst = SHOWN_AT_A_TIME }: Props): ReactElement {
  const [shown, setShown] = useState(shownAtFirst);
  return (
    <>
      {sermons.slice(0, shown).map((mention) => (
        <SermonLink key={mention.noteId} mention={mention} />
      ))}
      {sermons.length > shown && (
        <Button
          kind="text"
          label={plural(sermons.length - shown, 'earlier sermon')}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}
