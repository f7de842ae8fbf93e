import { useDeferredValue } from 'react';
import { matchRequirements, type RequirementMatch } from '../domain/matching/match';
import type { FullProfile } from '../types/profile';
import { useFullProfile } from './useProfile';
import { useToday } from './useToday';

export function useMatch(requirements: readonly string[]): RequirementMatch[] {
  return matchRequirements(requirements, useFullProfile(), useToday());
}

/** For lists: empty on the first paint, and worked out in a render that a tap or a scroll can interrupt. */
export function useDeferredMatch(requirements: readonly string[]): RequirementMatch[] {
  const profile = useDeferredValue<FullProfile | null>(useFullProfile(), null);
  const today = useToday();
  return profile ? matchRequirements(requirements, profile, today) : [];
}
