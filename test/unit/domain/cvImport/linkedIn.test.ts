import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readOnDevice } from '../../../../src/domain/cvImport/readOnDevice';

const EXPORT = {
  'Profile.csv':
    '\uFEFFFirst Name,Last Name,Birth Date,Headline,Summary,Geo Location,Websites\r\nÅse,Bæk,"Mar 12, 1985",Kok,"Glad, grundig",Aarhus,"[PORTFOLIO:https://example.com/aase,BLOG:https://example.org]"\r\n',
  'Email Addresses.csv':
    'Email Address,Confirmed,Primary\nold@example.com,Yes,No\naase@example.com,Yes,Yes\n',
  'PhoneNumbers.csv': 'Extension,Number,Type\n,+45 20000005,Mobile\n',
  'Positions.csv':
    'Company Name,Title,Description,Location,Started On,Finished On\nSøkroen,Køkkenchef,"Leder køkkenet.  • Halverede madspildet\n• Oplærte elever",Ry,Aug 2019,\nCafé Ø,Kok,,,2015,Jul 2019\n',
  'Education.csv':
    'School Name,Start Date,End Date,Notes,Degree Name,Activities\nÅløkke,2011,2015,,Gastronom,Elevråd\n',
  'Skills.csv': 'Name\nMenuplanlægning\nHygiejne; egenkontrol\n',
  'Languages.csv': 'Notes:\r\nSome rows may be missing.\n\nName,Proficiency\r\nTysk,Elementary proficiency\n',
  'messages.csv': 'FROM,CONTENT\nHans,A private message\n',
};

it.each([
  ['at the top of the archive', (files: object) => files],
  ['in a folder', (files: object) => ({ Basic_LinkedInDataExport: files })],
])("reads an export's profile tables %s, and nothing else", (_, place) => {
  expect(readOnDevice(zipSync({ ...place(mapValues(EXPORT, (text) => strToU8(text))) }))).toEqual({
    draft: {
      profile: {
        fullName: 'Åse Bæk',
        email: 'aase@example.com',
        phone: '+45 20000005',
        location: 'Aarhus',
        headline: 'Kok',
        summary: 'Glad, grundig',
      },
      experience: [
        {
          role: 'Køkkenchef',
          employer: 'Søkroen',
          startDate: '2019-08',
          endDate: null,
          description: 'Leder køkkenet.',
          achievements: ['Halverede madspildet', 'Oplærte elever'],
        },
        {
          role: 'Kok',
          employer: 'Café Ø',
          startDate: '2015',
          endDate: '2019-07',
          description: '',
          achievements: [],
        },
      ],
      education: [{ institution: 'Åløkke', degree: 'Gastronom', startDate: '2011', endDate: '2015' }],
      items: [
        { kind: 'skill', label: 'Menuplanlægning', detail: null, url: null },
        { kind: 'skill', label: 'Hygiejne; egenkontrol', detail: null, url: null },
        { kind: 'language', label: 'Tysk', detail: 'Elementary proficiency', url: null },
        { kind: 'link', label: 'example.com', detail: null, url: 'https://example.com/aase' },
        { kind: 'link', label: 'example.org', detail: null, url: 'https://example.org' },
      ],
    },
    unplaced: ['Søkroen: Ry', 'Åløkke: Elevråd'],
  });
});
