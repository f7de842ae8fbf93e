import type { SampleEntry, SamplePerson } from './people';

type Draw = (entry: SampleEntry) => string;

const each = <Item>(items: Item[], draw: (item: Item) => string): string => items.map(draw).join('');
const list = (texts: string[]): string => `<ul>${each(texts, (text) => `<li>${text}</li>`)}</ul>`;
const lines = (texts: string[]): string => each(texts, (text) => `<div>${text}</div>`);
const beside = (widths: string, ...cells: string[]): string =>
  `<div style="display:grid;grid-template-columns:${widths};column-gap:22px;align-items:baseline">${lines(cells)}</div>`;
const heading = (title: string, body: string): string => `<h2>${title}</h2>${body}`;

function page(body: string, css: string = ''): string {
  return `<!doctype html><meta charset="utf-8"><style>@page{size:A4;margin:18mm}body{font:10.5pt/1.35 sans-serif;margin:0;overflow-wrap:break-word}
    h1{margin:0}h2{font-size:13pt;margin:16px 0 4px}ul{margin:2px 0;padding-left:18px}article{margin-bottom:10px}${css}</style>${body}`;
}

function history(person: SamplePerson, draw: Draw, section: typeof heading = heading): string {
  const entries = (all: SampleEntry[]): string => each(all, (entry) => `<article>${draw(entry)}</article>`);
  const { headings } = person;
  return (
    section(headings.summary, person.summary) +
    section(headings.jobs, entries(person.jobs)) +
    section(headings.education, entries(person.education))
  );
}

function abilities({ headings, skills, languages }: SamplePerson, section: typeof heading = heading): string {
  return (
    section(headings.skills, list(skills)) +
    section(headings.languages, lines(languages.map((pair) => pair.join(' – '))))
  );
}

const title = ({ name, headline }: SamplePerson): string => `<h1>${name}</h1><div>${headline}</div>`;
const top = (person: SamplePerson): string =>
  `${title(person)}<div>${person.address} | ${person.phone} | ${person.email}</div>`;
const sidebar = (person: SamplePerson): string =>
  heading('Kontakt', lines([person.phone, person.email, person.address])) + abilities(person);

/** Common ways to lay out a Danish CV, as pages to print. */
export const HTML_LAYOUTS = {
  'dates on the right': (person) =>
    page(
      top(person) +
        history(
          person,
          (entry) =>
            `${beside('1fr auto', `<b>${entry.title}</b>`, entry.period)}${beside('1fr auto', `<i>${entry.organisation}</i>`, entry.town)}${list(entry.points)}`,
        ) +
        abilities(person),
    ),

  'dates in the margin': (person) =>
    page(
      `<h1>Curriculum Vitae</h1>${each(
        [
          ['Navn:', person.name],
          ['Adresse:', person.address],
          ['Mobil:', person.phone],
          ['E-mail:', person.email],
        ],
        (pair) => beside('130px 1fr', ...pair),
      )}` +
        history(person, (entry) =>
          beside(
            '100px 1fr',
            entry.period,
            `<b>${entry.title}, ${entry.organisation}, ${entry.town}</b>${list(entry.points)}`,
          ),
        ) +
        abilities(person),
      'body{font-family:serif}',
    ),

  'employers in the margin': (person) =>
    page(
      top(person) +
        history(person, (entry) =>
          beside(
            '220px 1fr',
            lines([`<b>${entry.organisation}</b>`, entry.period, entry.town]),
            `<b>${entry.title}</b>${lines(entry.points.map((point) => `• ${point}`))}`,
          ),
        ) +
        abilities(person),
    ),

  'narrow table cells': (person) =>
    page(
      top(person) +
        history(
          person,
          (entry) =>
            beside('150px 150px 175px', entry.period, entry.organisation, entry.title) + list(entry.points),
        ) +
        abilities(person),
      'body{font-family:serif}',
    ),

  'spaced-out titles and slashes': (person) =>
    page(
      top(person) +
        history(
          person,
          (entry) =>
            lines([`<b>${entry.title}</b>`, `${entry.organisation} / ${entry.town} / ${entry.period}`]) +
            list(entry.points),
        ) +
        abilities(person),
      'b,h1{letter-spacing:.13em}',
    ),

  'headings in the margin': (person) => {
    const section = (name: string, body: string): string => beside('150px 1fr', `<h2>${name}</h2>`, body);
    return page(
      section(
        'Personlige oplysninger',
        `<big>${person.name}</big>${lines([person.address, person.phone, person.email])}`,
      ) +
        history(
          person,
          (entry) =>
            lines([entry.period, `<b>${entry.title}</b>`, `${entry.organisation}, ${entry.town} (Danmark)`]) +
            list(entry.points),
          section,
        ) +
        abilities(person, section),
      'h2{font:9pt sans-serif;text-transform:uppercase;text-align:right}',
    );
  },

  'sidebar on the left': (person) =>
    page(
      beside(
        '190px 1fr',
        sidebar(person),
        title(person) +
          history(
            person,
            (entry) =>
              lines([`<b>${entry.title}</b>`, `${entry.organisation} | ${entry.period}`]) +
              list(entry.points),
          ),
      ),
      'h1,h2{text-transform:uppercase;letter-spacing:.18em}h2{font-size:11pt}',
    ),

  'sidebar on the right': (person) =>
    page(
      title(person) +
        beside(
          '1fr 180px',
          history(
            person,
            (entry) =>
              beside('1fr auto', `<b>${entry.organisation}</b>`, `<small>${entry.period}</small>`) +
              entry.title +
              list(entry.points),
          ),
          sidebar(person),
        ),
      'h1{font-size:30pt;width:min-content}',
    ),

  'two pages with a sidebar': (person) =>
    page(
      beside(
        '170px 1fr',
        `<small>${sidebar(person)}</small>`,
        title(person) +
          history(person, (entry) =>
            lines([
              `<big>${entry.organisation}</big>`,
              entry.title,
              `<small>${entry.period} (2 år 3 måneder)</small>`,
              `<small>${entry.town}, Danmark</small>`,
              ...entry.points.map((point) => `<small>- ${point}</small>`),
            ]),
          ),
      ),
      'body{font-size:12pt;line-height:1.5}h2{font:16pt sans-serif}small h2{font-size:13pt}big{font-size:13pt}article{margin-bottom:70px}',
    ),
} satisfies Record<string, (person: SamplePerson) => string>;
