import { escape } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { adPage } from '../../../../dev/ads/pages';
import { SAMPLE_ADS } from '../../../../dev/ads/samples';
import { readPage } from '../../../../functions/src/import/page/readPage';
import { AD, CLOSE, INTRO, page, TASKS, TODAY, WANTED } from './pages';

const read = (...args: Parameters<typeof page>) => readPage(page(...args), TODAY);
const script = (json: string) => `<script type="application/ld+json">${json}</script>`;

const POSTING = {
  '@type': 'JobPosting',
  title: 'Skibssmed',
  hiringOrganization: { name: 'Søby Stål A/S' },
  description: AD,
  validThrough: '2027-02-01T23:59:00+01:00',
};
const JSON_LD = JSON.stringify(POSTING);
const READ = {
  title: 'Skibssmed',
  company: 'Søby Stål A/S',
  requirements: ['Svendebrev som smed', 'Erfaring med TIG-svejsning'],
};
const LIST_TEXT = 'Dine opgaver\n\n• Svejsning af skrog\n• Eftersyn af ror og skruer\n\nOm dig';

const TRADES = ['Murer', 'Elektriker', 'Pædagog', 'Chauffør', 'Bogholder'];
const CARDS = TRADES.map(
  (trade, id) =>
    `<div><h2><a href="/annonce/${id}">${trade}</a></h2><p>Nabobyg søger en ${trade} til en fast stilling. Du har erfaring fra faget, og vi tilbyder god løn. Ansøg nu.</p></div>`,
).join('');

describe('structured data', () => {
  test.each([
    ['JSON-LD', script(JSON_LD)],
    ['a graph', script(JSON.stringify({ '@graph': [{ '@type': 'WebSite', name: 'Jobtorvet' }, POSTING] }))],
    [
      'a graph that names the employer elsewhere',
      script(
        JSON.stringify([
          { '@id': '#firm', name: 'Søby Stål A/S' },
          { ...POSTING, hiringOrganization: { '@id': '#firm' } },
        ]),
      ),
    ],
    ['raw line breaks and a trailing comma', script(JSON_LD.replace('<ul>', '\n<ul>').replace(/}$/, ',};'))],
    ['CDATA', script(`//<![CDATA[\n${JSON_LD}\n//]]>`)],
    ['HTML escaped twice', script(JSON.stringify({ ...POSTING, description: escape(AD) }))],
    ["other jobs' postings", script(JSON.stringify([{ ...POSTING, title: 'Smed' }, POSTING]))],
    [
      'microdata',
      `<div itemscope itemtype="http://schema.org/JobPosting"><b itemprop="title">Skibssmed</b><meta itemprop="validThrough" content="2027-02-01">
      <p itemprop="hiringOrganization" itemscope><span itemprop="name">Søby Stål A/S</span>, Havnen 1</p><div itemprop="description">${AD}</div></div>`,
    ],
  ])('is read from %s', (_name, body) => {
    const ad = read('Skibssmed | Jobtorvet', body);
    expect(ad).toMatchObject({ ...READ, deadline: '2027-02-01' });
    expect(ad.text).toContain(LIST_TEXT);
  });

  test('gives way to the page where it holds only a teaser', () => {
    expect(read('Skibssmed', script(JSON.stringify({ ...POSTING, description: INTRO })) + AD)).toMatchObject(
      READ,
    );
  });

  test("gives way to the ad's own deadline", () => {
    const description = `${AD}<p>Ansøgningsfrist: 20. januar</p>`;
    expect(read('', script(JSON.stringify({ ...POSTING, description }))).deadline).toBe('2027-01-20');
  });
});

