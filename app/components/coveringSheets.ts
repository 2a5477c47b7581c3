import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenCount = create(() => 0);

/** A phone's screen reader does not keep within a sheet by itself, so the page behind has to be hidden from it. */
export const useIsPageCovered = (): boolean => useOpenCount((count) => count > 0);

export function useCoverPage(covers: boolean): void {
  useEffect(() => {
    if (!covers) return;
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, [covers]);
}
