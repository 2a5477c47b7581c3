import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/** False for a moment after mounting, so that a button appearing under a finger escapes the rest of a double tap. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
