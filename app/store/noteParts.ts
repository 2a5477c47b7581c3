import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listAudioMarks } from '../db/audioMarks';
import { findFolderName } from '../db/folderName';
import { listPhotos } from '../db/photos';
import type { Attachment, AudioMark } from '../db/schema';
import { useLibraryQuery } from './queries';
import { useServices } from './services';

export const usePhotos = (noteId: string): UseQueryResult<Attachment[]> =>
  useLibraryQuery(['photos', noteId], (db) => listPhotos(db, noteId));

export const useAudioMarks = (noteId: string): UseQueryResult<AudioMark[]> =>
  useLibraryQuery(['audioMarks', noteId], (db) => listAudioMarks(db, noteId));

/** Apart from the folder list, whose counts are read again whenever typing is saved. */
export const useFolderName = (folderId: string | null): string | undefined =>
  useLibraryQuery(['folderName', folderId], (db) => findFolderName(db, folderId!), {
    enabled: folderId !== null,
  }).data;

export function useMediaUrl(uri: string): UseQueryResult<string> {
  const { files } = useServices();
  return useQuery({ queryKey: ['mediaUrl', uri], queryFn: () => files.urlOf(uri) });
}
