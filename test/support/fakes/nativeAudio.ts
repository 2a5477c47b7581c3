import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { FRAME_SEC, payloadOf, toneFrames } from '../adts';

/** How an MP4 begins while it is being written: there is no index until it is closed. */
export const UNFINISHED_MP4 = Buffer.from('\0\0\0\x14ftypM4A \0\0\0\0M4A \0\0\0\0mdat', 'latin1');

const DEFAULTS = {
  /** The document folder. */
  root: '',
  allowsMicrophone: true,
  allowsNotifications: true,
  levelDb: -20,
  inputs: [{ type: 'MicrophoneBuiltIn', uid: 'built-in' }],
  refusesInput: false,
  /** `{ frames, bytes }`: takes are written as MP4, and become this file when they are stopped. */
  mp4: null,
  /** Runs before each asynchronous native call, which it can fail or hold up. */
  beforeCall: async (name) => {},
  mode: null,
  keepsAwake: false,
  framesHeard: 0,
};

/** The phone under expo-audio, for tests to set up and look at. */
export const phone = {
  ...DEFAULTS,
  Platform: { OS: 'android', Version: 35 },
  recorders: [],
  get recorder() {
    return phone.recorders.at(-1);
  },
  reset(OS, settings) {
    Object.assign(phone, DEFAULTS, { recorders: [] }, settings);
    phone.Platform.OS = OS;
  },
};

const isAndroid = () => phone.Platform.OS === 'android';

/** Follows expo-audio's Kotlin and Swift recorders, and writes real ADTS to a real file. */
class AudioRecorder {
  isRecording = false;
  isPaused = false;
  isReleased = false;
  isStalled = false;
  /** Every frame that has reached the disk whole. */
  frames = [];
  #millis = 0;
  #halfWritten = null;
  #listeners = new Set();

  constructor(options) {
    this.options = options;
    phone.recorders.push(this);
  }

  get uri() {
    return pathToFileURL(this.file).href;
  }

  #newFile() {
    const name = `recording-${phone.recorders.length}${this.file ? 'b' : ''}${this.options.extension}`;
    this.file = join(phone.root, isAndroid() ? 'Audio' : 'ExpoAudio', name);
    fs.mkdirSync(dirname(this.file), { recursive: true });
    fs.writeFileSync(this.file, this.mp4 ? UNFINISHED_MP4 : '');
  }

  #emit(status) {
    this.#listeners.forEach((listener) =>
      listener({ isFinished: true, hasError: false, error: null, url: null, ...status }),
    );
  }

  #completeFrame() {
    if (!this.#halfWritten) return;
    fs.appendFileSync(this.file, this.#halfWritten.subarray(20));
    this.frames.push(this.#halfWritten);
    this.#halfWritten = null;
  }

  #finish(status) {
    if (!this.isRecording && !this.isPaused) return;
    this.isRecording = this.isPaused = false;
    if (!this.isStalled) this.#completeFrame();
    if (this.mp4) {
      fs.writeFileSync(this.file, this.mp4.bytes);
      this.frames = [...this.mp4.frames];
      this.unindexed = undefined;
    }
    this.#emit({ url: this.uri, ...status });
  }

  async prepareToRecordAsync(options) {
    await phone.beforeCall('prepare');
    if (isAndroid() && phone.mode.allowsBackgroundRecording && !phone.allowsNotifications) {
      throw new Error('Notification permission is required for background recording.');
    }
    this.preparedWith = options;
    this.mp4 = phone.mp4;
    this.#newFile();
  }

  record() {
    if (!isAndroid() && !phone.mode.allowsRecording) throw new Error('Recording is not allowed.');
    this.isRecording = true;
  }

  async stop() {
    await phone.beforeCall('stop');
    this.#finish();
  }

  release() {
    this.isReleased = true;
    this.isRecording = this.isPaused = false;
  }

  getStatus() {
    if (this.isReleased) throw new Error('The shared object was already released.');
    return { durationMillis: this.#millis, metering: this.isRecording ? phone.levelDb : undefined };
  }

  getAvailableInputs = () => phone.inputs;

  setInput(uid) {
    if (phone.refusesInput) throw new Error('The preferred input could not be set.');
    this.input = uid;
  }

  addListener(name, listener) {
    if (name === 'recordingStatusUpdate') this.#listeners.add(listener);
    return { remove: () => this.#listeners.delete(listener) };
  }

  // What the world does to a recorder.

  /** Time passes. The file is left ending in part of a frame, as a kill would find it. */
  hear(seconds) {
    if (!this.isRecording) return;
    const frames = toneFrames(seconds, phone.framesHeard);
    phone.framesHeard += frames.length;
    this.#millis += frames.length * FRAME_SEC * 1000;
    if (this.isStalled) return;
    if (this.mp4) {
      fs.appendFileSync(this.file, payloadOf(frames));
      this.unindexed = fs.readFileSync(this.file);
      return;
    }
    this.#completeFrame();
    this.#halfWritten = frames.pop();
    fs.appendFileSync(this.file, Buffer.concat([...frames, this.#halfWritten.subarray(0, 20)]));
    this.frames.push(...frames);
  }

  beginCall() {
    [this.isPaused, this.isRecording] = [this.isRecording, false];
  }

  endCall({ startsAfresh = false } = {}) {
    if (!this.isPaused) return;
    [this.isPaused, this.isRecording] = [false, true];
    if (!startsAfresh) return;
    fs.writeFileSync(this.file, '');
    this.#halfWritten = null;
    this.#millis = 0;
  }

  resetMediaServices() {
    if (isAndroid()) {
      this.isStalled = true;
      this.#emit({ hasError: true, error: 'The media server has crashed' });
    } else {
      this.isRecording = this.isPaused = false;
      this.#newFile();
      this.#emit({ mediaServicesDidReset: true });
    }
  }

  stopFromNotification = () => this.#finish();
  reachMaxFileSize = () => this.#finish({ hasError: true });
}

export const expoAudio = {
  AudioModule: { AudioRecorder },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  requestRecordingPermissionsAsync: async () => ({ granted: phone.allowsMicrophone }),
  async requestNotificationPermissionsAsync() {
    if (!isAndroid()) throw new Error('Only available on Android.');
    return { granted: phone.allowsNotifications };
  },
  async setAudioModeAsync(mode) {
    await phone.beforeCall('setAudioMode');
    phone.mode = mode;
    if (!isAndroid() && !mode.allowsRecording) phone.recorders.forEach((each) => (each.isRecording = false));
  },
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: async () => void (phone.keepsAwake = true),
  deactivateKeepAwake: async () => void (phone.keepsAwake = false),
};