describe('the main text', () => {
  const furniture = `<div id="CookieBanner"><h1>Du bestemmer over dine data</h1><p>${'FURNITURE om samtykke. '.repeat(60)}</p></div>
    <nav>FURNITURE</nav><div><a href="/a">FURNITURE</a> <a href="/b">Priser</a></div><p hidden>Jobbet er udløbet. FURNITURE</p>`;
  const facts =
    '<aside><dl><dt>Ansøgningsfrist</dt><dd>3. februar 2027</dd><dt>Kontaktperson</dt><dd>Jytte Møller</dd></dl></aside>';

  test.each([
    ['one article', `<article><h1>Skibssmed</h1>${AD}<a class="btn" href="/soeg">FURNITURE</a></article>`],
    [
      'sections of their own',
      `<h1>Skibssmed</h1><div>${[INTRO, TASKS, WANTED, CLOSE].map((part) => `<section><div>${part}</div></section>`).join('')}</div>`,
    ],
    [
      'a form around the whole page',
      `<form><div class="ProjectName">Skibssmed</div><div>${AD}</div><select><option>FURNITURE</option></select></form>`,
    ],
    ['a layout table', `<table><tr><td><h1>Skibssmed</h1></td></tr><tr><td>${AD}</td></tr></table>`],
    ['a wrapper named after the sidebar', `<div class="has-sidebar"><h1>Skibssmed</h1>${AD}</div>`],
    [
      'a folded section',
      `<h1>Skibssmed</h1>${INTRO + TASKS}<div class="accordion-body" hidden>${WANTED}</div>${CLOSE}`,
    ],
    [
      'a page that goes on to other ads',
      `<h1>Skibssmed</h1>${AD}<h2>Lignende job</h2>${CARDS.replaceAll('Nabobyg', 'FURNITURE')}`,
    ],
  ])('is found in %s, with the facts beside it', (_name, body) => {
    const ad = read(
      'Skibssmed hos Søby Stål A/S | Jobtorvet',
      `${furniture}${facts}${body}<footer>FURNITURE</footer>`,
    );
    expect(ad).toMatchObject({ ...READ, deadline: '2027-02-03', contactPerson: 'Jytte Møller' });
    expect(ad.text).toMatch(/Vi søger en ny kollega[^]+Send din ansøgning i dag\.$/);
    expect(ad.text).toContain(LIST_TEXT);
    expect(ad.text).not.toContain('FURNITURE');
  });

  test('is decoded as the reply says', () => {
    const bytes = Buffer.from(`<h1>Smed på Ærø</h1>${AD}`, 'latin1');
    expect(read('', '', { bytes, contentType: 'text/html; charset=ISO-8859-1' }).title).toBe('Smed på Ærø');
  });

  test.each([
    'Vi lukker opslaget, når stillingen er besat.',
    'The ad stays up until the position is filled.',
  ])('is not taken for expired by %j', (line) => {
    expect(read('Skibssmed', `${AD}<p>${line}</p>`).title).toBe('Skibssmed');
  });

  test('needs no known occupation in its title', () => {
    expect(read('Ledige stillinger', `<h1>Rebslager</h1>${AD}`).title).toBe('Rebslager');
  });
});

describe('the company', () => {
  const named = AD.replace('vores værksted', 'Nordværfts værksted').replace(
    'Send din',
    'Nordværft glæder sig. Send din',
  );

  test.each([
    [
      'marked on the page',
      'Skibssmed | Jobtorvet',
      `<h1>Skibssmed</h1><a class="job__companyName" href="/f">Nordværft</a>${AD}`,
      'Nordværft',
    ],
    [
      'under the title, on a line with the town',
      'Skibssmed',
      `<h1>Skibssmed</h1><p class="location-and-company"><b>Nordværft A/S</b> <b>Søby</b></p>${named}<p>Nordværft A/S</p>`,
      'Nordværft A/S',
    ],
    [
      'the site, where it is no board and names no other',
      'Skibssmed - Nordværft',
      `<meta property="og:site_name" content="Nordværft">${AD}`,
      'Nordværft',
    ],
    [
      'not a paper that sells ads',
      'Skibssmed - Øposten',
      `<meta property="og:site_name" content="Øposten"><nav>Opret annonce</nav>${AD}`,
      '',
    ],
    ['labelled', 'Skibssmed | Jobtorvet', `<aside>Arbejdsgiver: Nordværft</aside>${AD}`, 'Nordværft'],
    [
      "in the tab's title, beside a town",
      'Skibssmed - Søby - Nordværft | Jobtorvet',
      named.replace('ved havnen', 'i Søby'),
      'Nordværft',
    ],
    [
      'the site, where the ad speaks of it',
      'Skibssmed',
      `<meta property="og:site_name" content="Karriere hos Nordværft">${named}`,
      'Nordværft',
    ],
    [
      'not the recruiting system',
      'Skibssmed',
      script(
        JSON.stringify({
          ...POSTING,
          hiringOrganization: 'Emply',
          description: `<p>Nordværft søger en smed.</p>${AD}`,
        }),
      ),
      'Nordværft',
    ],
    [
      'not the board',
      'Skibssmed | Jobtorvet',
      `<meta property="og:site_name" content="Jobtorvet">${AD}<footer>© 2027 Jobtorvet A/S</footer>`,
      '',
    ],
    [
      "not the board's link for employers",
      'Skibssmed | Jobtorvet',
      `<nav><a class="nav-employer" href="/f">Opret annonce</a></nav>${AD}`,
      '',
    ],
    [
      'not the town',
      'Skibssmed - Søby | Jobtorvet',
      `<h1>Skibssmed</h1><span class="job-location">Søby</span>${AD}`,
      '',
    ],
  ])('is %s', (_name, title, body, company) => {
    expect(read(title, body).company).toBe(company);
  });
});

