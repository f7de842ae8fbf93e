import { containing } from '../../../../src/domain/postings/phrases';
import { labelLines, namesOf, type Outline } from './outline';

const THE_AD =
  '(?:job|position|posting|vacancy|role|listing|opening|opportunity|ad|advert~|requisition|offer)';
const EXPIRED = containing(`
  no longer accept~ applications,
  ${THE_AD} (?:~ ){0,6}(?:is |are )?no longer (?:available|active|open|exists|posted|online),
  ${THE_AD} (?:you ~ (?:~ ){1,4})?(?:has|is|was) (?:now |already |been |unfortunately ){0,3}(?:expired|closed|filled|removed|archived|unpublished|inactive),
  ^${THE_AD} (?:expired|closed), ^expired ${THE_AD}$, applications (?:are|have) (?:now )?closed,
  deadline (?:~ ){0,3}has (?:passed|expired), can't view this job,
  (?:job~|stilling~|~annonce~|~opslag~) (?:~ ){0,2}er (?:desværre |nu |allerede |blevet ){0,3}(?:udløbet|besat|lukket|fjernet|nedtaget|inaktivt?|ikke længere (?:aktivt?|tilgængeligt?|ledigt?|online|åbent?)),
  (?:job~|stilling~|~annonce~|~opslag~) (?:findes|eksisterer) (?:desværre )?ikke længere,
  ~fristen (?:~ ){0,3}er (?:desværre )?(?:udløbet|overskredet),
  (?:modtager|accepterer|tager) ikke længere (?:imod )?ansøgninger, ikke længere muligt at søge`);
/** "Open until the position is filled" and "Tell us if this job has expired" stand on live ads. */
const CONDITION = containing(`
  until, when, once, if, after, before, as soon as, report, indtil, til stillingen, når, hvis, efter,
  så snart, inden, før, anmeld`);
const LONGEST_NOTICE = 250;
const NOTICE_NAME =
  /\b(?:(?:closed|expired) (?:job|ad|posting|notice|banner)|(?:job|posting) (?:closed|expired))\b/;

function saysExpired(line: string): boolean {
  const notice = line.length <= LONGEST_NOTICE ? EXPIRED.exec(line) : null;
  return !!notice && !line.endsWith('?') && !CONDITION.test(line.slice(0, notice.index + notice[0].length));
}

/** By a notice that a visitor sees. In a language that we don't read, the markup's name for it tells. */
export function isExpired({ titles, elements }: Outline, shown: string[]): boolean {
  if ([...titles, ...shown].some(saysExpired)) return true;
  const notice = elements.find(
    (element) => /closed|expired/i.test(element.attribs.class ?? '') && NOTICE_NAME.test(namesOf(element)),
  );
  const [text, ...more] = notice ? labelLines(notice) : [];
  return !!text && more.length <= 1 && shown.includes(text) && !CONDITION.test(text);
}
