/**
 * Triggers fire at least once, and a run can die at any point. So a run claims its step and keeps renewing a lease.
 * A step whose lease runs out is replaced by a new document, which both starts a new run and shuts out the old one.
 */
import { GrpcStatus } from 'firebase-admin/firestore';
import { ourFault } from '../failure';
import { inTransaction, type Step, stepsOf } from './documents';
import { failJob } from './endings';
import { LEASE_MS, queueStep, stepDocument } from './steps';

export const MAX_RUNS = 5;
const LONGEST_HOLD_MS = 520_000;

const hasLapsed = (step: Step): boolean => step.leaseUntil <= Date.now();

/** `taken` when another run holds the step, and `gone` when it is finished, replaced or cancelled. */
export const claimStep = (step: Step): Promise<'ours' | 'taken' | 'gone'> =>
  inTransaction(async (tx) => {
    const current = (await tx.get(stepDocument(step))).data();
    if (!current) return 'gone';
    if (current.claimed) return 'taken';
    tx.update(stepDocument(step), { claimed: true, leaseUntil: Date.now() + LEASE_MS });
    return 'ours';
  });

/** Runs the work while renewing the step's lease. The signal aborts if the step is cancelled, replaced or out of time. */
export async function holdingLease<Result>(
  step: Step,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const lost = new AbortController();
  const renew = (): Promise<unknown> =>
    stepDocument(step)
      .update({ leaseUntil: Date.now() + LEASE_MS })
      .catch(({ code }) => code === GrpcStatus.NOT_FOUND && lost.abort());
  const renewing = setInterval(renew, LEASE_MS / 9);
  // The platform's time-out ends the request and not the process, which would go on renewing a stuck step.
  const limit = setTimeout(() => lost.abort(), LONGEST_HOLD_MS);
  lost.signal.addEventListener('abort', () => clearInterval(renewing));
  try {
    return await work(lost.signal);
  } finally {
    clearInterval(renewing);
    clearTimeout(limit);
  }
}

/** Gives the step to a new run, or fails its job when too many have come to nothing. */
export async function replaceStep(
  step: Step,
  onlyIf: (current: Step) => boolean = () => true,
): Promise<void> {
  const exhausted = await inTransaction(async (tx) => {
    const current = (await tx.get(stepDocument(step))).data();
    if (!current || !onlyIf(current)) return false;
    // A step that is still waiting for an instance has not failed.
    const failures = current.failures + Number(current.claimed);
    if (failures >= MAX_RUNS) return true;
    tx.delete(stepDocument(step));
    queueStep(tx, { ...current, failures });
    return false;
  });
  if (exhausted) await failJob(step, ourFault());
}

export async function reviveSteps(workId: string): Promise<void> {
  const { docs } = await stepsOf(workId).where('leaseUntil', '<=', Date.now()).get();
  for (const lapsed of docs) await replaceStep(lapsed.data(), hasLapsed);
}
