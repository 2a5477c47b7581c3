import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { delay } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { BusyError, JobFailure, withoutContent } from '../failure';
import type { Setup } from '../settings';
import type { Step } from '../store/documents';
import { completeJob, failJob } from '../store/endings';
import { claimStep, holdingLease, MAX_RUNS, replaceStep, reviveSteps } from '../store/leases';
import { findRunningJob, finishStep } from '../store/steps';
import { discardWork } from '../store/work';
import type { StepKind } from './schedule';
import type { StepContext, StepWork } from './step';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** A long sermon starts many instances at once, and each loads only what its own step needs. */
const WORK: Record<StepKind, () => Promise<StepWork>> = {
  prepare: async () => (await import('./prepare')).prepare,
  transcribe: async () => (await import('./transcribe')).transcribe,
  write: async () => (await import('./write')).write,
  section: async () => (await import('./write')).writeSection,
  combine: async () => (await import('./write')).combine,
};

const waitAfter = (error: unknown, failures: number): number =>
  Math.min(LONGEST_WAIT_MS, error instanceof BusyError ? error.retryAfterMs : FIRST_WAIT_MS * 3 ** failures);

async function attempt(context: StepContext): Promise<void> {
  const { setup, step, signal } = context;
  try {
    const work = await WORK[step.kind]();
    const outcome = await work(context);
    if ('result' in outcome) await completeJob(step, outcome.result);
    else await finishStep(step, outcome.output, outcome.next, setup.settings.parallelParts);
  } catch (error) {
    if (signal.aborted) return;
    const { workId, kind, index, failures } = step;
    warn('A step failed', { workId, kind, index, failures, ...withoutContent(error) });
    if (error instanceof JobFailure) return failJob(step, error);
    if (failures + 1 < MAX_RUNS) await delay(waitAfter(error, failures));
    await replaceStep(step);
  }
}

export async function runStep(setup: Setup, step: Step): Promise<void> {
  const claim = await claimStep(step);
  if (claim === 'gone') return;
  if (claim === 'taken') {
    await reviveSteps(step.workId);
    // The run that holds it may have died. Failing has the platform deliver this event again later.
    throw new Error('Another run holds this step');
  }

  const job = await findRunningJob(step);
  const folder = await mkdtemp(join(tmpdir(), 'sundayleaf-'));
  try {
    if (job) await holdingLease(step, (signal) => attempt({ setup, job, step, folder, signal }));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }

  // A cancelled job is cleared away at once, which can be before this step stores the last of its audio.
  if (step.kind === 'prepare' && !(await findRunningJob(step))) await discardWork(step.workId);
}
