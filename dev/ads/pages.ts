import { addDays } from 'date-fns/addDays';
import { dayKey, formatDay } from '../../src/domain/dates/format';
import { SAMPLE_ADS, type SampleAd } from './samples';

/** A job board's frame, with the menus and banners that an import must leave out. */
function boardPage(title: string, content: string, language: string = 'en'): string {
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><meta property="og:site_name" content="Sample Board">
    <title>${title} | Sample Board</title>
    <style>body { font: 16px/1.5 sans-serif; max-width: 42rem; margin: 2rem auto; padding: 0 1rem }</style></head>
    <body><nav><a href="/">All sample ads</a></nav><main>${content}</main>
    <footer><hr>Sample Board holds fictional ads for trying Lapel's import.</footer></body></html>`;
}

export function adPage({ title, company, language, markup, daysLeft, body }: SampleAd): string {
  const validThrough = dayKey(addDays(Date.now(), daysLeft));
  const description = body(formatDay(validThrough, language));
  const posting = {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    title,
    description,
    validThrough,
    hiringOrganization: { '@type': 'Organization', name: company },
  };
  const content = {
    none: `<h1>${title}</h1><div>${description}</div>`,
    'json-ld': `<script type="application/ld+json">${JSON.stringify(posting)}</script><h1>${title}</h1>${description}`,
    microdata: `<article itemscope itemtype="https://schema.org/JobPosting"><h1 itemprop="title">${title}</h1>
      <p itemprop="hiringOrganization">${company}</p><div itemprop="description">${description}</div></article>`,
  };
  return boardPage(title, content[markup], language);
}

/** Pages that an import refuses, each for its own reason. */
export const NON_ADS = new Map([
  ['/expired', boardPage('Pædagog', '<h1>Pædagog</h1><p>Jobannoncen er desværre udløbet.</p>', 'da')],
  [
    '/members',
    boardPage('Sign in', '<h1>Sign in</h1><form><input type="password" aria-label="Password"></form>'),
  ],
  ['/shell', boardPage('Job', '<div id="app"></div><noscript>This page needs JavaScript.</noscript>')],
]);

export function indexPage(): string {
  const ads = SAMPLE_ADS.map(
    ({ slug, title, company }) => `<li><a href="/jobs/${slug}">${title}</a>, ${company}</li>`,
  );
  const others = [...NON_ADS.keys()].map((path) => `<li><a href="${path}">${path}</a></li>`);
  return boardPage(
    'Sample jobs',
    `<h1>Sample jobs</h1><p>Copy a link and import it in Lapel.</p><ul>${ads.join('')}</ul>
    <h2>Pages that are refused</h2><ul>${others.join('')}</ul>`,
  );
}
