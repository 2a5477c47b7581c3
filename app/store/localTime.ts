import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { localDateOf } from '../../core/localDate';
import { useServices } from './services';

/** The device's date and hour. They follow midnight, travel and a change of clock while the app is open. */
export function useLocalTime(): { today: string; hour: number } {
  const { clock, device } = useServices();
  const subscribe = useCallback(
    (check: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function checkEachMinute(): void {
        check();
        timer = setTimeout(checkEachMinute, millisecondsInMinute - (+clock.now() % millisecondsInMinute));
      }
      checkEachMinute();
      const stopListening = device.onForegroundChange(check);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    },
    [clock, device],
  );

  const stamp = useSyncExternalStore(subscribe, () => {
    const now = clock.now();
    return `${localDateOf(now)} ${now.getHours()}`;
  });
  const [today, hour] = stamp.split(' ');
  return { today: today!, hour: Number(hour) };
}
