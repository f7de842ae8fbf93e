import { onlineManager } from '@tanstack/react-query';
import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import type { Callable } from '../../types/callable';
import { Refusal, type GeneralFailure } from '../../types/refusal';
import { withDeadline } from './deadline';

const errorSchema = z.object({
  code: z.string(),
  details: z.object({ reason: z.string() }).optional().catch(undefined),
});

const REASONS: Record<string, GeneralFailure> = {
  // Our functions give a reason with every error, so a bare `internal` is the SDK's word for a failed request.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/not-found': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'functions/resource-exhausted': 'rate_limited',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rate_limited',
};

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', details } = errorSchema.safeParse(error).data ?? {};
  return new Refusal(details?.reason ?? REASONS[code] ?? 'failed');
}

/** Throws only `Refusal`. `offline` means that nothing was sent. */
export async function callFunction<Contract extends Callable>(
  functions: Functions,
  contract: Contract,
  request: z.input<Contract['request']>,
): Promise<z.output<Contract['response']>> {
  if (!onlineManager.isOnline()) throw new Refusal('offline');
  try {
    const call = httpsCallable(functions, contract.name, { timeout: contract.timeoutMs });
    // The SDK's own timeout starts only once it has a sign-in token, which can hang too.
    const { data } = await withDeadline(call(request), contract.timeoutMs);
    return contract.response.parse(data) as z.output<Contract['response']>;
  } catch (error) {
    throw toRefusal(error);
  }
}
