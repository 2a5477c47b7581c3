import type { Allowance, Amount } from '../../../core/jobs/account';
import { plural } from '../../../core/plural';

const monthAndDay = (moment: number): string =>
  new Date(moment).toLocaleDateString('en-US', { month: 'long', day: 'numeric', timeZone: 'UTC' });

/** Why the allowance does not cover the amount, in words for the user, or null when it does. */
export function allowanceProblem({ left, renewsAt }: Allowance, amount: Amount): string | null {
  const remedy = renewsAt
    ? `Your allowance renews on ${monthAndDay(renewsAt)}.`
    : 'Verify your email to get more.';
  if (amount.requests > left.requests) return `You have no AI requests left. ${remedy}`;
  if (amount.audioSec <= left.audioSec) return null;
  const needed = plural(Math.ceil(amount.audioSec / 60), 'minute');
  const remaining = plural(Math.floor(left.audioSec / 60), 'minute');
  return `This audio takes ${needed} of your allowance, and you have ${remaining} left. ${remedy}`;
}

export function dailyCapProblem(
  cap: Amount,
  { audioSec = 0, requests = 0 }: Partial<Amount>,
  amount: Amount,
  emailVerified: boolean,
): string | null {
  if (audioSec + amount.audioSec <= cap.audioSec && requests + amount.requests <= cap.requests) return null;
  return emailVerified
    ? 'The AI service has reached its limit for today. Please try again tomorrow.'
    : 'The AI service has reached today’s limit for new accounts. Verify your email, or try again tomorrow.';
}
