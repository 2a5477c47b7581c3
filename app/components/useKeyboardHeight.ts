import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Zero while it is closed. */
export const useKeyboardHeight = (): number =>
  useSyncExternalStore(watchKeyboard, () => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0));
