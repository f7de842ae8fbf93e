import { expect, test } from 'vitest';
import { gapAnswerForm, withAnswer } from '../../../../src/domain/matching/gapAnswer';
import { matchRequirements } from '../../../../src/domain/matching/match';
import { tally } from '../../../../src/domain/matching/tally';
import { LIMITS } from '../../../../src/types/limits';
import { BOOKKEEPER, TODAY } from './applicant';

// Model-written and model-labelled.
const CASES = {
  met: `Erfaring med momsindberetning
    Experience with accounts payable and bank reconciliations
    Du har arbejdet i et ERP-system, fx SAP
    Kendskab til Navision eller Uniconta
    Erfaring med løn, gerne fra byggebranchen
    Erfaring med Excel er en fordel, men ikke et krav
    Erfaring fra den offentlige sektor
    Erfaring med kontakt til revisor
    Mindst otte års erfaring som bogholder
    A bachelor's degree in business administration
    Gyldigt kørekort
    Payroll management experience
    AAT Level 2 or above
    Fluent written and spoken Danish
    A Scandinavian language
    You are currently enrolled at a university
    Har kørekort, og det er en fordel, hvis du også har truckcertifikat`,
  partial: `Erfaring med moms og told
    Minimum 8 years of payroll experience
    Du har en master i skat
    An MBA
    Flydende engelsk
    Kendskab til SQL
    Du har haft budgetansvar
    Du er jurastuderende
    Mindst 5 års relevant erfaring
    Ekspert i Business Central
    Erfaring med Office-pakken`,
  missing: `Erfaring med koncernregnskab
    Erfaring med inkasso
    Erfaring med kran
    Du har ledelseserfaring
    Mindst 11 års erfaring som bogholder
    Bachelor i jura
    Kørekort til lastbil
    Gyldigt førstehjælpsbevis
    ITIL Expert certification
    AAT Level 4
    MB-310 certification
    Du taler fransk
    Erfaring med marketing
    Du taler tysk
    Experience with Salesforce
    Working knowledge of Workday
    Erfaring som lønkonsulent
    Erfaring med afstemning af lagre
    Knowledge of German tax treaties and tariffs`,
  personal: `Du er struktureret og har et godt humør
    Excellent communication and collaboration skills
    You thrive under pressure
    Ren straffeattest
    Ability to work evenings and weekends
    Vil være med til at skabe et godt miljø for beboerne`,
};

const matchOf = (requirement: string, profile = BOOKKEEPER, today = TODAY) =>
  matchRequirements([requirement], profile, today)[0];

test.each(
  Object.entries(CASES).flatMap(([status, list]) => list.split(/\n\s*/).map((text) => [text, status])),
)('"%s" is %s', (requirement, status) => {
  const match = matchOf(requirement);
  expect(match.status).toBe(status);
  expect(match.evidence.length > 0).toBe(status === 'met' || status === 'partial');
});

function holding(role: string, description: string): typeof BOOKKEEPER {
  const job = { ...BOOKKEEPER.experience[0], role, description, achievements: [] };
  return { ...BOOKKEEPER, experience: [job], education: [] };
}

test.each([
  ['Leadership experience', 'Developer', 'Led the migration to Linux', 'Led a migration team of four'],
  ['Du har ledelseserfaring', 'Elektriker', 'Skiftede til LED', 'Ledede et sjak'],
  ['Erfaring med projektledelse', 'Ingeniør', 'Ledede et sjak', 'Ledede et projekt om fjernvarme'],
  ['Experience in payroll', 'Clerk', "I like figures, so I'm retraining for payroll", 'Ran payroll'],
  ['Experience running a shop', 'Shop assistant', 'Served customers', 'Ran the shop on Sundays'],
  ['Du har haft ansvar for indkøb', 'Kontorelev', 'Var med til indkøb', 'Stod for indkøb'],
  ['Erfaring med fortoldning', 'Speditør', 'Fortoldning klares af en anden afdeling', 'Klarer fortoldning'],
  ['Erfaring med markedsføring', 'Frisør', 'Ejeren står for markedsføring', 'Står for markedsføring'],
  ['Experience testing circuits', 'Fitter', 'Watched the electricians test circuits', 'Tested circuits'],
  ['Erfaring med løn', 'Sekretær', 'Sendte timesedler til løn', 'Sendte lønsedler ud'],
  ['Experience carrying out repairs', 'Clerk', 'Ordered repairs', 'Ordered parts and did repairs'],
  ['Erfaring med undervisning', 'Sekretær', 'Deltog i undervisning i GDPR', 'Underviste i GDPR'],
  ['Experience training others', 'Fitter', 'Trained by Otis', 'Trained two fitters'],
  ['Experience in the hotel industry', 'Fitter', 'Repaired lifts in hotels', 'Worked in hotels'],
  ['Erfaring med implementering af Navision', 'Speditør', 'Bruger Navision', 'Indførte Navision'],
  ['Experience performing surgery', 'Nurse', 'Assisted the vet in surgery', 'Performed minor surgery'],
  ['Erfaring med salg af pumper', 'Montør', 'Sælger ventiler. Reparerer pumper.', 'Sælger pumper'],
  ['Erfaring med udvikling af bremser', 'Mekaniker', 'Skifter koblinger og bremser', 'Konstruerer bremser'],
  ['Experience drafting contracts', 'Clerk', 'Checked contracts', 'Wrote contracts'],
  ['Du kan køre traktor', 'Mekaniker', 'Skiftede dæk på traktorer', 'Kørte traktor'],
  ['Experience as a head brewer', 'Brewer', 'Report to the head brewer', 'Worked as head brewer'],
  ['Experience working in a pub', 'Brewer', 'Deliver to a pub', 'Served beer in a pub'],
  ['Insurance experience', 'Fitter', 'Liaised with the insurance surveyor', 'Sold insurance'],
  ['Experience organising events', 'Clerk', 'Stayed organised at events', 'Organised events'],
])('"%s" is not met by a %s with "%s", but with "%s"', (requirement, role, near, real) => {
  expect(matchOf(requirement, holding(role, near)).status).not.toBe('met');
  expect(matchOf(requirement, holding(role, real)).status).toBe('met');
});

