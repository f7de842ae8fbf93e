import {
  Environment,
  NotificationTypeV2,
  OfferType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { PurchaseFailure } from '../../../src/types/callables/verifyPurchase';
import { Refusal } from '../../../src/types/refusal';
import { requireSettings } from '../shared/settings';
import type { RefundNotice, Sale } from './sale';

export interface AppleTrust {
  /** In PEM form. */
  rootCertificate: string;
  /** Whether to ask Apple if a signing certificate has been revoked. */
  onlineChecks: boolean;
}

// Never taken from the receipt: in the library's other environments it checks no signature.
const SIGNED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const WHOLE_IN_MILLIPERCENT = 100_000;

async function verified<Payload>(
  { rootCertificate, onlineChecks }: AppleTrust,
  decode: (verifier: SignedDataVerifier) => Promise<Payload>,
): Promise<Payload> {
  const { APPLE_BUNDLE_ID, APPLE_APP_ID } = requireSettings('APPLE_BUNDLE_ID', 'APPLE_APP_ID');
  const roots = [Buffer.from(rootCertificate)];
  for (const environment of SIGNED_ENVIRONMENTS) {
    try {
      return await decode(
        new SignedDataVerifier(roots, onlineChecks, environment, APPLE_BUNDLE_ID, Number(APPLE_APP_ID)),
      );
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new Refusal<PurchaseFailure>('store_unavailable');
      }
    }
  }
  throw new Refusal<PurchaseFailure>('receipt_invalid');
}

function idOf({ environment, transactionId }: JWSTransactionDecodedPayload): string {
  if (!transactionId) throw new Refusal<PurchaseFailure>('receipt_invalid');
  return `${environment === Environment.PRODUCTION ? 'apple' : 'apple-sandbox'}:${transactionId}`;
}

export async function readAppleSale(signedTransaction: string, trust: AppleTrust): Promise<Sale> {
  const transaction = await verified(trust, (verifier) =>
    verifier.verifyAndDecodeTransaction(signedTransaction),
  );
  if (transaction.revocationDate !== undefined) throw new Refusal<PurchaseFailure>('purchase_revoked');
  return {
    storeTransactionId: idOf(transaction),
    productId: transaction.productId ?? '',
    quantity: transaction.quantity ?? 1,
    accountToken: transaction.appAccountToken?.toLowerCase(),
    isPromotion: transaction.offerType === OfferType.OFFER_CODE,
    isTest: transaction.environment !== Environment.PRODUCTION,
  };
}

/** Null for a genuine notification about anything but a refund. */
export async function readAppleRefund(
  signedPayload: string,
  trust: AppleTrust,
): Promise<RefundNotice | null> {
  return verified(trust, async (verifier) => {
    const { notificationType, data, signedDate } = await verifier.verifyAndDecodeNotification(signedPayload);
    const isReversal = notificationType === NotificationTypeV2.REFUND_REVERSED;
    if (!isReversal && notificationType !== NotificationTypeV2.REFUND) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(data?.signedTransactionInfo ?? '');
    const refunded = transaction.revocationPercentage ?? WHOLE_IN_MILLIPERCENT;
    return {
      storeTransactionId: idOf(transaction),
      share: isReversal ? 0 : refunded / WHOLE_IN_MILLIPERCENT,
      decidedAt: signedDate ?? 0,
    };
  });
}
