import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { type DayKey, saveJournal } from '../db/reflectionDays';
import { streakOn } from '../db/streak';
import { currentReflection, type Reflection } from '../workflows/reflection/currentReflection';
import { useLocalTime } from './localTime';
import { useLibraryQuery } from './queries';
import { usePreference, useServices } from './services';
import { type Autosave, useAutosave } from './useAutosave';

export function useCurrentReflection(): UseQueryResult<Reflection> {
  const services = useServices();
  const [firstUseDate] = usePreference('firstUseDate');
  return useLibraryQuery(
    ['currentReflection', firstUseDate, useLocalTime()],
    (db) => currentReflection(services, db),
    { placeholderData: keepPreviousData },
  );
}

export function useStreak(): UseQueryResult<number> {
  const { today } = useLocalTime();
  return useLibraryQuery(['streak', today], (db) => streakOn(db, today), {
    placeholderData: keepPreviousData,
  });
}

export function useJournal(day: DayKey, saved: string | null | undefined): Autosave {
  const { library, clock } = useServices();
  return useAutosave(saved ?? '', (text) => saveJournal(library.db, day, text, clock.now()));
}
