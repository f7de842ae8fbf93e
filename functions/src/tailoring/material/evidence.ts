import { groupBy, mapValues } from 'es-toolkit';
import type { SectionKey } from '../../../../src/types/choices';
import type { Fact } from './facts';

/** Between the parts of a heading or an item, in requests and in translated labels. */
const PART_SEPARATOR = ' | ';

export type TextsById = Record<string, string>;

/** Facts as the model sees them. Each job is an object of its own, with its heading first. */
export interface Evidence {
  profile: { experience?: TextsById[] } & Partial<Record<Exclude<SectionKey, 'experience'>, TextsById>>;
  ad?: TextsById;
}

export function joinParts(parts: string[]): string {
  return parts.map((part) => part.replaceAll('|', '/')).join(PART_SEPARATOR);
}

export function splitParts(text: string): string[] {
  return text.split('|').map((part) => part.trim());
}

function byId(facts: Fact[]): TextsById {
  return Object.fromEntries(facts.map((fact) => [fact.id, joinParts(fact.parts)]));
}

export function evidenceOf(facts: Fact[]): Evidence {
  const sections: Record<string, Fact[]> = groupBy(facts, (fact) => fact.section);
  const { ad, experience, ...others } = sections;
  const jobs = experience && Object.values(groupBy(experience, (fact) => `job ${fact.entryId}`));
  return { profile: { ...mapValues(others, byId), experience: jobs?.map(byId) }, ad: ad && byId(ad) };
}
