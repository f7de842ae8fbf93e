import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readAd } from '../../../../src/domain/postings/readAd';
import { jobSchema } from '../../../../src/types/job';
import { newJob } from '../../../../src/domain/postings/newJob';

const read = (text: string) => readAd(text, '2027-01-07');

const DANISH = `Tømrersvend til renovering

Ærø Træbyg ApS søger en tømrersvend, som vil være med til at sætte øens gamle huse i stand. Vi er tolv kolleger og har 40 års erfaring med bindingsværk og fredede bygninger over hele Det Sydfynske Øhav.

Dine opgaver
• Udskiftning af tage og vinduer
• Oplæring af vores to lærlinge

Vi forventer, at du:
• Har svendebrev som tømrer
• Har mindst tre års erfaring med renovering af ældre ejendomme og gerne også med fredede bygninger
• Har kørekort B

Som person er du omhyggelig og god til at tale med kunderne, også når tidsplanen skrider, og de bor i huset imens.

Vi tilbyder
• Egen firmabil
• Efteruddannelse og gode muligheder for at få erfaring med ledelse

Ansøgning
Send din ansøgning senest søndag den 31. januar. Vi holder samtaler den 4. februar, og du starter 1. marts 2027. Har du spørgsmål, er du velkommen til at ringe til mester Åse Bøgh-Sørensen på 00 00 00 00.`;

const ENGLISH = `Payroll Specialist

About Larkfield
At Larkfield, we run nine hotels along the coast, and our teams have decades of experience in looking after guests who come back to us year after year.

What you'll do
• Run the monthly payroll for 600 people
• Answer questions from managers

What you'll bring
• Three years of experience with payroll in a company that has both hourly and salaried employees
• Advanced Excel skills
• Fluent English

Knowledge of Danish collective agreements is an advantage, but we will gladly teach you the ones that we use.

Benefits
• Health insurance and paid training to grow your skills
• Staff rates at our hotels

Interviews will be held on 8 February 2027. Applications close on Monday, February 1st, 2027. For questions, please contact Head of Finance Maeve O'Brien at maeve@larkfield.example.`;

const READINGS = [
  {
    text: DANISH,
    title: 'Tømrersvend til renovering',
    company: 'Ærø Træbyg ApS',
    language: 'da',
    deadline: '2027-01-31',
    contactPerson: 'Åse Bøgh-Sørensen',
    requirements: [
      'Har svendebrev som tømrer',
      'Har mindst tre års erfaring med renovering af ældre ejendomme og gerne også med fredede bygninger',
      'Har kørekort B',
      'Som person er du omhyggelig og god til at tale med kunderne, også når tidsplanen skrider, og de bor i huset imens.',
    ],
  },
  {
    text: ENGLISH,
    title: 'Payroll Specialist',
    company: 'Larkfield',
    language: 'en',
    deadline: '2027-02-01',
    contactPerson: "Maeve O'Brien",
    requirements: [
      'Three years of experience with payroll in a company that has both hourly and salaried employees',
      'Advanced Excel skills',
      'Fluent English',
      'Knowledge of Danish collective agreements is an advantage, but we will gladly teach you the ones that we use.',
    ],
  },
];

const MENU = 'Spring til indhold\nVirksomhed\nPriser\nFlere job\nLog ind\nGem job\n';
const OTHER_ADS =
  '\nLignende job\nMurer\nNabobyg A/S søger en murer. Du har erfaring med puds.\nAnsøgningsfrist: 1. maj 2027';
const PASTES: Record<string, (text: string) => string> = {
  'as written': (text) => text,
  'with Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'with decomposed letters': (text) => text.normalize('NFD'),
  'with hard spaces and soft hyphens': (text) => text.replaceAll(' ', '\u00a0').replaceAll('er', 'e\u00adr'),
  'wrapped as in a mail': (text) => text.replace(/(?=.{71})(.{1,70}) /g, '$1\n'),
  'with its bullets lost': (text) => text.replaceAll('• ', ''),
  'with its bullets and blank lines lost': (text) => text.replaceAll('• ', '').replaceAll('\n\n', '\n'),
  "with Word's bullets": (text) => text.replaceAll('• ', '\uf0b7\t'),
  'with bullets on lines of their own': (text) => text.replaceAll('• ', '•\n'),
  'as Markdown': (text) =>
    text
      .replaceAll('• ', '* ')
      .replace(/^(.+)\n(?=\* )/gm, (line) => (line.startsWith('*') ? line : `**${line.trim()}**\n`)),
  'with the site around it': (text) => MENU + text + OTHER_ADS,
};

describe.each(READINGS)('$title', ({ text, ...reading }) => {
  test.each(Object.entries(PASTES))('is read the same %s', (_name, paste) => {
    expect(read(paste(text))).toEqual(reading);
  });

  test.each([
    ['with its bullets', text],
    ['without its bullets', text.replaceAll('• ', '')],
  ])('on one line %s keeps every field but the full title', (_name, source) => {
    expect(read(source.replace(/\n+/g, ' '))).toEqual({ ...reading, title: expect.any(String) });
  });

  test('in capitals keeps its requirements and deadline, and guesses no contact', () => {
    expect(read(text.toUpperCase())).toMatchObject({
      requirements: reading.requirements.map((line) => line.toUpperCase()),
      deadline: reading.deadline,
      contactPerson: null,
    });
  });
});

