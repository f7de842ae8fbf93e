import { isConjunction, opensClause, splitAround, splitBefore, spoken } from './clauses';
import { isSpecific, mentions, type Term } from './terms';
import { findThirdPartyWork } from './thirdPartyWork';
import { anyOf, type WordPattern } from './wordSet';

/**
 * `denied` is what someone lacks, has lost or only hopes for. `pending` is under way. `delegated` is
 * performed by a third party.
 */
type Hedge = 'denied' | 'pending' | 'delegated';

export const NEGATION = anyOf(`not(?! only| just| least), cannot, never, neither, yet to, except, apart from,
  other than, bortset fra, undtagen, på nær, lack(s|ing)?, ikke(?! kun| blot| bare| mindst), aldrig, hverken,
  no(?! \\d| more| less| fewer), none, ingen, intet, (?<!og )mangler,
  (without|uden)(?=( \\S+){0,2} \\S*(experience|responsib|licen|certifi|qualif|degree|erfaring|ansvar|bevis|uddannelse|kort))`);
const LAPSED = anyOf(`expired, ran out(?! of), lapsed, revoked, out of date, dropped out,
  left (before|without), (left|quit) after \\S+ (terms?|semesters?), unfinished, incomplete, failed (the|my),
  udløbet, udløb, frakendt, afbrudt, afbrød, droppede ud, sprang fra, dumpede, uafsluttet,
  stoppede (før|inden)`);
const HOPED =
  anyOf(`(plan|plans|planning|hope|hoping|want|intend|aim|aiming|keen|eager|would like|would love) to,
  (?<!how )to learn, considering, my (aim|goal|plan|ambition|dream) is, (mit mål|min plan|min drøm) er, thinking (of|about), interested in, curious about,
  only (read|seen|watched|heard), (?<=only )by name, in theory, af navn, i teorien, read about,
  (planlægger|regner med) at, planer om, håber, overvejer, vil gerne, ønsker at, drømmer om,
  (moving|transitioning|switching|to move|to get) into, retraining (for|as|in|to), looking to, aspiring,
  på vej (ind|over) i, omskoler, under omskoling, med interesse for, with an interest in, kunne godt tænke, interesseret i, nysgerrig på, kun (læst|set|hørt), læst om`);
const UNDER_WAY = anyOf(`studying, (working|work) towards?, in progress,
  taking \\S+ (\\S+ )?(now|at the moment), tager(?=( \\S+){1,3} (i øjeblikket|lige nu|for tiden)),
  (halfway|partway|midway) through, halvvejs, midt i (min|en|et), under way, underway, enrolled, signed up,
  booked (for|on|onto), applied for(?!.* and (got|won|received) ), awaiting, waiting (for|list), pending, expected(?! to [^fgc]),
  expect to, due (in|to (start|be|take|sit)), next (month|year|spring|summer|autumn), næste (måned|år),
  til (foråret|sommer|efteråret), (planned|booked|scheduled) for( the| this)? (spring|summer|autumn|winter),
  (currently|am|i'm|still|now|started) (learning|taking|completing|doing),
  training (to be|as|for), (?<=^ )learning, (?<!(sætte|satte|sat|kom|komme|kommet) )i gang med, igangværende,
  (?<=^ | er )i gang(?= $), (?<=^ )(påbegyndt|planlagt|planned|booked)(?= $| \\d),
  (provisional|learner)(?= (\\S+ )?(licen[cs]e|permit)),
  under uddannelse, studerer, læser (til|på|hd|nu|en), er ved at, (?<=^ )ved at (lære|tage|læse|uddanne),
  tilmeldt, (søgt|ansøgt) om(?!.* og (fik|fået) ), afventer, venter på, venteliste, forvente[rst], skal (på|til|starte|tage|op),
  går op til, will (take|sit|start|begin|finish|graduate), about to`);
const MARKERS: [WordPattern, Hedge][] = [
  [LAPSED, 'denied'],
  [UNDER_WAY, 'pending'],
  [NEGATION, 'denied'],
  [HOPED, 'denied'],
];

/** "Customers who had not paid" denies nothing about the writer. */
const ABOUT_OTHERS = anyOf(`(who|that|which|so|if|when|why|der|som|så|hvis|når|hvorfor|at)(?! i[ ']| jeg )`);
/** A remark such as "not yet finished" or "expired in 2022" is about what was named before it. */
const STATUS = anyOf(`yet, it, any, one, myself, finish\\S*, complet\\S*, renew\\S*, pass\\S*, graduat\\S*,
  valid, sat, taken, started, endnu, det, den, selv, færdig\\S*, afslut\\S*, gennemført\\S*, forny\\S*,
  best[åo]\\S*, gyldig\\S*`);
/** "Removed expired stock" says nothing about the writer's papers. */
const ATTRIBUTE = /^(expired|lapsed|incomplete|unfinished)$/;
const REMARK_REACH = 3;
const STATUS_WORD =
  /^(finish|renew|pass|graduat|exam|test|final|færdig|afslut|forny|best[åo]|eksam|(.*prøven?|planlagt|planned|scheduled)$)/;

function namesSomething(terms: Term[]): boolean {
  return terms.some((term) => isSpecific(term) && !STATUS_WORD.test(term.lower));
}

function subjectOfRemark(earlier: Term[][]): Term[] {
  const nearest = [...earlier].reverse();
  return (
    nearest.find((clause) => clause.some((term) => term.kind === 'credential')) ??
    nearest.find((clause) => clause.some(isSpecific)) ??
    []
  );
}

/** The marker's clause from the marker on, or all of it and what it remarks on where nothing follows. */
function scopeOf(marker: WordPattern, clause: Term[], earlier: Term[][]): Term[] {
  const { before = [], found = [], after = [] } = splitAround(clause, marker) ?? {};
  const isAttribute =
    before.length > 0 && ATTRIBUTE.test(found[0]?.lower ?? '') && namesSomething(after.slice(0, 1));
  if (marker === LAPSED ? isAttribute : ABOUT_OTHERS.test(spoken(before.slice(-4)))) return [];
  if (namesSomething(after)) return [...found, ...after];
  const joint = before.findLastIndex(isConjunction);
  if (joint >= 0 && !namesSomething(before.slice(joint)) && !STATUS.test(spoken(after)))
    return clause.slice(joint);
  const isBareDenial =
    before.length === 0 && after.every((term) => mentions(term, 'experience') || mentions(term, 'knowledge'));
  const refersBack =
    !namesSomething(before) &&
    (marker === LAPSED || marker === UNDER_WAY || STATUS.test(spoken(clause)) || isBareDenial);
  return refersBack ? [...subjectOfRemark(earlier), ...clause] : clause;
}

/** The terms that a text mentions without claiming them, as in "no SAP yet" or "studying for the exam". */
export function hedgesIn(terms: Term[]): Map<Term, Hedge> {
  const hedges = new Map<Term, Hedge>();
  splitBefore(terms, opensClause).forEach((clause, index, clauses) => {
    findThirdPartyWork(clause).forEach((term) => hedges.set(term, 'delegated'));
    const words = spoken(clause);
    for (const [marker, hedge] of MARKERS.filter(([pattern]) => pattern.test(words))) {
      const scope = scopeOf(marker, clause, clauses.slice(Math.max(index - REMARK_REACH, 0), index));
      scope.forEach((term) => hedges.set(term, hedges.get(term) ?? hedge));
    }
  });
  return hedges;
}
