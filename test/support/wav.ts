const RATE = 16_000;
const ONE_CYCLE = Buffer.from(
  Int16Array.from({ length: 40 }, (_, at) => 8000 * Math.sin((at * Math.PI) / 20)).buffer,
);

/** A WAV file of a tone and silence by turns, each as many seconds long as given. It is made without ffmpeg, and at once. */
export function toneAndSilence(...seconds) {
  const samples = Buffer.concat(
    seconds.map((length, turn) => Buffer.alloc(length * RATE * 2, turn % 2 ? 0 : ONE_CYCLE)),
  );
  const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const [PCM_MONO, TWO_BYTES_16_BITS] = [0x1_0001, 0x10_0002];
  return Buffer.concat([
    Buffer.from('RIFF'),
    numbers(36 + samples.length),
    Buffer.from('WAVEfmt '),
    numbers(16, PCM_MONO, RATE, RATE * 2, TWO_BYTES_16_BITS),
    Buffer.from('data'),
    numbers(samples.length),
    samples,
  ]);
}
