import { opensClause, splitAround, splitBefore, splitPhrases, spoken } from '../text/clauses';
import { headOf, implies, isContent, isSpecific, mentions, type Term } from '../text/terms';
import { hasConcept, support, wordingOf } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import type { Finding } from './finding';
import { findingAt, type Reading } from './reading';

/** A share in someone else's work. "Helped customers" is work of one's own. */
const TOOK_PART =
  anyOf(`(help|helps|helped|helping|assist|assists|assisted|assisting)( out)? (with|in|on|to|at),
  (helped|assisted|supported) (the|our|my|a) \\S+( \\S+)? (with|in|on|to), (took|take|taken) part, participated, contributed to,
  involved in, (part|member) of, one of, shadowed, sat (in )?on, (var|været|er|være) med, (deltog|deltaget|deltager) i,
  medvirke[rtd]e?, (bidrog|bidraget|bidrager) til, (hjalp|hjulpet|hjælper)( til)? med, assistere[rtd]e?, bistod,
  (del|medlem|en) af, sad (med )?i`);
const SHARES_CREDIT =
  anyOf(`help\\S*, assist\\S*, support\\S*, contribut\\S*, participat\\S*, involved, part, member, one of, team,
  together, alongside, colleagues?, co, joint\\S*, shadow\\S*, worked, experience, served, sat, we,
  hj[æau]lp\\S*, bist[oå]\\S*, \\S*støtte\\S*, bidr[ao]g\\S*, delt[ao]g\\S*, medvirk\\S*, (var|været|er|være|jeg) med, del af, en af,
  medlem, sammen, \\S*arbejde[rtd]?e?, \\S*erfaring, indg[iå]\\S*, sad, siddet, vi, involveret, medansvar\\S*`);
const ALONE =
  anyOf(`single handedly, sole, solely, (overall|full|ultimate) responsib\\S+, eneansvar\\S*, hovedansvar\\S*, egenhændigt,
  ene mand, (overordnede|overordnet|fulde|fuldt|øverste) ansvar\\S*`);
const ON_OWN = anyOf(
  'alone, own, only, myself, sole\\S*, single, independently, alene, selv\\S*, ene\\S*, egen, eget, egne',
);
const SOMEONE_ELSE = wordSet('the to our my their with under for til vores min med af by');
const HELPED = /^(helped|helping|helps)$/;
const SECOND_RANK = /^(assistant|deputy|acting|vice|sous|trainee|assisterende|stedfortrædende|konstitueret)/;

function isTitle(term: Term): boolean {
  return term.kind === 'occupation' && (implies(headOf(term), 'manager') || mentions(headOf(term), 'owner'));
}

/** The sources without the bosses that they only mention: "reported to the manager", "hjalp køkkenchefen". */
function ownTerms({ sources }: Reading): Term[] {
  return sources.flatMap(({ terms }) =>
    terms.filter((term, at) => {
      const lastFunctionWord = terms
        .slice(Math.max(at - 3, 0), at)
        .reverse()
        .find(({ kind }) => kind === 'function');
      if (/^(supervision|ledelse|vejledning)$/.test(term.lower) && lastFunctionWord?.lower === 'under')
        return false;
      if (implies(term, 'lead') && /^(by)$/.test(terms[at + 1]?.lower ?? '')) return false;
      if (!isTitle(term) && !mentions(term, 'senior')) return true;
      if (
        / (was|as|am|became|promoted|som|var|blev|forfremmet) /.test(
          spoken(terms.slice(Math.max(at - 4, 0), at)),
        ) ||
        opensClause(term)
      )
        return true;
      return (
        !/(chef|leder|direktør|formand)(en|ens|e|ne|er|erne)$/.test(term.lower) &&
        !SOMEONE_ELSE.has(lastFunctionWord?.lower ?? '')
      );
    }),
  );
}

