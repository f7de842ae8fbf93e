import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPastedText } from '../../../../src/domain/cvImport/formats/pastedText';
import { LIMITS } from '../../../../src/types/limits';
import { profileDraftSchema } from '../../../../src/types/profile';

const read = (...lines: string[]) =>
  readPastedText(['Ida Krogh', 'ida@example.com', '', ...lines].join('\n'));
const jobsOf = (...lines: string[]) =>
  read(...lines).draft.experience.map((job) => [job.role, job.employer, job.startDate, job.endDate]);

describe('jobs', () => {
  it.each([
    '2012 - 2018\tBogholder i Fyns Autolak A/S. Bogføring, løn og moms.',
    '2012-2018: Ansat som Bogholder hos Fyns Autolak A/S',
    'Fyns Autolak A/S, Bolbro | Bogholder | Fuldtid | 2012 - 2018',
    'Bogholder\nFyns Autolak A/S · Fuldtid\n2012 – 2018 · 6 år\nBolbro, Region Syddanmark, Danmark',
    '### **Bogholder** @ Fyns Autolak A/S\n*2012 – 2018* | Odense',
    'Bogholder\nØkonomiafdelingen, Fyns Autolak A/S\n2012 -\n2018',
    'Periode\t2012 - 2018\nArbejdsområde eller stilling\tBogholder\nVigtigste arbejdsopgaver\tLøn\nArbejdsgivers navn og adresse\tFyns Autolak A/S, Storegade 1, Bolbro',
    'Arbejdsgiver: Fyns Autolak A/S\nStilling: Bogholder\nPeriode: 2012 til 2018\nArbejdsopgaver:\nLøn',
  ])('reads %j', (text) => {
    expect(jobsOf('Erfaring', text)).toEqual([['Bogholder', 'Fyns Autolak A/S', '2012', '2018']]);
  });

  it('gives several roles the employer that heads them', () => {
    expect(
      jobsOf(
        'Experience',
        'Larkfield, Round Rock, TX\t2015 – Present',
        'Manager, Supply Chain (2019 – Present)',
        '• Cut costs',
        'Analyst (2015 – 2019)',
        '• Built reports',
        'Corner Shop, Austin, TX\t2012 – 2015',
        'Cashier',
      ),
    ).toEqual([
      ['Manager, Supply Chain', 'Larkfield', '2019', null],
      ['Analyst', 'Larkfield', '2015', '2019'],
      ['Cashier', 'Corner Shop', '2012', '2015'],
    ]);
  });

  it.each(['Morgenhold, kasse.', 'Nye rutiner i hele huset', 'Kasse'])(
    'does not take the detail %j for an employer',
    (detail) => {
      const jobs = jobsOf(
        'Erfaring',
        '2019: Tjener, Kringlen',
        detail,
        '2018: Kok, Søkroen',
        '2017: Bud, Fragtfugl',
      );
      expect(jobs[0]).toEqual(['Tjener', 'Kringlen', '2019', '2019']);
    },
  );

  it("reads a firm that goes by its owner's trade", () => {
    expect(jobsOf('Erfaring', '2019: Lærling, Murermester Ole Holm')).toEqual([
      ['Lærling', 'Murermester Ole Holm', '2019', '2019'],
    ]);
  });

  it('tells role from employer by their form where no word is known', () => {
    expect(jobsOf('Job', '2019: Fragtfugl | Lager og pakkeri', '2018: Fjordlaks | Filetskærer')).toEqual([
      ['Lager og pakkeri', 'Fragtfugl', '2019', '2019'],
      ['Filetskærer', 'Fjordlaks', '2018', '2018'],
    ]);
  });

  it('reads jobs that have no dates', () => {
    expect(
      jobsOf(
        'Experience',
        'Barista',
        'Beanery',
        '• Made coffee',
        'Supervisor',
        'Daily Grind',
        '• Ran shifts',
      ),
    ).toEqual([
      ['Barista', 'Beanery', null, null],
      ['Supervisor', 'Daily Grind', null, null],
    ]);
  });

  it('tells jobs from education where there are no headings', () => {
    expect(
      read('2019-2023 Chauffør, Fragtfugl', '2012-2015 HTX, Åby Tekniske Gymnasium').draft,
    ).toMatchObject({
      experience: [{ role: 'Chauffør', employer: 'Fragtfugl' }],
      education: [{ degree: 'HTX', institution: 'Åby Tekniske Gymnasium' }],
    });
  });

  it('joins a bullet that was wrapped when it was copied', () => {
    const { draft } = read(
      'Erfaring',
      'Kok, Søkroen, 2019 - nu',
      '• Lagde menuen om, så køkkenet hver uge kunne bruge råvarer fra nabo-',
      'gårdene',
      '• Oplærte elever',
    );
    expect(draft.experience[0]?.achievements).toEqual([
      'Lagde menuen om, så køkkenet hver uge kunne bruge råvarer fra nabogårdene',
      'Oplærte elever',
    ]);
  });
});

