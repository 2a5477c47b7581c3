import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { formatAudioTime } from '../../../core/audioTime';
import { plural } from '../../../core/plural';
import { formatRef } from '../../../core/scripture/passageRef';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { type Outgoing, textOf } from '../../workflows/ai/outgoing';
import { Fact } from './fact';
import { formatRange, KIND_ICONS } from './sentContent';

function wordsFor({ note, request, bytes, durationSec }: Outgoing): { title: string; detail: string } {
  const size = request.kind === 'audio' ? prettyBytes(bytes) : plural(textOf(request).length, 'character');
  if (request.kind === 'question') return { title: 'Your question', detail: size };
  if (request.kind === 'link')
    return { title: 'This link', detail: `${size}. The service opens it for you.` };
  if (request.kind === 'passage')
    return { title: formatRef(request.ref), detail: `The reference and ${size} of verse text` };

  const length = `${formatAudioTime(durationSec)} of audio`;
  if (request.range)
    return { title: `The recording from ${formatRange(request.range)}`, detail: `${length}, about ${size}` };
  return note.source === 'import'
    ? {
        title: 'The whole audio file',
        detail: `${length}, ${size}. An imported file is sent whole, with any tags that it holds.`,
      }
    : { title: 'The whole recording', detail: `${length}, ${size}` };
}

export function OutgoingCard({ outgoing }: { outgoing: Outgoing }): ReactElement {
  const { request } = outgoing;
  return (
    <Card>
      <Fact icon={KIND_ICONS[request.kind]} {...wordsFor(outgoing)} />
      {request.kind !== 'audio' && (
        <Text variant={request.kind === 'passage' ? 'scripture' : 'body'} tone="scripture">
          {textOf(request)}
        </Text>
      )}
    </Card>
  );
}
