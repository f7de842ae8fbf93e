/** Credits by the stores' product id. The server credits by this list, whatever a device says. */
const CREDIT_PACKS = new Map([
  ['credits_3', 3],
  ['credits_10', 10],
  ['credits_25', 25],
]);

export const PACK_IDS = [...CREDIT_PACKS.keys()];

export function creditsInPack(productId: string): number | undefined {
  return CREDIT_PACKS.get(productId);
}
