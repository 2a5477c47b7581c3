import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { findJobOfNote } from '../db/aiJobs';
import type { AiJob } from '../db/schema';
import type { JobActivity } from '../workflows/ai/jobRun';
import { describeOutgoing, type Outgoing } from '../workflows/ai/outgoing';
import { useLibraryQuery } from './queries';
import { useServices } from './services';

export const useJobOfNote = (noteId: string): UseQueryResult<AiJob | null> =>
  useLibraryQuery(['jobOfNote', noteId], (db) => findJobOfNote(db, noteId));

export const useJobActivity = (jobId: string): JobActivity =>
  useStore(useServices().aiQueue.store, (activities) => activities[jobId]) ?? {};

export function useOutgoing(noteId: string): UseQueryResult<Outgoing | null> {
  const services = useServices();
  // Never from the cache: the files and the chosen translation can change without any table being written.
  return useLibraryQuery(['outgoing', noteId], (db) => describeOutgoing(services, db, noteId), { gcTime: 0 });
}
