import type { Line, Omission } from '../../../src/types/content';
import type { Brief } from './brief';
import { namesCompany } from './checks/company';
import { placeholdersIn, stockPhrasesIn } from './checks/wording';
import { addressesEmployer, sourcesOf, type Place, type Verdict } from './draft';
import { employerOf, withHeadings, type Fact } from './material/facts';

export interface PlacedLine {
  place: Place;
  line: Line;
}

const SENTENCE_END = /[.!?…]["'”’»)]*$/;
const POINTS_BACK =
  /^(there|here|that|those|it|they|(before|after) that|her|dér|derfor|sådan|den|det|dem|dette|disse) /i;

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

/** Without the sentence before it, "There I led the team" would read as being about another job. */
function leansOnGap(verdict: Verdict, gap: Verdict[], { facts }: Brief): boolean {
  const gone = gap.filter(({ place }) => place === verdict.place && place.form === 'sentence');
  if (gone.length === 0) return false;
  const employers = withHeadings(sourcesOf(verdict), facts).map(employerOf);
  const lostName = (employer: string): boolean =>
    !namesCompany(verdict.text, employer) && gone.some(({ text }) => namesCompany(text, employer));
  return POINTS_BACK.test(verdict.text) || employers.some(lostName);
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

  // The lines just left out, with no kept line since.
  let gap: Verdict[] = [];

  verdicts.forEach((verdict, index) => {
    const { place, outcome } = verdict;
    const id = `line-${index + 1}`;
    const sources = sourcesOf(verdict);
    const sourceIds = sources.map((fact) => fact.id);
    if (outcome !== 'failed' && !leansOnGap(verdict, gap, brief)) {
      gap = [];
      const text = place.form === 'sentence' ? asSentence(verdict.text) : verdict.text;
      lines.push({ place, line: { id, text, sourceIds, origin: outcome } });
      return;
    }
    const own = (place.form === 'headline' ? place.citable : sources).find(
      (fact) => canStandIn(fact, place, brief) && !used.has(use(place, fact.id)),
    );
    if (own) {
      gap = [];
      used.add(use(place, own.id));
      lines.push({
        place,
        line: { id, text: ownWords(own, place), sourceIds: [own.id], origin: 'own_words' },
      });
    } else {
      gap.push(verdict);
      omissions.push({ section: place.section, entryId: place.entryId, sourceIds });
    }
  });
  return { lines, omissions };
}
