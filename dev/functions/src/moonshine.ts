/** A worker thread that transcribes one WAV file with the Moonshine speech model. */
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { once } from 'es-toolkit';
import tokenizer from 'llama-tokenizer-js';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import type { TranscriptSegment } from '../../../core/jobs/result';
import { cutAtSilences, levelsOf, SAMPLE_RATE } from '../../../functions/src/audio/silences';

const WAV_HEADER_BYTES = 44;

/** The lengths that the model hears best. It gives no times, so the cuts are the times. */
const PIECE_SECONDS = { shortest: 5, longest: 15 };

const [START_TOKEN, END_TOKEN] = [1, 2];
const [HEADS, HEAD_SIZE] = [8, 36];

/** Faster than anyone speaks. It ends a loop. */
const MAX_TOKENS_PER_SEC = 7;

const CACHE_INPUT = 'past_key_values';

const loadModel = once(async () => {
  env.wasm.numThreads = 1;
  const folder = new URL('model/tiny/quantized/', import.meta.resolve('@moonshine-ai/moonshine-js'));
  const open = async (name: string): Promise<InferenceSession> =>
    InferenceSession.create(await readFile(new URL(name, folder)), { logSeverityLevel: 3 });
  return { encoder: await open('encoder_model.onnx'), decoder: await open('decoder_model_merged.onnx') };
});

function likeliest(scores: Float32Array): number {
  let best = 0;
  for (let token = 1; token < scores.length; token++) if (scores[token]! > scores[best]!) best = token;
  return best;
}

async function recognize(samples: Float32Array): Promise<string> {
  const { encoder, decoder } = await loadModel();
  const encoded = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith(CACHE_INPUT));
  const cache = Object.fromEntries<Tensor>(
    cacheNames.map((name) => [name, new Tensor(new Float32Array(), [0, HEADS, 1, HEAD_SIZE])]),
  );

  const tokens = [START_TOKEN];
  while (tokens.length <= (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SEC) {
    const isFirst = tokens.length === 1;
    const output = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', tokens.slice(-1), [1, 1]),
      encoder_hidden_states: encoded.last_hidden_state!,
      use_cache_branch: new Tensor('bool', [!isFirst]),
    });
    const token = likeliest(output.logits!.data as Float32Array);
    if (token === END_TOKEN) break;
    tokens.push(token);
    // What the decoder caches of the audio is computed on its first run only.
    for (const name of cacheNames)
      if (isFirst || name.includes('.decoder.')) cache[name] = output[name.replace(CACHE_INPUT, 'present')]!;
  }
  return tokens.length > 1 ? tokenizer.decode(tokens) : '';
}

async function transcribe(wav: Uint8Array): Promise<TranscriptSegment[]> {
  const pcm = Buffer.from(wav.subarray(WAV_HEADER_BYTES));
  const samples = Float32Array.from({ length: pcm.length / 2 }, (_, at) => pcm.readInt16LE(at * 2) / 2 ** 15);

  const segments: TranscriptSegment[] = [];
  for (const { startSec, endSec, silent } of cutAtSilences(levelsOf(pcm), PIECE_SECONDS)) {
    const piece = samples.slice(startSec * SAMPLE_RATE, endSec * SAMPLE_RATE);
    // The encoder throws on less audio than a word takes.
    if (!silent && piece.length >= SAMPLE_RATE / 4)
      segments.push({ text: await recognize(piece), startSec, endSec });
  }
  return segments;
}

void transcribe(workerData).then((segments) => parentPort!.postMessage(segments));
