import type { LedgerEntry } from '../types/account';
import type { Language } from '../types/common';

export const GENERATION_COST = 0.5;

/** Summed in tenths, the ledger's precision, so that no float drift decides whether a user can pay. */
export function balanceOf(ledger: readonly Pick<LedgerEntry, 'delta'>[]): number {
  return ledger.reduce((tenths, entry) => tenths + Math.round(entry.delta * 10), 0) / 10;
}

export function formatCredits(amount: number, language: Language): string {
  return amount.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}
