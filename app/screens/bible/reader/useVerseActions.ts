import type { HighlightColor } from '../../../../core/scripture/highlights';
import { formatRef, type PassageRef } from '../../../../core/scripture/passageRef';
import { quotation } from '../../../../core/scripture/reading';
import { readPassageText } from '../../../db/bible';
import { paintPassage } from '../../../db/bibleMarks';
import { usePreference, useServices } from '../../../store/services';
import { useAction } from '../../../store/useAction';
import { addCardForVerse } from '../../../workflows/cards/verseCard';

interface VerseActions {
  paint: (color: HighlightColor | null) => void;
  copy: () => void;
  share: () => void;
  makeCard: () => void;
}

/** `onDone` follows an action that worked; after a failure the selection stays for another try. */
export function useVerseActions(passage: PassageRef, onDone: () => void): VerseActions {
  const services = useServices();
  const { library, bundled, clock, device, notices } = services;
  const [translation] = usePreference('translation');
  const { run } = useAction((work: () => Promise<unknown>) => work().then(onDone));
  const quote = async (): Promise<string> =>
    quotation(passage, await readPassageText(bundled, translation, passage));

  async function copy(): Promise<void> {
    await device.copyText(await quote());
    notices.show(`Copied ${formatRef(passage)}`);
  }

  return {
    paint: (color) => run(() => library.transaction((tx) => paintPassage(tx, passage, color, clock.now()))),
    copy: () => run(copy),
    share: () => run(async () => device.shareText(await quote())),
    makeCard: () => run(() => addCardForVerse(services, passage)),
  };
}
