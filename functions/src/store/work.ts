import { gunzipSync, gzipSync } from 'node:zlib';
import { chunk, range } from 'es-toolkit';
import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { UPLOAD_PART_BYTES } from '../../../core/jobs/contract';
import { expired } from '../failure';
import type { StepKind } from '../pipeline/schedule';
import { daysFromNow, documentAt, type Step, WORK_DAYS } from './documents';

/** A document holds at most 1 MiB. */
const CHUNK_BYTES = 1_000_000;
const CHUNKS_PER_READ = UPLOAD_PART_BYTES / CHUNK_BYTES;

/** A transaction or a batch. */
interface Writes {
  set(document: DocumentReference, data: object): unknown;
}

/** Compressed, the longest transcript takes a small share of a document. */
export const pack = (value: unknown): Buffer => gzipSync(JSON.stringify(value));
export const unpack = <Value>(bytes: Buffer): Value => JSON.parse(gunzipSync(bytes).toString());

const chunkDocument = (workId: string, name: string, index: number): DocumentReference =>
  documentAt(`work/${workId}/chunks/${name}-${index}`);

function putChunk(writes: Writes, document: DocumentReference, bytes: Buffer): void {
  writes.set(document, { bytes, expiresAt: daysFromNow(WORK_DAYS) });
}

async function readChunks(workId: string, name: string, indexes: number[]): Promise<Buffer[]> {
  const found = await getFirestore().getAll(...indexes.map((index) => chunkDocument(workId, name, index)));
  if (found.some(({ exists }) => !exists)) throw expired();
  return found.map((snapshot) => snapshot.get('bytes'));
}

/** Stores audio under a name, or the stretch of it that begins at `offset`, a whole number of upload parts in. */
export function putAudio(writes: Writes, workId: string, name: string, bytes: Buffer, offset = 0): void {
  for (const start of range(0, bytes.length, CHUNK_BYTES)) {
    const document = chunkDocument(workId, name, (offset + start) / CHUNK_BYTES);
    putChunk(writes, document, bytes.subarray(start, start + CHUNK_BYTES));
  }
}

export async function saveAudio(workId: string, name: string, bytes: Buffer): Promise<void> {
  for (const offset of range(0, bytes.length, UPLOAD_PART_BYTES)) {
    const batch = getFirestore().batch();
    putAudio(batch, workId, name, bytes.subarray(offset, offset + UPLOAD_PART_BYTES), offset);
    await batch.commit();
  }
}

export async function* readAudio(workId: string, name: string, byteCount: number): AsyncGenerator<Buffer> {
  for (const indexes of chunk(range(Math.ceil(byteCount / CHUNK_BYTES)), CHUNKS_PER_READ))
    yield* await readChunks(workId, name, indexes);
}

export const uploadName = (file: number): string => `upload-${file}`;

export function putOutput(tx: Transaction, { workId, kind, index }: Step, output: unknown): void {
  putChunk(tx, chunkDocument(workId, kind, index), pack(output));
}

/** What the finished steps of one kind made, in their order. */
export async function readOutputs<Output>(workId: string, kind: StepKind, count: number): Promise<Output[]> {
  return (await readChunks(workId, kind, range(count))).map(unpack<Output>);
}

export const readOutput = async <Output>(workId: string, kind: StepKind): Promise<Output> =>
  (await readOutputs<Output>(workId, kind, 1))[0]!;

/** Deletes a job's audio, steps and half-made results. */
export const discardWork = (workId: string): Promise<void> =>
  getFirestore().recursiveDelete(documentAt(`work/${workId}`));
