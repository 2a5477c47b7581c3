import { clamp } from 'es-toolkit/math';

export const RECORDING_BIT_RATE = 64_000;

/** With the frame headers. */
const BYTES_PER_MINUTE = (RECORDING_BIT_RATE / 8) * 60 * 1.05;

/** Left free, so that the note's text can still be saved when a recording has filled the phone. */
const RESERVE_BYTES = 20 * 1024 * 1024;

export const recordableBytes = (freeBytes: number): number => Math.max(0, freeBytes - RESERVE_BYTES);

export const recordableMinutes = (freeBytes: number): number =>
  Math.floor(recordableBytes(freeBytes) / BYTES_PER_MINUTE);

const METER_FLOOR_DB = -60;
const METER_FALL = 0.12;

/** The meter's next level, from 0 to 1. It rises at once and falls gently, so that it does not flicker. */
export const meterLevel = (levelDb: number, previous: number): number =>
  clamp(Math.max(1 - levelDb / METER_FLOOR_DB, previous - METER_FALL), 0, 1);
