import { exactly } from '../../../../src/domain/postings/phrases';
import type { FetchedPage } from '../fetchPage';
import { labelLines, outlinePage } from './outline';

const TO_THE_AD = exactly(`
  (?:se|læs|vis|gå til) (?:hele )?(?:jobbet|~annoncen|~opslaget),
  (?:see|read|view) (?:the )?(?:full|original) (?:job )?(?:ad|advert~|posting|description),
  (?:see|view) the job`);
const AD_FRAME = /^[^?#]*(?:job|career|karriere|stilling|recruit|candidate|vacanc)/i;

/** The one address at which the page says the whole ad is. Several would be a list. */
export function findFullAdLink(fetched: FetchedPage): string | null {
  const { elements, url } = outlinePage(fetched);
  const targets = elements.flatMap((element) => {
    const { src = '', href } = element.attribs;
    if (element.name === 'iframe' && AD_FRAME.test(src)) return src;
    return element.name === 'a' && href && TO_THE_AD.test(labelLines(element).join(' ')) ? href : [];
  });
  const [target, ...others] = new Set(targets);
  if (!target || others.length > 0 || !URL.canParse(target, url?.href)) return null;
  const { href } = new URL(target, url?.href);
  return /^https?:/.test(href) ? href : null;
}
