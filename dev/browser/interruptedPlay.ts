/** In a browser expo-audio drops the promise of `play()`, which a prompt pause rejects. That is no fault. */
export function ignoreInterruptedPlay(): void {
  addEventListener(
    'unhandledrejection',
    (event) => {
      if (event.reason?.name !== 'AbortError' || !event.reason.message.includes('play() request')) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}
