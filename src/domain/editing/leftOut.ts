import { uniqBy } from 'es-toolkit';
import type { Line, Omission, Traced } from '../../types/content';
import { citedIds } from './evidence';
import type { LinePlace } from './lists';
import { isOwnProse } from './ownWords';
import { lineOffer, profileLines, type Material, type Offer } from './profileParts';

/** The lines that the checks stopped in a section, or in one entry of it. */
export function omissionsAt(
  { section, entryId }: { section: string; entryId?: string },
  omissions: readonly Omission[],
): Omission[] {
  return omissions.filter(
    (omission) => omission.section === section && (!entryId || omission.entryId === entryId),
  );
}

export function leftOutParts<Part extends Traced>(
  offers: Offer<Part>[],
  parts: readonly Part[],
): Offer<Part>[] {
  const present = new Set(parts.map(({ id }) => id));
  return offers.filter(({ part }) => !present.has(part.id));
}

/** What the profile says for this place, and what a stopped line rested on, as far as no line here uses it. */
export function leftOutLines(place: LinePlace, lines: readonly Line[], material: Material): Offer<Line>[] {
  const stopped = citedIds(omissionsAt(place, material.omissions));
  const used = citedIds(lines);
  const offers = [
    ...profileLines(place, material),
    ...material.sources
      .filter((source) => stopped.has(source.id) && isOwnProse(source))
      .map((source) => lineOffer(source, place)),
  ].filter(
    ({ part }) => !part.sourceIds.some((id) => used.has(id)) && !lines.some(({ text }) => text === part.text),
  );
  return leftOutParts(
    uniqBy(offers, ({ part }) => part.id),
    lines,
  );
}
