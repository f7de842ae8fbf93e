import type { Language } from '../../types/common';
import type { CvContent, CvEntry, CvItem, ItemSection } from '../../types/content';
import { formatPeriod } from '../dates/format';
import type { Design } from './designs/design';
import { prose, webLink } from './links';
import { leadInto, paragraphOf, printable, withEndsPaired, type Paragraph, type Phrase } from './outline';
import { CV_SECTION_ORDER, type CvSection } from './sections';
import { WORDING } from './wording';

/** Items longer than this many characters read badly side by side. */
const SHORT_ITEM = 64;

/** The dates follow the employer. Set at the right margin, text extractors read them as a second column. */
function entryParagraphs(entry: CvEntry, language: Language, design: Design): Paragraph[] {
  const title: Phrase = [{ text: entry.title }];
  const details: Phrase[] = [
    [{ text: entry.organisation, emphasis: 'organisation' }],
    [{ text: formatPeriod(entry, language), emphasis: 'quiet' }],
  ];
  const bullets = withEndsPaired(entry.lines.flatMap((line) => paragraphOf('bullet', [prose(line.text)])));
  if (design.entryOnOneLine || !printable(entry.title)) {
    return leadInto(paragraphOf('entry', [title, ...details]), bullets);
  }
  return leadInto(paragraphOf('entry', [title]), leadInto(paragraphOf('entryDetail', details), bullets));
}

function itemParagraphs(items: CvItem[], section: ItemSection, design: Design): Paragraph[] {
  const texts = items.map(({ label, detail, url }) => ({
    label: printable(label),
    detail: printable(detail ?? ''),
    link: webLink(url ?? ''),
  }));
  const short = texts.every(
    ({ label, detail, link }) => !link.text && label.length + detail.length <= SHORT_ITEM,
  );
  if (short && design.runIn.includes(section)) {
    return paragraphOf(
      'text',
      texts.map(({ label, detail }) => [
        { text: label },
        { text: detail && `(${detail})`, emphasis: 'quiet' },
      ]),
    );
  }
  return texts.flatMap(({ label, detail, link }) => {
    // An imported link often has its address for a name.
    const name = webLink(label).text === link.text ? '' : label;
    const lead: Phrase = [{ text: name && (detail || link.text) ? `${name}:` : name, emphasis: 'strong' }];
    return paragraphOf('item', detail ? [[...lead, ...prose(detail)], [link]] : [[...lead, link]]);
  });
}

function sectionParagraphs(
  cv: CvContent,
  section: CvSection,
  language: Language,
  design: Design,
): Paragraph[] {
  switch (section) {
    case 'summary':
    case 'motivation':
      return paragraphOf('text', [prose(cv[section].map((line) => line.text).join(' '))]);
    case 'experience':
    case 'education':
      return cv[section].flatMap((entry) => entryParagraphs(entry, language, design));
    default:
      return withEndsPaired(itemParagraphs(cv[section], section, design));
  }
}

export function cvBody(cv: CvContent, language: Language, design: Design): Paragraph[] {
  return CV_SECTION_ORDER.flatMap((section) => {
    const paragraphs = sectionParagraphs(cv, section, language, design);
    if (paragraphs.length === 0) return [];
    return leadInto(paragraphOf('heading', [[{ text: WORDING[language].headings[section] }]]), paragraphs);
  });
}
