import { dropRightWhile, dropWhile } from 'es-toolkit';
import { headingTopic } from '../../../../src/domain/postings/headings';
import { containing, exactly } from '../../../../src/domain/postings/phrases';

const JOB_NOUN =
  '(?: (?:this|the|dette|denne))?(?: (?:job~|stilling~|annonce~|opslag~|side~|position|role|vacancy|page|ad))?';
const CONTROL_LABEL = exactly(`
  (?:share|save|print|report|del|gem|udskriv|anmeld)${JOB_NOUN}(?: (?:on|via|på) ~)?,
  (?:show|read|see|learn|vis|læs|se) (?:more|less|mere|mindre), close, luk,
  (?:e-?mail|send|tip|tell)${JOB_NOUN} (?:to |til )?(?:a friend|en ven),
  [<«‹←]? ?(?:(?:go )?back|(?:gå )?tilbage)(?: (?:to|til)(?: ~){1,3})?, (?:skip to|spring til)(?: ~){1,3},
  (?:view|see|show|browse|se|vis) alle?(?: ~){0,4}, (?:follow us|følg os)(?: ~){0,3},
  facebook, twitter, linkedin, instagram, whatsapp`);
const APPLY_LABEL = exactly(
  `(?:apply(?: for)?|søg|ansøg(?: om)?)${JOB_NOUN}(?: (?:now|here|online|nu|her))*`,
);
const SITE_NOTICE = containing(`
  (?:uses?|use of|accept~|bruger|anvender|benytter|brug af) (?:~ )?cookies, all rights reserved,
  alle rettigheder forbeholde[st], ^(?:copyright )?©.*, ^powered by ~(?: ~)?$, (?:enable|aktiv[eé]r~) javascript,
  javascript (?:~ ){0,3}(?:disabled|deaktiveret|slået fra), (?:your|din) browser`);
const MAX_NOTICE_LENGTH = 400;
const MIN_PARAGRAPH_LENGTH = 100;

function isBoilerplate(line: string): boolean {
  return line.length <= MAX_NOTICE_LENGTH && (CONTROL_LABEL.test(line) || SITE_NOTICE.test(line));
}

/** Drops the short lines above `title`. Paragraphs stay, since some ads introduce the employer first. */
function dropSiteHeader(lines: string[], title: string): string[] {
  const titleIndex = title ? lines.indexOf(title) : -1;
  const header = lines.slice(0, Math.max(0, titleIndex));
  const containsAdSection = header.map(headingTopic).some((topic) => topic === 'wanted' || topic === 'tasks');
  if (containsAdSection || header.join('').length * 2 > lines.join('').length) return lines;
  return lines.filter((line, index) => index >= titleIndex || !line || line.length >= MIN_PARAGRAPH_LENGTH);
}

/** Removes the site's header, controls and notices where the markup does not identify them. */
export function removeBoilerplate(lines: string[], title: string): string[] {
  const content = dropSiteHeader(lines, title).filter((line) => !isBoilerplate(line));
  // Inside the text, "Apply now" is a section heading.
  const isTrimmable = (line: string): boolean => !line || APPLY_LABEL.test(line);
  return dropRightWhile(dropWhile(content, isTrimmable), isTrimmable);
}
