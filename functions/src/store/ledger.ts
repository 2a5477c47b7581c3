/**
 * What each email has used. It outlives jobs and accounts, so neither cancelling nor signing up again wins
 * anything back. `users/{uid}` holds a copy for the app to show.
 */
import { createHash } from 'node:crypto';
import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  getFirestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { allowanceOf, type Amount, type Usage, userPath, userSchema } from '../../../core/jobs/account';
import { JobFailure } from '../failure';
import type { Settings } from '../settings';
import { allowanceProblem, dailyCapProblem } from './quota';
import { daysFromNow, documentAt, type Payer, type RunningJob } from './documents';

const LEDGER_DAYS = 365;

type Charge = Usage & { pool: string };

/** Spellings that reach one inbox share an entry. */
export function ledgerIdOf(email: string): string {
  const [name = '', domain = ''] = email
    .toLowerCase()
    .replace(/\+[^@]*@/, '@')
    .split('@');
  const inbox = /^g(oogle)?mail\.com$/.test(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
  return createHash('sha256').update(inbox).digest('hex');
}

export const ledgerDocument = (ledgerId: string): DocumentReference => documentAt(`ledger/${ledgerId}`);

const chargeDocument = ({ payer, workId }: RunningJob): DocumentReference =>
  ledgerDocument(payer.ledgerId).collection('charges').doc(workId);

const poolOf = (payer: Payer): keyof Settings['dailyCaps'] =>
  payer.emailVerified ? 'verified' : 'unverified';

/** Throws unless both the payer's allowance and today's pool cover the amount. */
export async function requireAllowance(
  settings: Settings,
  payer: Payer,
  amount: Amount,
  reader: Pick<Firestore, 'getAll'> = getFirestore(),
): Promise<{ used: Usage; pool: string }> {
  const now = new Date();
  const pool = `pools/${now.toISOString().slice(0, 10)}-${poolOf(payer)}`;
  const documents = [documentAt(userPath(payer.uid)), ledgerDocument(payer.ledgerId), documentAt(pool)];
  const [user, entry, today] = (await reader.getAll(...documents)).map((snapshot) => snapshot.data() ?? {});

  const account = { plan: userSchema.shape.plan.parse(user?.plan), usage: entry?.usage };
  const allowance = allowanceOf(account, settings, payer.emailVerified, now.getTime());
  const problem =
    allowanceProblem(allowance, amount) ??
    dailyCapProblem(settings.dailyCaps[poolOf(payer)], { ...today }, amount, payer.emailVerified);
  if (problem) throw new JobFailure('quota', problem);
  return { used: allowance.used, pool };
}

function record(
  tx: Transaction,
  payer: Payer,
  used: Usage,
  pool: string,
  { audioSec, requests }: Amount,
): void {
  const usage = { month: used.month, audioSec: used.audioSec + audioSec, requests: used.requests + requests };
  const expiresAt = daysFromNow(LEDGER_DAYS);
  const growth = { audioSec: FieldValue.increment(audioSec), requests: FieldValue.increment(requests) };
  tx.set(ledgerDocument(payer.ledgerId), { usage, expiresAt });
  tx.set(documentAt(userPath(payer.uid)), { usage }, { merge: true });
  tx.set(documentAt(pool), { ...growth, expiresAt }, { merge: true });
}

/** Charges a job once, however often its step runs. */
export async function charge(
  tx: Transaction,
  settings: Settings,
  job: RunningJob,
  audioSec: number,
): Promise<void> {
  if ((await tx.get(chargeDocument(job))).exists) return;
  const amount = { audioSec: Math.round(audioSec), requests: 1 };
  const { used, pool } = await requireAllowance(settings, job.payer, amount, tx);
  tx.create(chargeDocument(job), { ...amount, month: used.month, pool, expiresAt: daysFromNow(LEDGER_DAYS) });
  record(tx, job.payer, used, pool, amount);
}

export async function refund(tx: Transaction, job: RunningJob): Promise<void> {
  const [charged, entry] = await tx.getAll(chargeDocument(job), ledgerDocument(job.payer.ledgerId));
  const paid = charged?.data() as Charge | undefined;
  if (!paid) return;
  tx.delete(chargeDocument(job));

  // A new month has already given it back.
  const used: Usage | undefined = entry?.get('usage');
  if (used?.month === paid.month)
    record(tx, job.payer, used, paid.pool, { audioSec: 0 - paid.audioSec, requests: -paid.requests });
}
