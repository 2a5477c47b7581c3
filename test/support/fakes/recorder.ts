import { toneFrames } from '../adts';

/** A recorder that writes real ADTS, as much as a test asks for with `capture(seconds)`. */
export function fakeRecorder(files) {
  let takeCount = 0;
  const recorder = {
    /** Null refuses the microphone. */
    reach: 'background',
    levelDb: -20,
    mode: null,
    capture: null,
    /** Ends the open take unasked. */
    end: null,
    requestAccess: async () => recorder.reach,
    setMode: async (mode) => void (recorder.mode = mode),
    async prepare({ onEnded }) {
      const path = `Audio/take${++takeCount}.aac`;
      const writer = await files.openWriter(path);
      let isRecording = false;
      let elapsedSec = 0;
      recorder.end = (ending) => {
        isRecording = false;
        onEnded(ending);
      };
      recorder.capture = async (seconds) => {
        if (!isRecording) return;
        await writer.write(Buffer.concat(toneFrames(seconds)));
        elapsedSec += seconds;
      };
      return {
        path,
        start: () => void (isRecording = true),
        read: () => ({ isRecording, elapsedSec, levelDb: recorder.levelDb }),
        close: () => writer.close(),
      };
    },
  };
  return recorder;
}
