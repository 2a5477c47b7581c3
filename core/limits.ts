export const MAX_AUDIO_BYTES = 200 * 1024 * 1024;
export const MAX_AUDIO_MINUTES = 120;
export const MAX_QUESTION_LENGTH = 1000;

/** Encoders pad their output, so a file cut at exactly the limit measures a little over it. */
const AUDIO_SLACK_SEC = 2;

export const isAudioTooLong = (durationSec: number): boolean =>
  durationSec > MAX_AUDIO_MINUTES * 60 + AUDIO_SLACK_SEC;
