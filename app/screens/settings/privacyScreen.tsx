import type { ReactElement } from 'react';
import { Page } from '../common/page';
import { Topics } from './topics';

const TOPICS = {
  'What stays on this phone': [
    'Your notes, recordings, photos, Bible marks, flashcards and journal are stored here alone, and are left out of the phone’s cloud backup. Sundayleaf has no ads and no analytics of its own.',
    'Sharing a note or making a backup hands a file to the app that you choose.',
  ],
  'What AI is sent': [
    'Only what you confirm: the audio or the part of it that you choose, a passage’s reference and text, a link, or a question. Your typed notes, photos, scans and journal are never sent. The confirmation names who processes it, and Settings lists everything sent.',
    'The service deletes audio when its job ends, and a result once it has reached this phone. What is left uncollected expires: audio after a day, a result after 30 days.',
  ],
  'Your account': [
    'An account is needed only for AI. Google’s Firebase holds your email address and password, and runs the service.',
    'Deleting your account deletes its data there. A record of how much AI it used is kept, under a scrambled form of the address, so that an allowance can’t be claimed twice.',
  ],
  'Reading text in photos': [
    'Scans and slides are read on this phone by Google’s ML Kit. Sundayleaf uploads neither the photo nor its text. ML Kit itself sends Google usage and performance figures, such as the phone’s model and how long a reading took, and has no switch to turn that off.',
  ],
};

export const PrivacyScreen = (): ReactElement => (
  <Page title="Privacy">
    <Topics topics={TOPICS} />
  </Page>
);
