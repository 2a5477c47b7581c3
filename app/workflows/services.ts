import { type AccountService, createAccountService } from './account/accountService';
import { type AiQueue, createAiQueue } from './ai/aiQueue';
import { type Context, openContext, type Service } from './context';
import { createNoteIndexer } from './noteIndex/noteIndexer';
import { createPhotoService, type PhotoService } from './photos/photoService';
import { createPlaybackService, type PlaybackService } from './playback/playbackService';
import { createRecordingService, type RecordingService } from './recording/recordingService';
import { createReminderService, type ReminderService } from './reminder/reminderService';
import { sweepDiscarded, sweepTemporary } from './sweep';
import { createDraftService, type DraftService } from './writing/draftService';
import { createWrittenNotes, type WrittenNotes } from './writing/writtenNotes';
import type { Ports } from '../ports';

export interface Services extends Context, Service {
  recording: RecordingService;
  playback: PlaybackService;
  photos: PhotoService;
  drafts: DraftService;
  writtenNotes: WrittenNotes;
  account: AccountService;
  aiQueue: AiQueue;
  noteIndexer: Service;
  reminder: ReminderService;
}

/** Opens the library and builds the app's services on it. Nothing is swept unless it opened. */
export async function openServices(ports: Ports): Promise<Services> {
  const context = await openContext(ports);
  await Promise.all([sweepTemporary(context), sweepDiscarded(context)]).catch(console.warn);

  const recording = createRecordingService(context);
  const account = createAccountService(context);
  const photos = createPhotoService(context);
  const drafts = createDraftService(context);
  const running = {
    recording,
    playback: createPlaybackService(context, recording),
    photos,
    drafts,
    writtenNotes: createWrittenNotes(context, drafts, photos),
    account,
    aiQueue: createAiQueue(context, account),
    noteIndexer: createNoteIndexer(context),
    reminder: createReminderService(context),
  };
  const all: Service[] = Object.values(running);

  return {
    ...context,
    ...running,
    async launch() {
      await Promise.all(all.map((service) => service.launch().catch(context.notices.showFailure)));
    },
    async shutDown() {
      for (const service of all) await service.shutDown();
    },
  };
}