test.each([
  ['job_list', page('Ledige job på Fyn | Jobtorvet', `<h1>42 ledige job</h1>${CARDS}`)],
  ['job_list', page('Murer | Jobtorvet', CARDS)],
  [
    'job_list',
    page(
      'Karriere | Nordværft',
      `<h1>Karriere</h1>${INTRO + CLOSE}<ul>${TRADES.map((trade, id) => `<li><a href="/job/${id}"><h3>${trade}</h3></a></li>`).join('')}</ul>`,
    ),
  ],
  ['job_list', page('Jobs', script(JSON.stringify(TRADES.map((title) => ({ ...POSTING, title })))))],
  ['login_required', page('Log ind | Jobtorvet', '<form><input type="password"></form>')],
  ['login_required', page('Skibssmed', AD, { status: 401 })],
  ['empty_page', page('Skibssmed', '<div id="root"></div><script>render()</script>')],
  [
    'empty_page',
    page(
      'Job',
      '<h1>{{ title }}</h1><h2>We offer</h2><h2>Key responsibilities</h2><h2>We are looking for</h2>',
    ),
  ],
  ['empty_page', page('', '', { bytes: Buffer.alloc(0) })],
  ['expired', page('Skibssmed', `${script(JSON_LD)}<p>Stillingen er desværre besat.</p>${AD}`)],
  ['expired', page('Skibssmed', `<p>The job you are looking for is no longer open.</p>${CARDS}`)],
  ['expired', page('Skibssmed', `<p class="job-closed">Bewerbungen sind nicht mehr möglich</p>${AD}`)],
  ['expired', page('Skibssmed', AD, { status: 410 })],
  ['page_not_found', page('Skibssmed', AD, { status: 404 })],
  ['page_not_found', page('Jobtorvet', '<h1>Siden blev ikke fundet</h1>')],
  ['site_refused', page('Just a moment...', '<p>Checking your browser.</p>')],
  ['site_refused', page('', '', { status: 999 })],
  ['site_unreachable', page('', '', { status: 503 })],
  ['not_a_page', page('', '', { contentType: 'application/pdf' })],
  [
    'not_an_ad',
    page(
      'Sådan skriver du en ansøgning',
      `<p>${'Læs stillingen grundigt, og fortæl om din erfaring og dine opgaver. '.repeat(12)}</p>`,
    ),
  ],
  ['page_too_large', page('Skibssmed', AD + 'ord '.repeat(200_000))],
  ['page_too_large', page('Skibssmed', '<div>'.repeat(5_000) + AD)],
])('a page is refused as %s (%#)', (reason, refused) => {
  expect(() => readPage(refused, TODAY)).toThrow(reason);
});

test.each(SAMPLE_ADS)('the sample ad $slug is read', (sample) => {
  const ad = read('', '', { bytes: Buffer.from(adPage(sample)) });
  expect(ad).toMatchObject({ title: sample.title, company: sample.company, deadline: expect.any(String) });
  expect(ad.requirements.length).toBeGreaterThanOrEqual(3);
});
