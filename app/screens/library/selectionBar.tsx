import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { layout } from '../../styles';
import { DeleteNotesDialog } from './deleteNotesDialog';
import { MoveNotesSheet } from './moveNotesSheet';

interface Props {
  noteIds: string[];
  folderId?: string;
  onDone: () => void;
}

export function SelectionBar({ noteIds, folderId, onDone }: Props): ReactElement {
  const [asking, setAsking] = useState<'move' | 'delete' | null>(null);
  const button = { kind: 'outlined', disabled: noteIds.length === 0, style: layout.fill } as const;
  const question = { noteIds, onDismiss: () => setAsking(null) };
  return (
    <View style={layout.row}>
      <Button {...button} icon="folder-outline" label="Move" onPress={() => setAsking('move')} />
      <Button
        {...button}
        icon="trash-outline"
        tone="danger"
        label="Delete"
        onPress={() => setAsking('delete')}
      />
      {asking === 'move' && <MoveNotesSheet {...question} folderId={folderId} onMoved={onDone} />}
      {asking === 'delete' && <DeleteNotesDialog {...question} onDeleted={onDone} />}
    </View>
  );
}
