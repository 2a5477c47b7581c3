import { createRemoteModels } from '../../../functions/src/models/remoteModels';
import { createFunctions } from '../../../functions/src/server';
import { readSettings } from '../../../functions/src/settings';
import { localTranscriber, localWriter } from './localModels';

const hearsLocally = !process.env.TRANSCRIBER_URL;
const writesLocally = !process.env.WRITER_URL;

const settings = readSettings({
  // Each run of the local speech model takes a processor core and about 450 MB.
  ...(hearsLocally && { PARALLEL_PARTS: '2' }),
  ...(hearsLocally && writesLocally && { PROCESSOR_NAME: 'the development server on this computer' }),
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
