import { GENERATION_COST } from '../../../src/domain/credits';
import { GENERATION_DEADLINE_MS } from '../../../src/domain/generation/state';
import { isAtLimit, isWithinDay, type RateLimit } from '../shared/rateLimit';

/** As long as the function may live, so a hold runs out only where the function died. */
export const HOLD_MS = GENERATION_DEADLINE_MS + 30_000;

/** An attempt that ends without a debit costs the user nothing, but it has spent model calls. */
export const UNPAID_ATTEMPTS: RateLimit = { perHour: 10, perDay: 30 };

/** A generation that has not been paid for: it is running, or it failed. */
export interface Attempt {
  documentId: string;
  startedAt: number;
  failed: boolean;
}

/** A running attempt holds its cost, so that no other can count on the same credits. */
export function isRunning(attempt: Attempt, now: number): boolean {
  return !attempt.failed && now < attempt.startedAt + HOLD_MS;
}

export function obstacleToAttempt(
  attempts: Attempt[],
  balance: number,
  now: number,
): 'no_credits' | 'rate_limited' | null {
  const held = attempts.filter((attempt) => isRunning(attempt, now)).length * GENERATION_COST;
  if (balance < held + GENERATION_COST) return 'no_credits';
  const starts = attempts.map(({ startedAt }) => startedAt);
  return isAtLimit(starts, UNPAID_ATTEMPTS, now) ? 'rate_limited' : null;
}

export function withStarted(attempts: Attempt[], documentId: string, now: number): Attempt[] {
  const recent = attempts.filter(({ startedAt }) => isWithinDay(startedAt, now));
  return [...recent, { documentId, startedAt: now, failed: false }];
}

export function withFailed(attempts: Attempt[], documentId: string): Attempt[] {
  return attempts.map((attempt) =>
    attempt.documentId === documentId ? { ...attempt, failed: true } : attempt,
  );
}

export function withPaid(attempts: Attempt[], documentId: string): Attempt[] {
  return attempts.filter((attempt) => attempt.documentId !== documentId);
}
