import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** The calendar day that a user's imports are counted on. */
export interface ImportDay {
  day: string;
  endsAt: number;
  /** Pages asked for, whether or not they became jobs. */
  fetches: number;
}

/** Leaves room for summer time and a flight east, but not for a new midnight every hour. */
const SHORTEST_DAY_MS = 20 * millisecondsInHour;

/** A day that has begun runs to its own midnight, so claiming another time zone starts no new one. */
export function currentImportDay(last: ImportDay | undefined, utcOffset: number, now: number): ImportDay {
  if (last && now < last.endsAt) return last;
  const localTime = now + utcOffset * millisecondsInMinute;
  const day = new Date(localTime).toISOString().slice(0, 10);
  const midnight = now + millisecondsInDay - (localTime % millisecondsInDay);
  if (last && day <= last.day) return { ...last, endsAt: midnight };
  return { day, endsAt: Math.max(midnight, (last?.endsAt ?? 0) + SHORTEST_DAY_MS), fetches: 0 };
}
