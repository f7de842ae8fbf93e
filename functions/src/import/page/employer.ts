import { escapeRegExp, maxBy, sumBy } from 'es-toolkit';
import {
  areRelated,
  companyKey,
  isCompanyName,
  rankCompanies,
} from '../../../../src/domain/postings/company';
import type { AdLine } from '../../../../src/domain/postings/lines';
import type { Clue } from './employerClues';
import type { Outline } from './outline';
import { isMiddleman, isSiteName, seemsABoard } from './siteNames';

interface Ad {
  title: string;
  text: string;
  lines: AdLine[];
  pageLines: AdLine[];
}

const SHARED_LABELS = new Set(
  'www job jobs career careers karriere apply boards candidate recruitment stillinger search view'.split(' '),
);
const ENOUGH_EVIDENCE = 2;
/** The weight from which a clue says outright that the name is the employer's. */
const OUTRIGHT = 4;

/** The employer's own site, and its corner of a recruiting system, carry its name. The ad shows how it is spelt. */
function namesInAddress({ url }: Outline, text: string): Clue[] {
  const words = [...(url?.hostname.split('.').slice(0, -1) ?? []), url?.pathname.split('/')[1] ?? ''];
  return words
    .filter((word) => word.length >= 3 && word.length <= 40 && !SHARED_LABELS.has(word))
    .flatMap((word) => {
      const spelling = new RegExp(
        `\\b${[...word.replaceAll('-', '')].map(escapeRegExp).join('[ -]?')}\\b`,
        'gi',
      );
      return text.match(spelling)?.find((name) => /^\p{Lu}/u.test(name)) ?? [];
    })
    .map((name) => ({ name, weight: 1.5 }));
}

/** Whether `short` is like "SDU" to "Syddansk Universitet". */
function abbreviates(short: string, name: string): boolean {
  return (
    /^\p{Lu}{2,4}$/u.test(short) &&
    name.includes(' ') &&
    new RegExp(`^${[...short].join('.{0,20}')}`, 'i').test(name)
  );
}

/** The name with most evidence, or none. A site's own name needs the ad's support, which rules out boards. */
export function chooseEmployer(page: Outline, clues: Clue[], { title, text, lines, pageLines }: Ad): string {
  const wording = companyKey(text.replace(title, ''));
  const inText = [
    ...rankCompanies(lines)
      .slice(0, 4)
      .map(({ name, weight }) => ({ name, weight: Math.min(weight, 6) / 2 })),
    ...namesInAddress(page, text),
  ];
  const isPlace = (name: string): boolean =>
    new RegExp(`(?:\\b[Ii]n?|\\d{4}|[Ll]ocation:?|[Ss]ted:?)\\s+${escapeRegExp(name)}`).test(text) &&
    !isSiteName(name, page) &&
    !inText.some((other) => areRelated(companyKey(other.name), companyKey(name)));
  const isPlausible = ({ name, weight }: Clue): boolean => {
    if (weight >= OUTRIGHT) return true;
    if (wording.includes(companyKey(name))) return !isPlace(name);
    if (!isSiteName(name, page)) return !title.includes(name);
    const rivals = [...inText, ...clues.filter((clue) => clue.name && clue.weight >= OUTRIGHT)];
    return (
      !seemsABoard(name, pageLines) &&
      rivals.every((rival) => rival.weight < 1 || areRelated(companyKey(rival.name), companyKey(name)))
    );
  };

  const candidates = [...clues.filter(isPlausible), ...inText]
    .map((clue) => ({ ...clue, key: companyKey(clue.name) }))
    .filter(
      ({ name, key }) =>
        key.length > 1 && isCompanyName(name) && !isMiddleman(name) && key !== companyKey(title),
    );
  const scored = candidates.map(({ name, key, weight }) => {
    const own = sumBy(candidates, (other) => (other.key === key ? other.weight : 0));
    const kin = sumBy(candidates, (other) =>
      other.key !== key && areRelated(key, other.key) ? other.weight : 0,
    );
    const initials = sumBy(candidates, (other) =>
      !areRelated(key, other.key) && abbreviates(other.name, name) ? other.weight : 0,
    );
    return {
      name,
      evidence: own + Math.min(own, kin / 2) + initials + weight / 10 + (wording.includes(key) ? 0.5 : 0),
    };
  });
  const best = maxBy(scored, ({ evidence }) => evidence);
  return best && best.evidence >= ENOUGH_EVIDENCE ? best.name : '';
}
