import type { Choices } from '../../types/choices';
import type { DocumentContent } from '../../types/content';
import { cvBody } from './cvOutline';
import { DESIGNS } from './designs/designs';
import { letterBody } from './letterOutline';
import { emailLink, phoneLink } from './links';
import { paragraphOf, printable, type Outline } from './outline';
import { WORDING } from './wording';

/** All that decides how a document looks. */
export interface Manuscript extends Pick<Choices, 'language' | 'theme'> {
  content: DocumentContent;
  /** A JPEG as a data address. Only a CV shows it. */
  photo?: string | null;
}

export function outlineOf({ content, language, theme, photo }: Manuscript): Outline {
  const { type, contact, target } = content;
  return {
    type,
    theme,
    language,
    title: [WORDING[language].types[type], contact.fullName, target.company]
      .map(printable)
      .filter(Boolean)
      .join(' – '),
    author: printable(contact.fullName),
    photo: type === 'cv' && photo ? photo : null,
    header: [
      ...paragraphOf('name', [[{ text: contact.fullName }]]),
      ...(type === 'cv' ? paragraphOf('tagline', [[{ text: content.headline?.text ?? '' }]]) : []),
      ...paragraphOf('contact', [
        [{ text: contact.location }],
        [phoneLink(contact.phone)],
        [emailLink(contact.email)],
      ]),
    ],
    body: type === 'cv' ? cvBody(content, language, DESIGNS[theme]) : letterBody(content, language),
  };
}