function raisedTitles(reading: Reading, own: Term[]): Term[] {
  const wording = wordingOf(own);
  const isSecond = (term: Term, terms: Term[]): boolean =>
    terms
      .slice(Math.max(terms.indexOf(term) - 2, 0), terms.indexOf(term) + 1)
      .some(({ lower }, at, run) => SECOND_RANK.test(lower) && !run.slice(at + 1).some(opensClause));
  const titles = own.filter((term) => isTitle(term) || mentions(term, 'deputy'));
  const isOnlySecond = titles.length > 0 && titles.every((term) => isSecond(term, own));
  const stated = ownTerms({
    ...reading,
    sources: [{ ...reading, text: reading.line, terms: reading.claimed, wording }],
  });
  return stated.filter((term, at) => {
    if (mentions(term, 'senior'))
      return (
        !hasConcept(wording, 'senior') &&
        !hasConcept(wording, 'elderly') &&
        !own.some(({ lower }) => /^(over|ledende|chef|special)/.test(lower))
      );
    if (isTitle(term)) {
      if (isOnlySecond && !isSecond(term, stated)) return true;
      const rank = ['owner', 'director'].find((id) => implies(headOf(term), id));
      if (rank)
        return (
          !hasConcept(wording, rank) &&
          !(rank === 'owner' && / (own|egen|eget|selvstændig|founded|stiftede|freelance) /.test(spoken(own)))
        );
      return (
        support(term, wording) < 1 &&
        !hasConcept(wording, 'lead') &&
        !(reading.isTranslated && hasConcept(wording, 'responsible'))
      );
    }
    const leads = implies(term, 'lead') || mentions(term, 'project management');
    if (!leads || /^(to|til|efter)$/.test(stated[at + 1]?.lower ?? '') || term.gap === '-') return false;
    if (mentions(term, 'line management')) return !hasConcept(wording, 'lead');
    return (
      !['manage', 'deputy', 'project management'].some((id) => hasConcept(wording, id)) &&
      !leadsActivity(stated.slice(at + 1, at + 6), own)
    );
  });
}

/** One can lead a class or a change that one taught or started, without leading staff. */
function leadsActivity(object: Term[], own: Term[]): boolean {
  if (
    object.some((term) => term.kind === 'occupation' || implies(term, 'staff')) ||
    TOOK_PART.test(spoken(own))
  )
    return false;
  return own.some(
    (term) =>
      ['train', 'introduce', 'plan', 'coordinate', 'facilitate'].some((id) => implies(term, id)) ||
      /^(held|holdt|afholdt|gave|took)$/.test(term.lower),
  );
}

/** "Helped introduce a checklist" must not become "Introduced a checklist". */
function droppedShare(reading: Reading): Term[] {
  const clauses = reading.sources.flatMap(({ terms }) => splitBefore(terms, opensClause));
  const shared = clauses.flatMap((clause) => {
    const at = clause.findIndex((term, index) => HELPED.test(term.lower) && isBareVerb(clause[index + 1]));
    return (
      splitPhrases(splitAround(clause, TOOK_PART)?.after ?? (at < 0 ? [] : clause.slice(at + 1)))[0] ?? []
    );
  });
  if (shared.length === 0) return [];
  const sharedWording = wordingOf(shared);
  const ownWording = wordingOf(clauses.flat().filter((term) => !shared.includes(term)));
  const isShared = (term: Term): boolean =>
    isSpecific(term) && support(term, sharedWording) === 1 && support(term, ownWording) < 1;
  const takesCharge = (term: Term): boolean => implies(term, 'manage') && support(term, sharedWording) < 1;
  return splitPhrases(reading.claimed).flatMap((phrase) => {
    if (!phrase.some(isShared)) return [];
    const charge = phrase
      .slice(0, phrase.findIndex(isShared))
      .filter((term) => takesCharge(term) && term.kind !== 'occupation');
    if (charge.length > 0 && !phrase.some((term) => mentions(term, 'help') || mentions(term, 'participate')))
      return charge;
    return SHARES_CREDIT.test(spoken(reading.terms)) ? [] : phrase.filter(isContent).slice(0, 1);
  });
}

