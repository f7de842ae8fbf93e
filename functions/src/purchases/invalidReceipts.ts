import { Refusal } from '../../../src/types/refusal';
import { isAtLimit, isWithinDay, type RateLimit } from '../shared/rateLimit';
import { userCollection, userTransaction } from '../shared/userRecords';

export const INVALID_RECEIPTS: RateLimit = { perHour: 30, perDay: 200 };

/** Each check spends the app's quota at Google Play, which made-up receipts must not be able to use up. */
export async function limitingInvalidReceipts<Result>(
  uid: string,
  check: () => Promise<Result>,
): Promise<Result> {
  const counter = userCollection(uid, 'server').doc('invalidReceipts');
  const now = Date.now();
  if (isAtLimit((await counter.get()).get('sentAt') ?? [], INVALID_RECEIPTS, now))
    throw new Refusal('rate_limited');
  try {
    return await check();
  } catch (error) {
    if (error instanceof Refusal && error.reason === 'receipt_invalid') {
      await userTransaction(
        uid,
        async (transaction, [stored]) => {
          const earlier: number[] = stored?.get('sentAt') ?? [];
          transaction.set(counter, {
            sentAt: [...earlier.filter((instant) => isWithinDay(instant, now)), now],
          });
        },
        [counter],
      );
    }
    throw error;
  }
}
