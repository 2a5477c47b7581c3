import { createRemoteModels } from '../../../functions/src/models/remoteModels';
import { createFunctions } from '../../../functions/src/server';
import { readSettings } from '../../../functions/src/settings';
import { localTranscriber, localWriter } from './localModels';

const { TRANSCRIBER_URL, WRITER_URL } = process.env;

const settings = readSettings({
  // Each run of the local speech model takes a processor core and about 450 MB.
  ...(!TRANSCRIBER_URL && { PARALLEL_PARTS: '2' }),
  ...(!TRANSCRIBER_URL && !WRITER_URL && { PROCESSOR_NAME: 'the development server on this computer' }),
  ...process.env,
});

const { transcriber = localTranscriber, writer = localWriter } = createRemoteModels(settings);

export const {
  uploadAudio,
  startJob,
  getJob,
  onStepCreated,
  onJobDeleted,
  onAccountCreated,
  onAccountDeleted,
} = createFunctions({ settings, transcriber, writer, allowedPrivateAddresses: ['127.0.0.1', '::1'] });
