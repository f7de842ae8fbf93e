import type { Period } from '../../types/common';

/** Compared at the coarser precision, so "2019-08" to "2019" is in order. */
export function isInOrder({ startDate, endDate }: Period): boolean {
  if (!startDate || !endDate) return true;
  const precision = Math.min(startDate.length, endDate.length);
  return startDate.slice(0, precision) <= endDate.slice(0, precision);
}

function recency({ startDate, endDate }: Period): string {
  return `${endDate ?? (startDate ? '9999' : '')} ${startDate ?? ''}`;
}

/** Ongoing periods first, undated ones last. */
export function newestFirst(a: Period, b: Period): number {
  const [first, second] = [recency(a), recency(b)];
  return first === second ? 0 : first > second ? -1 : 1;
}
