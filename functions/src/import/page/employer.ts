import { escapeRegExp, maxBy, sumBy } from 'es-toolkit';
import {
  areRelated,
  companyKey,
  isCompanyName,
  isValidCompanyName,
  rankCompanies,
  stripLegalForm,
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
const EMPLOYER_DIRECTORY = /^\/(?:compan(?:y|ies)|employers?|careers?|virksomhed(?:er)?)\//;
const ENOUGH_EVIDENCE = 2;
/** The weight from which a clue says outright that the name is the employer's. */
const OUTRIGHT = 4;

/** The employer's own site, and its corner of a recruiting system, carry its name. The ad shows how it is spelt. */
function namesInAddress({ url }: Outline, text: string): Clue[] {
  const [, segment = ''] = url?.pathname.replace(EMPLOYER_DIRECTORY, '/').split('/') ?? [];
  const words = [...(url?.hostname.split('.').slice(0, -1) ?? []), segment];
  return words
    .filter((word) => word.length >= 3 && word.length <= 60 && !SHARED_LABELS.has(word))
    .flatMap((word) => {
      const spelling = new RegExp(
        `\\b${[...word.replaceAll('-', '')].map(escapeRegExp).join('[ -]?')}\\b`,
        'gi',
      );
      return text.match(spelling)?.find((name) => /^\p{Lu}/u.test(name)) ?? [];
    })
    .map((name) => ({ name, weight: 1.5 }));
}

/** Supports the name of a recruiting system's tenant, as in "nordlys.system.example" or "/careers/nordlys/". */
function findTenantClues({ url }: Outline, clues: Clue[]): Clue[] {
  const subdomains = url?.hostname.split('.').slice(0, -2) ?? [];
  const directory = url && EMPLOYER_DIRECTORY.test(url.pathname) ? url.pathname.split('/').slice(2, 3) : [];
  const tenants = [...subdomains, ...directory]
    .map(companyKey)
    .filter((label) => label.length > 3 && !SHARED_LABELS.has(label));
  return clues
    .filter(({ name, weight }) => weight > 0 && tenants.some((label) => companyKey(name).startsWith(label)))
    .slice(0, 1)
    .map(({ name }) => ({ name, weight: 1 }));
}

/** An ad shortens its employer's name, so `name` gives way to a longer form in the markup that lacks the short one. */
function expandName(name: string, markupClues: Clue[]): string {
  if (markupClues.some((clue) => companyKey(clue.name) === companyKey(name))) return name;
  return markupClues.find((clue) => clue.weight > 1 && clue.name.startsWith(`${name} `))?.name ?? name;
}

function normaliseWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Counts whole words and genitives only, so that "seeking" is no mention of a site named "Seek". */
function countMentions(name: string, adWords: string): number {
  const pattern = new RegExp(`(?<![^ ])${normaliseWords(stripLegalForm(name))}s?(?![^ ])`, 'g');
  return adWords.match(pattern)?.length ?? 0;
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
  const adWords = normaliseWords(text.replace(title, ''));
  const inText = [
    ...rankCompanies(lines)
      .slice(0, 4)
      .map(({ name, weight }) => ({ name, weight: Math.min(weight, 6) / 2 })),
    ...namesInAddress(page, text),
    ...findTenantClues(page, clues),
  ];
  const isPlace = (name: string): boolean =>
    new RegExp(`(?:\\b[Ii]n?|\\d{4}|[Ll]ocation:?|[Ss]ted:?)\\s+${escapeRegExp(name)}`).test(text);
  const isBackedByText = (name: string): boolean =>
    inText.some((other) => areRelated(companyKey(other.name), companyKey(name)));
  const isPlausible = ({ name, weight }: Clue): boolean => {
    if (weight >= OUTRIGHT) return true;
    // A council is both the location and the employer.
    if (weight < 0) return !inText.some((other) => other.name === name && other.weight >= ENOUGH_EVIDENCE);
    const isMentioned = countMentions(name, adWords) > 0;
    if (!isSiteName(name, page)) return isBackedByText(name) || !(title.includes(name) || isPlace(name));
    if (isMentioned) return true;
    const rivals = [...inText, ...clues.filter((clue) => clue.name && clue.weight >= OUTRIGHT)];
    return (
      !seemsABoard(name, pageLines) &&
      rivals.every((rival) => rival.weight < 1 || areRelated(companyKey(rival.name), companyKey(name)))
    );
  };

  const isEligible = ({ name, weight }: Clue): boolean =>
    companyKey(name).length > 1 &&
    companyKey(name) !== companyKey(title) &&
    !isMiddleman(name) &&
    (weight >= OUTRIGHT ? isValidCompanyName(name) : isCompanyName(name));

  const markupClues = clues.filter(isEligible).filter(isPlausible);
  const candidates = [...markupClues, ...inText.filter(isEligible)].map((clue) => ({
    ...clue,
    key: companyKey(clue.name),
  }));
  const scored = candidates.map(({ name, key, weight }) => {
    const own = sumBy(candidates, (other) => (other.key === key ? other.weight : 0));
    const kin = sumBy(candidates, (other) =>
      other.key !== key && areRelated(key, other.key) ? Math.max(0, other.weight) : 0,
    );
    const initials = sumBy(candidates, (other) =>
      !areRelated(key, other.key) && abbreviates(other.name, name) ? other.weight : 0,
    );
    return {
      name,
      evidence:
        own + Math.min(own, kin / 2) + initials + weight / 10 + Math.min(countMentions(name, adWords), 2) / 2,
    };
  });
  const best = maxBy(scored, ({ evidence }) => evidence);
  return best && best.evidence >= ENOUGH_EVIDENCE ? expandName(best.name, markupClues) : '';
}
