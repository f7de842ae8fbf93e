import type { PartialDate } from '../../../src/types/common';

export interface SampleEntry {
  title: string;
  organisation: string;
  town: string;
  /** As this person writes it. */
  period: string;
  dates: [start: PartialDate | null, end: PartialDate | null];
  points: string[];
}

export interface SamplePerson {
  name: string;
  headline: string;
  email: string;
  phone: string;
  address: string;
  summary: string;
  jobs: SampleEntry[];
  education: SampleEntry[];
  skills: string[];
  languages: [name: string, level: string][];
  headings: Record<'summary' | 'jobs' | 'education' | 'skills' | 'languages', string>;
}

function entry(fields: string, dates: SampleEntry['dates'], ...points: string[]): SampleEntry {
  const [title = '', organisation = '', town = '', period = ''] = fields.split(' | ');
  return { title, organisation, town, period, dates, points };
}

/** Fictional and model-written. Each has other headings and spells dates in another way. */
export const SAMPLE_PEOPLE: [SamplePerson, ...SamplePerson[]] = [
  {
    name: 'Åse Bækgaard Sørensen',
    headline: 'Sygeplejerske med erfaring fra akutområdet',
    email: 'aase.soerensen@example.dk',
    phone: '+45 20 00 00 01',
    address: 'Søndergade 14, 2. th., 8600 Silkeborg',
    summary:
      'Jeg har ti års erfaring med akutte patienter og trives, når der skal prioriteres hurtigt. Mine kolleger kender mig som rolig, grundig og god til at lære fra mig.',
    jobs: [
      entry(
        'Afdelingssygeplejerske | Ravnsø Sygehus | Silkeborg | aug. 2019 - nu',
        ['2019-08', null],
        'Leder 24 medarbejdere i treholdsskift og lægger vagtplanen sammen med tillidsrepræsentanten og de to kliniske vejledere',
        'Nedbragte ventetiden med 18 % fra 2020 til 2022',
      ),
      entry(
        'Sygeplejerske | Hjemmeplejen Øst | Ry | feb. 2015 - jul. 2019',
        ['2015-02', '2019-07'],
        'Sårpleje og medicindosering',
        'Vejleder for studerende',
      ),
      entry('Social- og sundhedshjælper | Birkebo | Them | sommer 2013', ['2013', '2013']),
    ],
    education: [
      entry('Professionsbachelor i sygepleje | VIA University College | Viborg | sep. 2011 - jan. 2015', [
        '2011-09',
        '2015-01',
      ]),
      entry('HF | Th. Langs HF & VUC | Silkeborg | aug. 2009 - jun. 2011', ['2009-08', '2011-06']),
    ],
    skills: ['Triage', 'Vagtplanlægning', 'Columna EPJ'],
    languages: [
      ['Dansk', 'modersmål'],
      ['Engelsk', 'flydende'],
    ],
    headings: {
      summary: 'Profil',
      jobs: 'Erhvervserfaring',
      education: 'Uddannelse',
      skills: 'Kompetencer',
      languages: 'Sprog',
    },
  },
  {
    name: 'Jens-Ole Møller',
    headline: 'Tømrer og sjakbajs',
    email: 'jom78@example.com',
    phone: '20000002',
    address: 'Bøgevænget 3, 4330 Hvalsø',
    summary: 'Faglært håndværker med tyve år på byggepladser. Jeg møder til tiden og afleverer uden mangler.',
    jobs: [
      entry(
        'Sjakbajs | Holm & Sønner | Ringsted | 2020 – d.d.',
        ['2020', null],
        'Ansvar for et sjak på seks mand',
        'Bestilling af materialer',
      ),
      entry('Tømrersvend | Byg i Træ ApS | Roskilde | 2018-20', ['2018', '2020']),
      entry(
        'Stilladsmontør | Højdespring | Tølløse | 2009-2018',
        ['2009', '2018'],
        'Opstilling af facadestilladser',
      ),
      entry('Konstabel | Ingeniørregimentet | Skive | 2003-2009', ['2003', '2009']),
    ],
    education: [
      entry('Tømrer | Roskilde Tekniske Skole | Roskilde | 1998-2002', ['1998', '2002']),
      entry('10. klasse | Skovbo Efterskole | Bjæverskov | 1997', [null, '1997']),
    ],
    skills: ['Tagkonstruktioner', 'Tegningslæsning', 'Kvalitetssikring'],
    languages: [
      ['Dansk', 'modersmål'],
      ['Tysk', 'kan begå mig'],
    ],
    headings: {
      summary: 'Om mig',
      jobs: 'Tidligere ansættelser',
      education: 'Uddannelser',
      skills: 'Faglige kvalifikationer',
      languages: 'Sprogkundskaber',
    },
  },
  {
    name: 'Amira El-Khoury',
    headline: 'Marketingkoordinator',
    email: 'kontakt@example.org',
    phone: '(+45) 2000 0003',
    address: '2200 København N',
    summary:
      'Jeg planlægger kampagner fra idé til måling og skriver selv teksterne på både dansk og engelsk.',
    jobs: [
      entry(
        'Head of Content | Nordhavn Medier A/S | København | 03/2022 – i dag',
        ['2022-03', null],
        'Øgede den organiske trafik med 60 % på et år.',
        'Indførte en fælles redaktionsplan for fire brands.',
      ),
      entry(
        'Kommunikation og presse | Lejernes Rådgivning | Valby | 09/2019 – 02/2022',
        ['2019-09', '2022-02'],
        'Skrev pressemeddelelser og nyhedsbreve.',
      ),
      entry(
        'Studentermedhjælper | Københavns Universitet | København | 01/2017 – 08/2019',
        ['2017-01', '2019-08'],
        'Opdaterede instituttets hjemmeside.',
      ),
    ],
    education: [
      entry('Cand.merc.(kom.) | CBS | Frederiksberg | 09/2017 – 06/2019', ['2017-09', '2019-06']),
      entry('BA i retorik | Københavns Universitet | København | 09/2014 – 06/2017', ['2014-09', '2017-06']),
    ],
    skills: ['SEO', 'Google Analytics', 'InDesign'],
    languages: [
      ['Arabisk', 'modersmål'],
      ['Dansk', 'flydende'],
    ],
    headings: {
      summary: 'Resumé',
      jobs: 'Relevant erfaring',
      education: 'Uddannelse og kurser',
      skills: 'IT-kompetencer',
      languages: 'Sprog',
    },
  },
];
