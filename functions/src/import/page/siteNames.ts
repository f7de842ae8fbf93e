import { deburr } from 'es-toolkit';
import { companyKey } from '../../../../src/domain/postings/company';
import type { AdLine } from '../../../../src/domain/postings/lines';
import type { Outline } from './outline';

/** Job boards and recruiting systems, which put their own name where the employer's belongs. */
const MIDDLEMAN = new RegExp(
  `^(?:${`jobindex jobnet ofir jobbank akademikernesjobbank itjobbank jobsøgning jobzonen jobfinder jobdanmark sundhedsjobs
  workindenmark thehub graduateland jobteaser linkedin indeed glassdoor monster stepstone ziprecruiter jooble wellfound eures
  emply hrmanager talentech hron hrskyen signatur easycruit webcruiter reachmee varbi jobylon teamtailor elvium
  workday successfactors taleo icims greenhouse lever ashby workable smartrecruiters recruitee personio bamboohr jobvite`
    .split(/\s+/)
    .join('|')})(?:dk|com|io|net|danmark)?$`,
);

export function isMiddleman(name: string): boolean {
  return MIDDLEMAN.test(companyKey(name));
}

const BOARD_NAME =
  /job|career|karriere|stilling|vacanc|work|remote|recruit|rekrutter|talent|hir(?:e|ing)|vikar/i;
const BOARD_MENU =
  /^(?:for (?:employers|arbejdsgivere|virksomheder)|employers|employer site|post (?:a )?job|(?:browse|top) companies|company reviews|(?:opret|indryk) (?:job)?annonce)/i;

/** Whether a site that we don't know seems to carry other employers' ads. */
export function seemsABoard(name: string, pageLines: AdLine[]): boolean {
  return BOARD_NAME.test(name) || pageLines.some(({ text }) => BOARD_MENU.test(text));
}

/** Whether this is the name of the site itself, which may be a board or the employer. */
export function isSiteName(name: string, { url, meta }: Outline): boolean {
  const key = companyKey(name);
  const labels = url?.hostname.replaceAll('-', '').split('.') ?? [];
  const inAddress = [...labels, labels.slice(-2).join('')].includes(deburr(key));
  return inAddress || isMiddleman(name) || key === companyKey(meta.get('og:site_name') ?? '');
}
