import type { ItemKind } from '../../../types/profile';
import { alternatives } from './words';

/** `top` is what stands before any heading; `other` has no place in a profile. */
export type SectionKind =
  'top' | 'contact' | 'summary' | 'experience' | 'education' | 'references' | 'other' | ItemKind;

const SUBJECTS: [SectionKind, string][] = [
  [
    'contact',
    `contacts?(?:me)? kontakt(?:oplysninger|information(?:er)?|info|data|mig)? personalia stamdata getintouch
    person(?:al|lige?)?(?:information(?:er)?|info|details|data|oplysninger)`,
  ],
  [
    'summary',
    `summary(?:ofqualifications)? profile profil(?:tekst)? objectives? about(?:myself|me)? whoami (?:lidtom|om|beskrivelseaf)mig(?:selv)? statement overview
    introduction introduktion intro resum[eé] sammenfatning oversigt hvemerjeg karrieremål målsætning personligbeskrivelse biography bio goal`,
  ],
  [
    'experience',
    `experiences? employments? (?:work|career|job|professional)(?:history|background) positions(?:held)? internships appointments
    volunteering volunt(?:eer|ary)work (?:erhvervs|arbejds|job|ledelses|undervisnings)?erfaring(?:er)? ansættelse(?:r|shistorik|sforhold)?
    beskæftigelser? erhvervs(?:mæssig)?(?:baggrund|forløb|karriere) (?:karriere|arbejds|job)(?:forløb|historik|oversigt) arbejds(?:pladser|steder)
    frivilligtarbejde (?:studie|fritids)jobs? praktik(?:ophold|forløb|ker) stillinger`,
  ],
  [
    'education',
    `educations? (?:academic|educational)(?:background|history|qualifications?) academics studies schooling degrees
    uddannelse(?:r|s(?:mæssig)?baggrund|sforløb|shistorik)? skole(?:gang|uddannelse|baggrund)`,
  ],
  [
    'skill',
    `skills?(?:set)? competenc(?:ies|es|e) expertise technologies tools strengths techstack proficiencies abilities programming(?:languages)?
    (?:kerne|nøgle|spids)?kompetencer færdigheder kvalifikationer qualifications kundskaber kendskab værktøjer styrker egenskaber
    ^(?:it|edb|system)erfaring ekspertise(?:områder)? kompetence(?:områder|profil)`,
  ],
  [
    'certificate',
    `certifications? certificates? licen[sc]es? licensure courses trainings? credentials professionaldevelopment
    kurser kursus(?:aktivitet(?:er)?|oversigt)? certificeringer certifikater (?:efter|efterogvidere)uddannelser? beviser autorisation(?:er)? licenser kørekort`,
  ],
  ['language', 'languages? (?:fremmed)?sprog(?:lige)?(?:kundskaber|kompetencer|færdigheder)?'],
  ['project', 'projects? projekter'],
  [
    'link',
    'links profiles profiler websites social(?:media|links|networks)? socialemedier findmeonline portfolio',
  ],
  [
    'interest',
    'interests? hobbies hobby(?:er)? (?:fritids)?interesser fritid(?:en)? privat(?:liv)? sparetime passions',
  ],
  ['references', 'references? referees referencer anbefalinger'],
  [
    'other',
    `publications? awards? hono(?:u)?rs achievements accomplishments activities affiliations memberships patents talks
    presentations conferences coursework grants scholarships miscellaneous declaration (?:additional|other|further)information
    publikationer priser udmærkelser legater tillids(?:hverv|poster) bestyrelses(?:poster|arbejde) medlemskaber andet øvrigt diverse`,
  ],
];

/** Words that may stand around a subject. They name no section on their own. */
const QUALIFIERS = `and og of professional work(?:ing)? relevant related selected recent key core top main technical tech soft hard
  additional other my areas career personal research teaching industry clinical leadership management volunteer academic
  executive computer digital it software foreign spoken driving previous earlier job extracurricular side opensource
  communication interpersonal organi[sz]ational managerial history details highlights practical engineering
  relevante? faglige? personlige? professionel(?:le)? tekniske? udvalgte? øvrige? anden andre mine? kort tidligere frivillig
  erhvervsmæssig klinisk digitale seneste nuværende edb akademisk international`;

const ALONE: Record<string, SectionKind> = {
  work: 'experience',
  career: 'experience',
  job: 'experience',
  jobs: 'experience',
  volunteer: 'experience',
  arbejde: 'experience',
  karriere: 'experience',
  erhverv: 'experience',
  it: 'skill',
  edb: 'skill',
  om: 'summary',
  personligt: 'interest',
};

const MAX_HEADING_LETTERS = 48;
const ORDER_NOTE =
  /\((?:[^()]{0,20}(?:først|first|kronologisk|chronological)|uddrag|udvalg\p{L}{0,2}|selected)\)/u;
const SUBJECT_PATTERNS = SUBJECTS.map(([kind, words]) => ({
  kind,
  inside: new RegExp(alternatives(words), 'u'),
}));
const WHOLE_HEADING = new RegExp(
  `^(?:${alternatives([QUALIFIERS, ...SUBJECTS.map(([, words]) => words)].join(' '))}){1,6}$`,
  'u',
);

/** Letters only, so that "2. Work experience:" and "W O R K  E X P E R I E N C E" read alike. */
function lettersOf(text: string): string {
  return text.toLowerCase().replace(ORDER_NOTE, '').replace(/\P{L}/gu, '');
}

/** The section that a heading's first subject names, whatever other words it has. */
export function subjectOf(text: string): SectionKind | null {
  const letters = lettersOf(text);
  const found = SUBJECT_PATTERNS.map(({ kind, inside }) => ({ kind, at: letters.search(inside) }));
  return found.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at)[0]?.kind ?? null;
}

/** The section that a text names, if it is a heading and nothing more. */
export function headingKind(text: string): SectionKind | null {
  if (text.length > MAX_HEADING_LETTERS * 2 || /\d\d\d|@| (?:and|og|of)$/i.test(text)) return null;
  const letters = lettersOf(text);
  if (Object.hasOwn(ALONE, letters)) return ALONE[letters] ?? null;
  return letters.length <= MAX_HEADING_LETTERS && WHOLE_HEADING.test(letters) ? subjectOf(text) : null;
}

export function isHistory(kind: SectionKind): boolean {
  return kind === 'experience' || kind === 'education';
}