describe('requirements', () => {
  test.each([
    [
      'prose with no headings',
      'Kantinen laver mad til 300. Du skal have hygiejnebevis. Du får fri hver weekend. Det er et plus, hvis du kan bage.',
      ['Du skal have hygiejnebevis.', 'Det er et plus, hvis du kan bage.'],
    ],
    [
      'a list under an unknown heading',
      'In your toolbox\n- Experience with PLCs\n- Knowledge of hydraulics\n- Forklift licence\nLife on site\n- Free lunch\n- Friday football',
      ['Experience with PLCs', 'Knowledge of hydraulics', 'Forklift licence'],
    ],
    [
      'an offer that ends in a wish',
      'Vi tilbyder et godt job til dig, der:\n- holder orden',
      ['Holder orden'],
    ],
    ['no offer worded as a wish', 'Du har mulighed for:\n- efteruddannelse\n- erfaring med ledelse', []],
    [
      'wishes that open with the employer',
      'Vi sætter pris på, at du er mødestabil.',
      ['Vi sætter pris på, at du er mødestabil.'],
    ],
    ['subheadings', 'Requirements\nBackend:\n- Go\n- Postgres\nPerks:\n- A laptop', ['Go', 'Postgres']],
    [
      'a run-in heading',
      'Opgaver: Du kører ruten på Fyn.\nKvalifikationer: Kørekort C og gyldigt EU-bevis.\nLøn: Efter erfaring.',
      ['Kørekort C og gyldigt EU-bevis.'],
    ],
    [
      'the line that leads into a list',
      'Du er uddannet pædagog og:\n- kan lide friluftsliv\n- har erfaring fra vuggestue',
      ['Du er uddannet pædagog', 'Kan lide friluftsliv', 'Har erfaring fra vuggestue'],
    ],
    [
      'questions, where the ad has nothing else',
      'Har du erfaring med rengøring? Så ring til os i dag.',
      ['Har du erfaring med rengøring?'],
    ],
    [
      'no list of attachments',
      'Din ansøgning skal indeholde:\n- Eksamensbevis\n- Dokumentation for erfaring med undervisning',
      [],
    ],
    [
      'an ad that lost every line break',
      `${'The harbour never sleeps. '.repeat(50)}Minimum Qualifications 5 years in logistics Ability to work nights Fluent in English What We Offer A pension`,
      ['5 years in logistics', 'Ability to work nights', 'Fluent in English'],
    ],
  ])('come from %s', (_name, text, requirements) => {
    expect(read(text).requirements).toEqual(requirements);
  });
});

test.each([
  ['Stilling: Bogholder\nVirksomhed: Vestkyst Fisk\nVi har travlt.', 'Bogholder', 'Vestkyst Fisk'],
  [
    'Lunden Kommune søger en erfaren og engageret social- og sundhedsassistent til nattevagt.',
    'Social- og sundhedsassistent',
    'Lunden Kommune',
  ],
  [
    'Brightwell Labs is looking for a curious, skilled Senior Data Engineer to join us.',
    'Senior Data Engineer',
    'Brightwell Labs',
  ],
  [
    'Kestrel logo\nKestrel\nShare\nUX Designer\nKestrel · Aarhus (Hybrid)\nAbout the job',
    'UX Designer',
    'Kestrel',
  ],
  ['Kok søges til strandhotel\nKøkkenet åbner til påske.', 'Kok til strandhotel', ''],
  ['Er du vores nye kollega?\nVi søger en glad medarbejder. Du refererer til vores Sales Manager.', '', ''],
  ['Our client supplies Alpha Ltd and Beta Ltd.\nThe Finance Team is looking for someone like you.', '', ''],
  ['Økonomiafdelingen søger en ny kollega.\nI Odense er der travlt.', '', ''],
])('title and company of %j', (text, title, company) => {
  expect(read(text)).toMatchObject({ title, company });
});

test.each([
  ['Kontaktperson:\nSenior Project Manager\nIda van der Berg\nida@example.com', 'Ida van der Berg'],
  [
    'Yderligere oplysninger fås hos oversygeplejerske Anne Marie K. Holm, tlf. 00 00 00 00.',
    'Anne Marie K. Holm',
  ],
  ['HR-konsulent Bo Lund kan kontaktes på 00000000.', 'Bo Lund'],
  ['Questions? Call Head of Life Sciences, Omar Haddad, on +45 0000 0000.', 'Omar Haddad'],
  ['Please contact our Customer Success Manager at jobs@example.com.', null],
  ['Kontakt Lunden Kommune på 00 00 00 00.', null],
  ['"Vi har det sjovt," siger Peter Holm.', null],
])('the contact person of %j', (text, name) => {
  expect(read(text).contactPerson).toBe(name);
});

test('any text gives a job that the schema accepts', () => {
  const piece = fc.oneof(
    fc.constantFrom(...DANISH.split('\n'), '• ', ':', 'Du har erfaring med 🛠 '.repeat(80)),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 15 }), fc.constantFrom('\n', ' '), (pieces, joint) => {
      const text = pieces.join(joint);
      const job = newJob({ ...read(text), text }, { id: 'job', userId: 'user', now: 1 });
      expect(jobSchema.safeParse(job).error).toBeUndefined();
    }),
    { seed: 4, numRuns: 200 },
  );
});
