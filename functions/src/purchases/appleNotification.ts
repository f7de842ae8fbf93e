import { z } from 'zod';
import { Refusal } from '../../../src/types/refusal';
import { logFault } from '../shared/logFault';
import { readAppleRefund, type AppleTrust } from './appStore';
import { applyRefund } from './bookkeeping';

const bodySchema = z.object({ signedPayload: z.string().max(100_000) });

/** Gives the HTTP status to answer with. Apple sends a notification again unless it gets 200. */
export async function takeAppleNotification(body: unknown, trust: AppleTrust): Promise<200 | 400 | 500> {
  const signedPayload = bodySchema.safeParse(body).data?.signedPayload;
  if (!signedPayload) return 400;
  try {
    const refund = await readAppleRefund(signedPayload, trust);
    if (refund) await applyRefund(refund);
    return 200;
  } catch (error) {
    if (error instanceof Refusal && error.reason === 'receipt_invalid') return 400;
    logFault('An App Store notification was not taken in', error);
    return 500;
  }
}
