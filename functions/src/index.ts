import { defineInt } from 'firebase-functions/params';
import { createRemoteModels } from './models/remoteModels';
import { createFunctions } from './server';
import { readSettings } from './settings';

const settings = readSettings(process.env);

export const {
  uploadAudio,
  startJob,
  getJob,
  onStepCreated,
  onJobDeleted,
  onAccountCreated,
  onAccountDeleted,
} = createFunctions(
  { settings, ...createRemoteModels(settings), allowedPrivateAddresses: [] },
  {
    secrets: ['TRANSCRIBER_API_KEY', 'WRITER_API_KEY'],
    maxInstances: defineInt('MAX_RUNNING_STEPS', {
      default: 40,
      description: 'How many steps may run at once, across all users',
    }),
  },
);
