import { throttle } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { useServices } from './services';

const SAVE_EVERY_MS = 500;

export interface Autosave {
  text: string;
  state: 'untouched' | 'saving' | 'saved' | 'failed';
  change: (text: string) => void;
  /** Saves what is waiting, and tells whether all is saved. */
  flush: () => Promise<boolean>;
}

/** Text that is saved as it is typed, on leaving the app and on leaving the screen. `save` is taken once. */
export function useAutosave(stored: string, save: (text: string) => Promise<void>): Autosave {
  const { device, notices } = useServices();
  const [typed, setTyped] = useState<string>();
  const [state, setState] = useState<Autosave['state']>('untouched');
  const [saver] = useState(() =>
    createSaver(save, setState, (error) => notices.showFailure(error, 'What you typed couldn’t be saved.')),
  );

  useEffect(() => {
    const stopListening = device.onForegroundChange(saver.flush);
    return () => {
      stopListening();
      void saver.flush();
    };
  }, [device, saver]);

  function change(next: string): void {
    setTyped(next);
    saver.change(next);
  }
  return { text: typed ?? stored, state, change, flush: saver.flush };
}

function createSaver(
  save: (text: string) => Promise<void>,
  report: (state: Autosave['state']) => void,
  onFailure: (error: unknown) => void,
): Pick<Autosave, 'change' | 'flush'> {
  let unsaved: string | null = null;
  const flushSoon = throttle(flush, SAVE_EVERY_MS);

  async function flush(): Promise<boolean> {
    const text = unsaved;
    if (text === null) return true;
    try {
      await save(text);
    } catch (error) {
      report('failed');
      onFailure(error);
      return false;
    }
    if (unsaved === text) {
      unsaved = null;
      report('saved');
    }
    return true;
  }

  return {
    flush,
    change(text) {
      unsaved = text;
      report('saving');
      flushSoon();
    },
  };
}
