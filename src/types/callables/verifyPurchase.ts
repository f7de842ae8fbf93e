import { z } from 'zod';
import { ledgerEntrySchema } from '../account';
import type { Callable } from '../callable';
import { GENERAL_FAILURES } from '../refusal';

const receiptSchema = z.discriminatedUnion('store', [
  z.strictObject({ store: z.literal('apple'), signedTransaction: z.string().min(1).max(20_000) }),
  z.strictObject({
    store: z.literal('google'),
    productId: z.string().regex(/^\w[\w.]{0,149}$/),
    purchaseToken: z.string().regex(/^[\w-][\w.-]{0,1999}$/),
  }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

export const PURCHASE_FAILURES = [
  ...GENERAL_FAILURES,
  'receipt_invalid',
  'purchase_pending',
  'purchase_revoked',
  'other_account',
  'test_purchase',
  'unknown_product',
  'store_unavailable',
] as const;
export type PurchaseFailure = (typeof PURCHASE_FAILURES)[number];

export const VERIFY_PURCHASE = {
  name: 'verifyPurchase',
  request: z.strictObject({ receipt: receiptSchema }),
  /** `isNew` is false where the receipt had been credited before. */
  response: z.object({ entry: ledgerEntrySchema, isNew: z.boolean() }),
  timeoutMs: 45_000,
} satisfies Callable;
