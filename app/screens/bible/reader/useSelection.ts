import { useState } from 'react';
import { entryProblem, type PassageRef } from '../../../../core/scripture/passageRef';
import { includesVerse, selectionAfterTap } from '../../../../core/scripture/reading';
import { verseRef } from '../../../../core/scripture/verse';
import { useServices } from '../../../store/services';

export interface Selection {
  passage: PassageRef | null;
  tap: (verse: number) => void;
  hold: (verse: number) => void;
  clear: () => void;
}

export function useSelection({ book, chapter }: PassageRef): Selection {
  const { device, notices } = useServices();
  const [passage, setPassage] = useState<PassageRef | null>(null);

  function tap(verse: number): void {
    const next = selectionAfterTap(passage, verseRef(book, chapter, verse));
    const problem = next && entryProblem(next);
    if (problem) notices.show(problem.message);
    else setPassage(next);
  }

  function hold(verse: number): void {
    device.haptic('tap');
    if (!includesVerse(passage, verse)) tap(verse);
  }

  return { passage, tap, hold, clear: () => setPassage(null) };
}
