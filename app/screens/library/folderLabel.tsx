import type { ReactElement } from 'react';
import { View } from 'react-native';
import { plural } from '../../../core/plural';
import { Text } from '../../components/text';
import type { CountedFolder } from '../../db/folders';
import { layout } from '../../styles';

export const FolderLabel = ({ folder }: { folder: CountedFolder }): ReactElement => (
  <View style={layout.fill}>
    <Text variant="label">{folder.name}</Text>
    <Text variant="meta" tone="accent">
      {plural(folder.noteCount, 'note')}
    </Text>
  </View>
);
