import { withTimeout } from 'es-toolkit/promise';
import {
  type AudioMode,
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  type RecordingOptions,
  type RecordingStatus,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { RECORDING_BIT_RATE } from '../../core/audio/recordingRules';
import type { Recorder, RecordingReach, Take, TakeEnding, TakeOptions } from '../ports/recorder';

/** On Android, preparing waits for a service that may never answer. */
const PREPARE_TIMEOUT_MS = 10_000;
const LARGEST_INT32 = 2 ** 31 - 1;
const NO_SIGNAL_DB = -160;
const ANDROID_13 = 33;
const KEEP_AWAKE_TAG = 'recording';

/** Each call replaces the whole mode, so every field is given. */
function audioModeFor(mode: RecordingReach | 'playback'): AudioMode {
  const isPlayback = mode === 'playback';
  return {
    allowsRecording: !isPlayback,
    allowsBackgroundRecording: mode === 'background',
    // Lock-screen controls need the first. With the second, another app's sound does not end a recording.
    interruptionMode: isPlayback ? 'doNotMix' : 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
  };
}

/** ADTS has no index to write at the end, so a file that was never closed still plays. */
const optionsFor = (maxBytes: number): RecordingOptions => ({
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: RECORDING_BIT_RATE,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: Math.min(maxBytes, LARGEST_INT32) },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
});

function endingOf({ hasError, url, mediaServicesDidReset }: RecordingStatus): TakeEnding {
  // The only error that comes with a file is Android reaching `maxFileSize`.
  if (hasError) return url ? 'full' : 'failed';
  return mediaServicesDidReset ? 'failed' : 'stopped';
}

/** iOS would record through connected earbuds, which hear their wearer and not the room. */
function avoidEarbuds(native: AudioRecorder): void {
  const inputs = native.getAvailableInputs();
  const builtIn = inputs.find(({ type }) => type === 'MicrophoneBuiltIn');
  if (!builtIn || !inputs.some(({ type }) => type === 'BluetoothHFP')) return;
  try {
    native.setInput(builtIn.uid);
  } catch (error) {
    // A faint recording is better than none.
    console.warn(error);
  }
}

async function prepare({ maxBytes, onEnded }: TakeOptions): Promise<Take> {
  const options = optionsFor(maxBytes);
  // Not `useAudioRecorder`, which ends the recording when its component goes.
  const native = new AudioModule.AudioRecorder({
    ...options,
    ...(Platform.OS === 'ios' ? options.ios : options.android),
  });
  try {
    await withTimeout(() => native.prepareToRecordAsync(options), PREPARE_TIMEOUT_MS);
    if (Platform.OS === 'ios') avoidEarbuds(native);
  } catch (error) {
    native.release();
    throw error;
  }

  const subscription = native.addListener('recordingStatusUpdate', (status) => {
    if (status.isFinished) onEnded(endingOf(status));
  });
  return {
    path: native.uri!.split('/').slice(-2).join('/'),
    start: () => native.record(),
    read() {
      const { durationMillis, metering = NO_SIGNAL_DB } = native.getStatus();
      // The status has an `isRecording` too, but on iOS only this one asks the system.
      return { isRecording: native.isRecording, elapsedSec: durationMillis / 1000, levelDb: metering };
    },
    close() {
      subscription.remove();
      return native.stop().finally(() => native.release());
    },
  };
}

async function requestAccess(): Promise<RecordingReach | null> {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13) return 'background';
  return (await requestNotificationPermissionsAsync()).granted ? 'background' : 'foreground';
}

export function createRecorder(): Recorder {
  let keepsScreenOn = false;
  return {
    requestAccess,
    prepare,
    async setMode(mode) {
      await setAudioModeAsync(audioModeFor(mode));
      if (keepsScreenOn === (mode === 'foreground')) return;
      keepsScreenOn = !keepsScreenOn;
      await (keepsScreenOn ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG);
    },
  };
}
