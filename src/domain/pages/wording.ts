import type { DocumentType } from '../../types/choices';
import type { Language } from '../../types/common';
import type { CvSection } from './sections';

interface Wording {
  types: Record<DocumentType, string>;
  headings: Record<CvSection, string>;
  attention: string;
  pageNumber: (page: number, pages: number) => string;
}

/** A document's own words, which follow its language and not the app's. */
export const WORDING: Record<Language, Wording> = {
  da: {
    types: { cv: 'CV', letter: 'Ansøgning' },
    headings: {
      summary: 'Profil',
      motivation: 'Motivation',
      experience: 'Erhvervserfaring',
      education: 'Uddannelse',
      skills: 'Kompetencer',
      certificates: 'Kurser og certificeringer',
      languages: 'Sprog',
      projects: 'Projekter',
      links: 'Links',
      interests: 'Fritidsinteresser',
    },
    attention: 'Att.:',
    pageNumber: (page, pages) => `Side ${page} af ${pages}`,
  },
  en: {
    types: { cv: 'CV', letter: 'Cover letter' },
    headings: {
      summary: 'Profile',
      motivation: 'Motivation',
      experience: 'Experience',
      education: 'Education',
      skills: 'Skills',
      certificates: 'Certificates',
      languages: 'Languages',
      projects: 'Projects',
      links: 'Links',
      interests: 'Interests',
    },
    attention: 'Attn:',
    pageNumber: (page, pages) => `Page ${page} of ${pages}`,
  },
};
