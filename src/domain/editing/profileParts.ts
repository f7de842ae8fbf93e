import { pick, uniqBy } from 'es-toolkit';
import type { Language } from '../../types/common';
import type { CvContent, CvEntry, CvItem, ItemSection, Line, Source, Traced } from '../../types/content';
import type { FullProfile } from '../../types/profile';
import { sha256Hex } from '../hash';
import {
  entryHeading,
  itemFact,
  itemsIn,
  jobStatements,
  namesOf,
  summaryStatements,
  type ProfileFact,
} from '../profile/facts';
import type { Edit, EntrySection, LinePlace } from './lists';
import { asLineText } from './ownWords';

/** A part copied from the profile as it reads today, with the source that the document must keep for it. */
export interface Offer<Part extends Traced> {
  part: Part;
  source: Source;
}

/** What there is to copy from, beside what the document already holds. */
export interface Material extends Pick<CvContent, 'sources' | 'omissions'> {
  profile: FullProfile;
  language: Language;
}

/** The document's own source for a text, or a new one where the profile has changed since it was written. */
function sourceFor({ parts, ...wanted }: ProfileFact, { sources }: Material): Source {
  const { text, section, entryId, kind } = wanted;
  const known = sources.find(
    (source) =>
      source.text === text &&
      source.section === section &&
      source.entryId === entryId &&
      source.kind === kind,
  );
  return known ?? { ...wanted, id: sha256Hex(`${kind} ${entryId} ${text}`).slice(0, 16) };
}

export function lineOffer(source: Source, { section }: LinePlace): Offer<Line> {
  const text = asLineText([source], section);
  return { part: { id: `own-${source.id}`, text, sourceIds: [source.id], origin: 'copied' }, source };
}

export function profileLines(place: LinePlace, material: Material): Offer<Line>[] {
  const job = material.profile.experience.find(({ id }) => id === place.entryId);
  if (!job && place.section !== 'summary') return [];
  const facts = job ? jobStatements(job) : summaryStatements(material.profile);
  return uniqBy(facts, ({ text }) => text).map((fact) => lineOffer(sourceFor(fact, material), place));
}

export function profileEntries(section: EntrySection, material: Material): Offer<CvEntry>[] {
  return material.profile[section].map((record) => {
    const { id, startDate = null, endDate = null } = record;
    const [title, organisation] = namesOf(record);
    const source = sourceFor(entryHeading(record, material.language), material);
    return {
      part: {
        id,
        title,
        organisation,
        startDate,
        endDate,
        lines: [],
        sourceIds: [source.id],
        origin: 'copied',
      },
      source,
    };
  });
}

export function profileItems(section: ItemSection, material: Material): Offer<CvItem>[] {
  return itemsIn(section, material.profile).map(({ id, label, detail = null, url = null }) => {
    const source = sourceFor(itemFact(section, { id, label, detail }), material);
    return { part: { id, label, detail, url, sourceIds: [source.id], origin: 'copied' }, source };
  });
}

/** The change that puts an entry or an item back into the profile's words. Null where it is in them already. */
export function ownFields<Part extends Traced>(
  part: Part,
  names: (keyof Part)[],
  offers: Offer<Part>[],
): { fields: Partial<Part>; source: Source } | null {
  const own = offers.find((offer) => offer.part.id === part.id);
  if (!own || names.every((name) => (own.part[name] || null) === (part[name] || null))) return null;
  return { fields: pick(own.part, [...names, 'origin', 'sourceIds']) as Partial<Part>, source: own.source };
}

/** Makes an edit keep an offer's source, so that the copy can be traced like any other part. */
export function withSource(source: Source, edit: Edit<CvContent>): Edit<CvContent> {
  return (cv) =>
    edit(cv.sources.some(({ id }) => id === source.id) ? cv : { ...cv, sources: [...cv.sources, source] });
}
