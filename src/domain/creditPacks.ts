import { GENERATION_COST } from './credits';

/** Credits by the stores' product id. The server credits by this list, whatever a device says. */
const CREDIT_PACKS = new Map([
  ['credits_3', 3],
  ['credits_10', 10],
  ['credits_25', 25],
]);

export function creditsInPack(productId: string): number | undefined {
  return CREDIT_PACKS.get(productId);
}

export function documentsFor(credits: number): number {
  return Math.floor(credits / GENERATION_COST);
}
