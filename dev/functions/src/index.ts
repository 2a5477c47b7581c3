import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { createRemoteModels } from '../../../functions/src/models/remoteModels';
import { createFunctions, STEP_DOCUMENTS } from '../../../functions/src/server';
import { readSettings } from '../../../functions/src/settings';
import { localTranscriber, localWriter } from './localModels';

const settings = readSettings(process.env);
if (!settings.transcriber && !settings.writer)
  settings.processor ??= 'the development server on this computer';

const { transcriber = localTranscriber, writer = localWriter } = createRemoteModels(settings);
const functions = createFunctions({
  settings,
  transcriber,
  writer,
  allowedPrivateAddresses: ['127.0.0.1', '::1'],
});

export const { uploadAudio, startJob, getJob, onJobDeleted, onAccountCreated, onAccountDeleted } = functions;

/**
 * Unlike the platform, the Firestore emulator holds back every event until the one before is answered.
 * Answering at once, while the step goes on, lets steps run side by side here too.
 */
export const onStepCreated = onDocumentCreated(STEP_DOCUMENTS, (event) => {
  Promise.resolve(functions.onStepCreated.run(event)).catch(console.error);
});
