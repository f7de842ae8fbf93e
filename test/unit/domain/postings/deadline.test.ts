import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { da } from 'date-fns/locale/da';
import { enGB } from 'date-fns/locale/en-GB';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayKey } from '../../../../src/domain/dates/format';
import { readAd } from '../../../../src/domain/postings/readAd';

const NUMERIC = [
  'dd.MM.yyyy',
  'd.M.yy',
  'dd-MM-yyyy',
  'd/M-yyyy',
  'd/M-yy',
  'd/M yyyy',
  'dd/MM/yyyy',
  'yyyy-MM-dd',
  'd/M',
];

test.each([
  {
    locale: da,
    spellings: [
      'd. MMMM yyyy',
      'd. MMMM',
      'd.MMMM yyyy',
      'd. MMM yyyy',
      "EEEE 'den' d. MMMM",
      "EEEE 'd.' d. MMM yyyy",
      "'d.' d/M",
    ],
    sentences: [
      'Ansøgningsfrist: %',
      'Frist\n%',
      'Ansøgningsfristen er % kl. 12.00.',
      'Vi skal have din ansøgning senest %.',
      'Søg senest %',
      'Send dit CV inden %, tak.',
    ],
    around: ['Oprettet: 2. maj 2020\n', '\nSamtaler afholdes 3. juni 2031. Tiltrædelse 1. august 2031.'],
  },
  {
    locale: enGB,
    spellings: [
      'd MMMM yyyy',
      'do MMMM',
      "'the' do 'of' MMMM yyyy",
      'MMMM d, yyyy',
      'EEEE, MMMM do',
      'MMM. d yyyy',
      'dd-MMM-yy',
      "EEE MMM dd '00:00:00 CET' yyyy",
    ],
    sentences: [
      'Deadline: %',
      'Closing date\n%',
      'Apply by % at 23:59 CET.',
      'Please submit your application no later than %.',
      'Applications close on %.',
    ],
    around: ['Posted: 2 May 2020\n', '\nInterviews are on 3 June 2031. Start date: 1 August 2031.'],
  },
])(
  'every $locale.code spelling of a deadline is read, among other dates',
  ({ locale, spellings, sentences, around }) => {
    fc.assert(
      fc.property(
        fc.nat(1000),
        fc.integer({ min: -30, max: 180 }),
        fc.constantFrom(...NUMERIC, ...spellings),
        fc.constantFrom(...sentences),
        (elapsed, daysLeft, spelling, sentence) => {
          const today = addDays(new Date(2027, 0, 1), elapsed);
          const deadline = addDays(today, daysLeft);
          const text = around.join(sentence.replace('%', format(deadline, spelling, { locale })));
          expect(readAd(text, dayKey(today)).deadline, text).toBe(dayKey(deadline));
        },
      ),
      { seed: 4, numRuns: 1500 },
    );
  },
);

test.each([
  ['Ansøgningsfrist: Løbende\nTiltrædelse: 1. marts 2027', null],
  ['Ansøgningsfrist snarest. Vi har 25 års jubilæum 1. marts 2027.', null],
  ['Send din ansøgning nu, da vi ønsker opstart senest 1. marts.', null],
  ['Ansøgningsfrist: 31. februar 2027', null],
  ['You keep every deadline in our 24/7 operation.', null],
  ['Deadline: 02/15/2027', '2027-02-15'],
  ['Deadline: 02/03/2027', '2027-03-02'],
  ['Posted: 01/15/2027\nDeadline: 02/03/2027', '2027-02-03'],
  ['Ansøgningsfrist kl. 10.10 den 5. februar', '2027-02-05'],
  ['Den 5. februar er sidste frist.', '2027-02-05'],
])('the deadline of %j is %s', (text, deadline) => {
  expect(readAd(text, '2027-01-07').deadline).toBe(deadline);
});
