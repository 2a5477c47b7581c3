import { expose, transfer } from 'comlink';
import {
  BlobSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  type InputAudioTrack,
  Output,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import type { AudioRange, Clip } from '../../../core/audio/audioRange';
import { fileAt } from '../opfs';

async function trackAt(path: string): Promise<InputAudioTrack | null> {
  const source = new BlobSource(await (await fileAt(path)).getFile());
  // A take that ended in its first moment has less than a header.
  return new Input({ source, formats: [WEBM] }).getPrimaryAudioTrack().catch(() => null);
}

const worker = {
  async measure(path: string): Promise<{ durationSec: number; channels: number } | null> {
    const track = await trackAt(path);
    return (
      track && { durationSec: await track.computeDuration(), channels: await track.getNumberOfChannels() }
    );
  },

  /** Copies the clips' packets end to end into one file with a length and an index, which MediaRecorder's lack. */
  async repackage(clips: Clip[]): Promise<AudioRange & { buffer: ArrayBuffer }> {
    const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
    const packets = new EncodedAudioPacketSource('opus');
    output.addAudioTrack(packets);
    // Undated, so that the same cut gives the same bytes.
    output.setMetadataTags({ creationTime: null });
    await output.start();

    let startSec: number | undefined;
    let lengthSec = 0;
    for (const clip of clips) {
      const track = (await trackAt(clip.uri))!;
      const decoderConfig = (await track.getDecoderConfig())!;
      let shiftSec: number | undefined;
      for await (const packet of new EncodedPacketSink(track).packets()) {
        const endSec = packet.timestamp + packet.duration;
        if (endSec > clip.endSec) break;
        if (packet.timestamp < clip.startSec) continue;
        startSec ??= packet.timestamp;
        shiftSec ??= lengthSec - packet.timestamp;
        await packets.add(packet.clone({ timestamp: packet.timestamp + shiftSec }), { decoderConfig });
        lengthSec = endSec + shiftSec;
      }
    }
    await output.finalize();

    const buffer = output.target.buffer!;
    return transfer({ buffer, startSec: startSec ?? 0, endSec: (startSec ?? 0) + lengthSec }, [buffer]);
  },
};

export type WebmWorker = typeof worker;

expose(worker);