test.each([
  ["Electrician's Mate", 'partial'],
  ['Elektrikerlærling', 'partial'],
  ['Industrial electrician', 'met'],
])('the title "%s" makes experience as an electrician %s', (role, expected) => {
  expect(matchOf('Experience as an electrician', holding(role, '')).status).toBe(expected);
});

test.each([
  ['turistniveau', 'missing'],
  ['a few phrases', 'missing'],
  ['læser, men taler ikke', 'partial'],
  ['taler og læser', 'met'],
])('the level "%s" makes working Spanish %s', (level, expected) => {
  const profile = withAnswer(BOOKKEEPER, { place: 'language', text: 'Spansk', level });
  expect(matchOf('Du taler spansk', profile).status).toBe(expected);
});

test.each([
  ['First aid at work', 'partial'],
  ['Advanced first aid', 'met'],
])('the certificate "%s" makes the advanced grade %s', (text, expected) => {
  const profile = withAnswer(BOOKKEEPER, { place: 'certificate', text, level: '' });
  expect(matchOf('Advanced first aid certificate', profile).status).toBe(expected);
});

test.each(['Kørekort: planlagt til foråret', 'Provisional driving licence', 'Kørekort: er i gang'])(
  '"%s" is not a driving licence',
  (text) => {
    const profile = withAnswer({ ...BOOKKEEPER, items: [] }, { place: 'certificate', text, level: '' });
    expect(matchOf('Full driving licence', profile).status).toBe('missing');
  },
);

test.each([
  ['HCPC registered physiotherapist', 'met'],
  ['HCPC registered dietitian', 'missing'],
])('a registration covers only the educated profession: "%s" is %s', (requirement, expected) => {
  const education = [{ ...BOOKKEEPER.education[0], degree: 'BSc Physiotherapy', endDate: '2018' }];
  const answer = { place: 'certificate', text: 'Registration with the HCPC', level: '' };
  expect(matchOf(requirement, withAnswer({ ...BOOKKEEPER, education }, answer)).status).toBe(expected);
});

test('teaching students does not make one a student', () => {
  expect(matchOf('Du er studerende', holding('Lektor', 'Underviser studerende')).status).toBe('missing');
});

test.each([
  ['Du har en diplomuddannelse', 'Diplommodul i ledelse'],
  ['Du er uddannet datamatiker', 'Azure Certified Developer'],
])('"%s" is only partly met by the lesser paper "%s"', (requirement, text) => {
  const profile = withAnswer(holding('Bogholder', ''), { place: 'certificate', text, level: '' });
  expect(matchOf(requirement, profile).status).toBe('partial');
});

test('the user’s own word settles what is relevant', () => {
  const profile = withAnswer(BOOKKEEPER, { place: 'skill', text: '8 års relevant erfaring', level: '' });
  expect(matchOf('Mindst 5 års relevant erfaring', profile).status).toBe('met');
});

test('the evidence is the profile’s own line, with its job', () => {
  expect(matchOf('VAT reporting').evidence).toEqual([
    {
      text: 'Indberetter moms.',
      label: 'Bogholder, Kran & Holm A/S',
      section: 'experience',
      entryId: 'record-1',
    },
  ]);
});

test('the years go on counting while the app stays open', () => {
  const statusOn = (today: string) => matchOf('7 års erfaring med løn', BOOKKEEPER, today).status;
  expect([statusOn(TODAY), statusOn('2027-03-01')]).toEqual(['partial', 'met']);
});

test('the count leaves out personal qualities', () => {
  const matches = matchRequirements(
    ['Excel', 'Flydende engelsk', 'Salesforce', 'Du er fleksibel'],
    BOOKKEEPER,
    TODAY,
  );
  expect(tally(matches)).toEqual({ met: 1, total: 3, fit: 'fair' });
});

test.each([
  ['Erfaring med told', { place: 'record-1', text: 'Fortoldede varer fra Norge', level: '' }],
  ['Erfaring med told', { place: 'a deleted job', text: 'Told', level: '' }],
  ['Forklift licence', { place: 'certificate', text: 'Truckcertifikat', level: '' }],
  ['Du taler tysk', { place: 'language', text: 'tysk', level: 'flydende' }],
])('an answer fills the gap "%s"', (requirement, answer) => {
  expect(matchOf(requirement).status).toBe('missing');
  expect(matchOf(requirement, withAnswer(BOOKKEEPER, answer)).status).toBe('met');
});

test('an answer that its place has no room for is refused', () => {
  const full = { ...BOOKKEEPER.experience[0], achievements: Array(LIMITS.achievements).fill('x') };
  const form = gapAnswerForm({ ...BOOKKEEPER, experience: [full] });
  const errorOf = (place: string, text: string) =>
    form.safeParse({ place, text, level: '' }).error?.issues[0].message;
  expect(errorOf(full.id, 'Told')).toBe(`tooMany:${LIMITS.achievements}`);
  expect(errorOf('skill', 'x'.repeat(LIMITS.name + 1))).toBe(`tooLong:${LIMITS.name}`);
});
