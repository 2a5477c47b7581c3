import { createSampleAccount } from '../../../dev/sampleAccount';
import { startEmulators } from '../../../dev/scripts/emulators';

void startEmulators()
  .then(createSampleAccount)
  .then(() => console.log('emulators ready'));
