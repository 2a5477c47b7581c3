import { useIsFocused } from '@react-navigation/native';
import { xor } from 'es-toolkit/array';
import { useCallback, useState } from 'react';
import { useAndroidBack } from '../../components/useAndroidBack';

export interface NoteSelection {
  /** Null unless notes are being selected. */
  ids: string[] | null;
  set: (ids: string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useNoteSelection(): NoteSelection {
  const [ids, set] = useState<string[] | null>(null);
  const end = (): void => set(null);
  useAndroidBack(end, useIsFocused() && ids !== null);
  const toggle = useCallback((id: string) => set((selected) => xor(selected ?? [], [id])), []);
  return { ids, set, end, toggle };
}
