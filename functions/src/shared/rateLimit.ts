import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

export interface RateLimit {
  perHour: number;
  perDay: number;
}

export function isWithinDay(instant: number, now: number): boolean {
  return instant > now - millisecondsInDay;
}

/** Whether one more would be too many, given when the earlier ones happened. */
export function isAtLimit(instants: number[], limit: RateLimit, now: number): boolean {
  return (
    instants.filter((instant) => instant > now - millisecondsInHour).length >= limit.perHour ||
    instants.filter((instant) => isWithinDay(instant, now)).length >= limit.perDay
  );
}