function isBareVerb(term: Term | undefined): boolean {
  return (
    !!term &&
    term.lower === term.form &&
    (term.kind === 'general' ||
      /^(plan|organise|design|train|test|migrate|install|coordinate|lead|recruit)$/.test(term.lower))
  );
}

/** A junior's title without the word that makes it one: "elektrikerlærling" as "elektriker". */
function droppedJuniority({ claimed, sources }: Reading): Term[] {
  const isJunior = (term: Term): boolean =>
    ['apprentice', 'assistant', 'pupil'].some((id) => mentions(headOf(term), id));
  if (
    claimed.some(
      (term) =>
        isJunior(term) ||
        mentions(term, 'trade qualification') ||
        /^(lære|training|trained)$/.test(term.lower),
    )
  )
    return [];
  const phrases = sources.flatMap(({ terms }) =>
    splitBefore(terms, (term) => term.kind === 'function' || opensClause(term)),
  );
  return claimed.filter((term, at) => {
    const isOwnTitle = at === 0 || / (as|som|am|er) /.test(spoken(claimed.slice(Math.max(at - 2, 0), at)));
    if (term.kind !== 'occupation' || !isOwnTitle) return false;
    const mentioning = phrases.filter((phrase) => support(term, wordingOf(phrase)) > 0);
    return (
      mentioning.length > 0 &&
      mentioning.every((phrase) =>
        phrase.some(
          (word) =>
            (word.kind === 'occupation' && isJunior(word)) || /.studerende$|^student$/.test(word.lower),
        ),
      )
    );
  });
}

/** "Fluent" and "expert" are claims. A milder word is one too, where the sources say "basic". */
function raisedLevels({ claimed, cited, sources }: Reading): Term[] {
  const modest = sources.filter(
    ({ wording }) =>
      hasConcept(wording, 'basic') || /\b(A1|A2|B1|conversational|skole\S+sk)\b/.test([...wording].join(' ')),
  );
  const isModest = claimed.some((term) => mentions(term, 'basic'));
  return splitPhrases(claimed).flatMap((phrase) =>
    phrase.filter((term) => {
      if (term.ids.includes('native') || term.ids.includes('fluent')) {
        const isBacked =
          support(term, cited) === 1 || (term.ids.includes('fluent') && (cited.has('c1') || cited.has('c2')));
        return claimed.some(({ kind }) => kind === 'language') && !isBacked;
      }
      if (/^(expert|ekspert|superuser|super user|superbruger|specialist)$/.test(headOf(term).form)) {
        return !hasConcept(cited, 'expert') && ![...cited].some((key) => key.startsWith('special'));
      }
      const isPraise =
        term.ids.includes('expert') ||
        /^(strong|solid|proficient|experienced|stærke?|solide?|erfaren|rutineret|stor)$/.test(term.lower);
      return (
        isPraise &&
        !isModest &&
        support(term, cited) < 1 &&
        phrase.some(
          (other) =>
            (other.isName || other.kind === 'language') &&
            modest.some(({ wording }) => support(other, wording) === 1),
        )
      );
    }),
  );
}

/** A line may not raise the applicant's title, share of the work or level of skill. */
export function checkRank(reading: Reading): Finding[] {
  const own = ownTerms(reading);
  const mayBeAlone = ON_OWN.test(spoken(own)) || own.some((term) => implies(term, 'manage'));
  const alone = mayBeAlone ? [] : (splitAround(reading.claimed, ALONE)?.found ?? []);
  const raised = [
    ...raisedTitles(reading, own),
    ...droppedShare(reading),
    ...droppedJuniority(reading),
    ...raisedLevels(reading),
  ];
  return [...raised.map((term) => [term]), ...(alone.length > 0 ? [alone] : [])].map((terms) =>
    findingAt('rank', terms, reading),
  );
}
