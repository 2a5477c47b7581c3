import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { isWholeChapter, type PassageRef } from '../../../../core/scripture/passageRef';
import { useChapterText, useMarginalia } from '../../../store/chapter';
import { usePreference } from '../../../store/services';
import { layout } from '../../../styles';
import { Loaded } from '../../common/loaded';
import { ChapterText } from './chapterText';
import { PageTurners, swipeToTurn } from './pageTurners';
import { SelectionSheet } from './selectionSheet';
import { useReadingPlace } from './useReadingPlace';
import { useSelection } from './useSelection';

interface Props {
  passage: PassageRef;
  resume: boolean;
  onGoTo: (passage: PassageRef) => void;
}

/** One visit to one chapter. */
export function OpenChapter({ passage, resume, onGoTo }: Props): ReactElement {
  const text = useChapterText(passage);
  const marginalia = useMarginalia(passage);
  const selection = useSelection(passage);
  const place = useReadingPlace(passage);
  const [translation] = usePreference('translation');
  const [size] = usePreference('readerSize');
  const [readingOn, setReadingOn] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const inFront = useIsFocused();

  return (
    <GestureDetector gesture={swipeToTurn(passage, onGoTo)} touchAction="pan-y">
      <View collapsable={false} style={layout.fill}>
        <Loaded query={text} placeholder={null}>
          {(verses) => (
            <ChapterText
              // Every row's height changes with these, so the list starts afresh at the verse being read.
              key={`${translation} ${size}`}
              verses={verses}
              size={size}
              marginalia={marginalia}
              selection={selection}
              sheetHeight={sheetHeight}
              pointedOut={resume || isWholeChapter(passage) ? null : passage}
              place={place}
              onReadingOn={setReadingOn}
            />
          )}
        </Loaded>
        <PageTurners passage={passage} tuckedAway={readingOn} onGoTo={onGoTo} />
        {selection.passage && inFront && (
          <SelectionSheet
            passage={selection.passage}
            marginalia={marginalia}
            onHeight={setSheetHeight}
            onDone={selection.clear}
          />
        )}
      </View>
    </GestureDetector>
  );
}
