import { maxBy } from 'es-toolkit';
import type { AdLine } from './lines';
import { OCCUPATION_WORDS } from './occupations';
import { containing, countWords, exactly } from './phrases';

const INVITATION = containing(`
  kontakt~, ringe?, skrive? til, henvende~, spørgsmål,
  (?:yderligere|nærmere|flere|supplerende|mere) (?:oplysninger|information~), (?:vide|høre) mere, att,
  contact~, call, reach out, get in touch, write to, questions, [ei]nquiries,
  (?:further|more|additional) (?:information|details), hiring manager, recruiter`);
const LABEL = exactly(`
  kontakt~(?: os)?, contact(?: ~)?, hiring manager, recruiter, spørgsmål, questions,
  (?:yderligere|further|more) (?:oplysninger|information)`);
/** Capitalised words that stand beside names without being part of them. */
const NOT_A_NAME = exactly(`
  ${OCCUPATION_WORDS}, kontakt~, contact, ring, skriv, call, please, har, hvis, du, vi, i, for, if, we, you,
  the, hos, til, på, ved, og, eller, at, on, or, and, att, tlf, telefon~, mobil~, phone, tel, e?-?mail, navn,
  name, dr, prof, mr, mrs, ms, hr, senior, junior, chief, head, vice, partner, owner, founder, indehaver,
  ejer, talent, acquisition, recruit~, rekruttering~, hiring, people, human, resources?, sales, marketing,
  finance, operations, engineering, team~, global, nordic, regional, technical, business, development,
  support, service~, mandag, fredag, monday, friday`);
const ORGANISATION = containing(`
  ~kommune, region, ~hospital~, ~sygehus, universit~, ~skolen?, school, ~cent(?:er|re|ret), ~afdeling~,
  department, institut~, ~styrelsen, ~huset, group, ~gruppen, a/s, aps, ltd, inc, danmark, denmark, office,
  linkedin, ~vej, ~gade, allé, street, road, policy, notice`);

const NAME_WORD = String.raw`\p{Lu}(?:\.|['’]?\p{L}*\p{Ll}(?:-\p{L}+)?)`;
const CAPITALISED_RUN = new RegExp(
  String.raw`(?<![\p{L}-])${NAME_WORD}(?: (?:(?:van|von|de|der|la|el|al) ){0,2}${NAME_WORD}){1,7}(?: A/S| ApS)?`,
  'gu',
);
const AFTER_PLACE_WORD = /(?:^| )(?:of|for|in|at|from|i|af|på|fra|the|om|about|&) $/i;
const REACHABLE = /\d\d ?\d\d ?\d\d|@/;
/** Wording after which a name is the contact, even with no phone number or address beside it. */
const NAMES_A_PERSON = containing(`
  kontaktperson~, kontakte, kontakt(?= ), att, contact (?:person|name), (?:please|to) contact, hiring manager`);
const OCCUPATION_AFTER = containing(`${OCCUPATION_WORDS}, partner, team`);
const LINES_UNDER_LABEL = 3;

/** The name in a run of capitalised words such as "Field Manager Mette Holm". */
function nameIn(run: string, afterPlaceWord: boolean): string | null {
  if (ORGANISATION.test(run)) return null;
  // In "Head of Sales Force Excellence Mette Holm", nothing shows where the name begins.
  const longest = afterPlaceWord ? 3 : 4;
  const parts = run
    .split(' ')
    .map((word) => (NOT_A_NAME.test(word.split('-').at(-1) ?? word) ? '|' : word))
    .join(' ')
    .split('|')
    .map((part) => part.trim());
  return (
    parts
      .slice(afterPlaceWord ? 1 : 0)
      .findLast((part) => countWords(part) >= 2 && countWords(part) <= longest && !part.endsWith('.')) ?? null
  );
}

function namesIn(text: string): { name: string; reachable: boolean }[] {
  return [...text.matchAll(CAPITALISED_RUN)].flatMap(({ 0: run, index }) => {
    const name = nameIn(run, AFTER_PLACE_WORD.test(text.slice(Math.max(0, index - 8), index)));
    const after = text.slice(index + run.length, index + run.length + 80);
    // In "Customer Success Manager", the words before the title are no name.
    return name && !OCCUPATION_AFTER.test(run.slice(run.indexOf(name) + name.length))
      ? { name, reachable: REACHABLE.test(after) }
      : [];
  });
}

/** The first person that the ad invites the reader to contact. */
export function findContactPerson(lines: AdLine[], company: string): string | null {
  const candidates = lines.flatMap(({ text }, index) => {
    const from = text.search(INVITATION);
    if (from < 0) return [];
    const isLabel = LABEL.test(text) || text.endsWith(':');
    const below = isLabel
      ? lines.slice(index + 1, index + 1 + LINES_UNDER_LABEL).filter((line) => line.text.length < 100)
      : [];
    const passage = [
      /kontaktes|contacted|reached/.test(text) ? text : text.slice(from),
      ...below.map((line) => line.text),
    ].join('\n');
    const isDirect = NAMES_A_PERSON.test(text);
    return namesIn(passage).filter(
      ({ name, reachable }) => (reachable || isDirect) && !company.includes(name),
    );
  });
  return maxBy(candidates, ({ reachable }) => Number(reachable))?.name ?? null;
}
