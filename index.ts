import { registerRootComponent } from 'expo';
import { cloudFromEnvironment } from './app/adapters/firebase/cloud';
import { createPhonePorts } from './app/adapters/phonePorts';
import { createRoot } from './app/root';

registerRootComponent(createRoot(createPhonePorts(cloudFromEnvironment())));
