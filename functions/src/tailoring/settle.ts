import type { Line, Omission } from '../../../src/types/content';
import type { Brief } from './brief';
import { addressesEmployer } from './checks/ruleFaults';
import { placeholdersIn, stockPhrasesIn } from './checks/wording';
import { sourcesOf, type Place, type Verdict } from './draft';
import type { Fact } from './material/facts';

export interface PlacedLine {
  place: Place;
  line: Line;
}

const SENTENCE_END = /[.!?…]["'”’»)]*$/;

function asSentence(text: string): string {
  return SENTENCE_END.test(text) ? text : `${text.replace(/[,;:]$/, '')}.`;
}

function canStandIn(fact: Fact, place: Place, { isPrivate }: Brief): boolean {
  const isProse = fact.kind === 'statement' && (fact.section === 'summary' || fact.section === 'experience');
  const isHeadline = fact.kind === 'heading' && fact.section === 'summary' && place.section === 'summary';
  return (
    (place.form === 'headline' ? isHeadline : isProse) &&
    !fact.foreign &&
    !isPrivate(fact.text) &&
    placeholdersIn(fact.text, fact.text).length === 0 &&
    !(addressesEmployer(place) && stockPhrasesIn(fact.text).length > 0)
  );
}

/** In running text a job's own words say which job they are from: the sentence before may name another. */
function ownWords(fact: Fact, { form }: Place): string {
  if (form !== 'sentence') return fact.text;
  return asSentence(fact.label ? `${fact.text.replace(/\.$/, '')} (${fact.label})` : fact.text);
}

/** Turns verdicts into lines. For a failed line the user's own words stand in, or else it is left out. */
export function settle(verdicts: Verdict[], brief: Brief): { lines: PlacedLine[]; omissions: Omission[] } {
  const lines: PlacedLine[] = [];
  const omissions: Omission[] = [];
  const use = ({ section, form }: Place, id: string): string => `${section} ${form} ${id}`;
  const used = new Set(
    verdicts
      .filter(({ outcome }) => outcome !== 'failed')
      .flatMap(({ place, citedIds }) => citedIds.map((id) => use(place, id))),
  );

  verdicts.forEach((verdict, index) => {
    const { place, outcome } = verdict;
    const id = `line-${index + 1}`;
    const sources = sourcesOf(verdict);
    const sourceIds = sources.map((fact) => fact.id);
    if (outcome !== 'failed') {
      const text = place.form === 'sentence' ? asSentence(verdict.text) : verdict.text;
      lines.push({ place, line: { id, text, sourceIds, origin: outcome } });
      return;
    }
    const own = (place.form === 'headline' ? place.citable : sources).find(
      (fact) => canStandIn(fact, place, brief) && !used.has(use(place, fact.id)),
    );
    if (own) {
      used.add(use(place, own.id));
      lines.push({
        place,
        line: { id, text: ownWords(own, place), sourceIds: [own.id], origin: 'own_words' },
      });
    } else omissions.push({ section: place.section, entryId: place.entryId, sourceIds });
  });
  return { lines, omissions };
}