it('keeps C, C# and C++ apart, and programming languages from spoken ones', () => {
  const { items } = read('Skills', 'Languages: C, C#, C++', 'Sprog: dansk og engelsk (flydende)').draft;
  expect(items.map(({ kind, label }) => `${kind} ${label}`)).toEqual([
    'skill C',
    'skill C#',
    'skill C++',
    'language dansk',
    'language engelsk',
  ]);
});

it("does not take a referee's details for the applicant's", () => {
  const { draft, unplaced } = readPastedText(
    'Ida Krogh\n\nReferencer\nHans Holm, hans@example.com, 20000009',
  );
  expect(draft.profile).toMatchObject({ fullName: 'Ida Krogh', email: '', phone: '' });
  expect(unplaced).toEqual(['Referencer: Hans Holm, hans@example.com, 20000009']);
});

it.each(['CPR: 120385-0000', 'Cpr-nr.\t1203850000', '120385 0000', 'Profil\nMit nummer er 120385‑0000.'])(
  'leaves the CPR number out of %j',
  (text) => {
    expect(JSON.stringify(read(text))).not.toContain('120385');
  },
);

it('returns what has no field, what is too long and dates in the wrong order as unplaced text', () => {
  const points = Array.from({ length: LIMITS.achievements + 1 }, (_, index) => `• Point ${index}`);
  const { draft, unplaced } = read(
    'Profile',
    `${'word '.repeat(1000)}ending`,
    'Experience',
    'Cook, Søkroen, 2021 - 2019',
    ...points,
    'Awards',
    'Dish of the year',
  );
  expect(profileDraftSchema.parse(draft).experience).toMatchObject([{ startDate: null, endDate: null }]);
  expect(unplaced).toEqual([
    'Awards: Dish of the year',
    '… ending',
    `Point ${LIMITS.achievements}`,
    'Søkroen: 2021 - 2019',
  ]);
});

it('loses no word, whatever order the lines come in', () => {
  const line = fc.constantFrom(
    ...[
      'Erfaring',
      'Uddannelse',
      'Kompetencer',
      'Sprog',
      'Kurser',
      'Projekter',
      'Links',
      'Profil',
      'Kontakt',
      'Priser',
      '',
    ],
    ...[
      '#',
      '# #',
      '• #',
      '#, #, #',
      '#: #',
      '#: #, #',
      '#\t#',
      '# (#)',
      '# - #',
      'Konsulent hos #',
      '# Universitet, #',
      'BA i #',
      'Tysk: #',
      '#: Tysk (#)',
    ],
    ...[
      '2019 - 2021',
      '2015\t#, #',
      '# | # | 2010-12',
      '# · 2019 - nu',
      '# example.com/#',
      'Jeg har # og # i mange år.',
      'Stilling: #',
    ],
  );
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 25, size: 'max' }), (lines) => {
      const words: string[] = [];
      const text = lines.join('\n').replaceAll('#', () => {
        const word = `Zq${String.fromCharCode(97 + (words.length % 26), 97 + Math.floor(words.length / 26))}`;
        words.push(word);
        return word;
      });
      const { draft, unplaced } = read(text);
      const kept = JSON.stringify([profileDraftSchema.parse(draft), unplaced]);
      expect(words.filter((word) => !kept.includes(word))).toEqual([]);
    }),
    { seed: 7, numRuns: 400 },
  );
});
