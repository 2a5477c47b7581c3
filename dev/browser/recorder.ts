import type { FileStore } from '../../app/ports/fileStore';
import { type Recorder, type Take, TAKE_FOLDERS, type TakeOptions } from '../../app/ports/recorder';
import { RECORDING_BIT_RATE } from '../../core/audio/recordingRules';
import { newId } from '../../core/ids';

/** The most that closing the tab can lose. */
const SLICE_MS = 400;

/** A browser's filters are made for calls, and take a distant voice for noise. */
const openMicrophone = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });

const closeMicrophone = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

function levelMeter(stream: MediaStream): { peakDb(): number; close(): Promise<void> } {
  const audio = new AudioContext();
  const analyser = new AnalyserNode(audio, { fftSize: 8192 });
  audio.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    peakDb() {
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 1e-8));
    },
    close: () => audio.close(),
  };
}

async function prepare(files: FileStore, { onEnded }: TakeOptions): Promise<Take> {
  const path = `${TAKE_FOLDERS[0]}/${newId()}.webm`;
  const writer = await files.openWriter(path);
  const stream = await openMicrophone();
  const meter = levelMeter(stream);
  const recorder = new MediaRecorder(stream, {
    mimeType: 'audio/webm;codecs=opus',
    audioBitsPerSecond: RECORDING_BIT_RATE,
  });
  let startedAt: number | null = null;

  // Once a write fails the chain stays failed, since a slice after a hole could not be read.
  let writing = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    writing = writing.then(async () => writer.write(new Uint8Array(await data.arrayBuffer())));
    writing.catch(() => recorder.state === 'recording' && onEnded('full'));
  };
  recorder.onstart = () => (startedAt = performance.now());
  recorder.onstop = () => onEnded('failed');

  return {
    path,
    start: () => recorder.start(SLICE_MS),
    read: () => ({
      isRecording: recorder.state === 'recording',
      elapsedSec: startedAt === null ? 0 : (performance.now() - startedAt) / 1000,
      levelDb: meter.peakDb(),
    }),
    async close() {
      if (recorder.state !== 'inactive') {
        await new Promise((resolve) => {
          recorder.onstop = resolve;
          recorder.stop();
        });
      }
      closeMicrophone(stream);
      await Promise.all([meter.close(), writing.finally(() => writer.close())]);
    },
  };
}

/** Stores each slice as it comes. expo-audio's own browser recorder hands over nothing until Stop. */
export const createBrowserRecorder = (files: FileStore): Recorder => ({
  async requestAccess() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    try {
      if (state !== 'granted') closeMicrophone(await openMicrophone());
    } catch (error) {
      if ((error as DOMException).name === 'NotAllowedError') return null;
    }
    return 'background';
  },
  // A page has no audio session.
  setMode: async () => {},
  prepare: (options) => prepare(files, options),
});
