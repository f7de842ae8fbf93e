import { createProfileFromDraft } from '../../../../dev/logins/createProfileFromDraft';

export const TODAY = '2027-01-07';

let records = 0;

/** Fictional and model-written. */
export const BOOKKEEPER = createProfileFromDraft(
  {
    profile: {
      fullName: 'Ida Ry',
      email: '',
      phone: '',
      location: '',
      headline: 'Bogholder',
      summary: 'Har aldrig arbejdet med inkasso.',
    },
    experience: [
      {
        role: 'Bogholder',
        employer: 'Kran & Holm A/S',
        startDate: '2020-03',
        description:
          'Kreditorer og bankafstemninger i Business Central. Indberetter moms. Kører løn for 45 ansatte.',
        achievements: ['Gør materialet klar til revisor og økonomichefen'],
      },
      {
        role: 'Bogholder på deltid',
        employer: 'Vejby Kommune',
        startDate: '2019-01',
        endDate: '2022-12',
        description: 'Skrev referater til marketingafdelingen.',
        achievements: [],
      },
    ],
    education: [
      {
        degree: 'HA, bachelor i erhvervsøkonomi',
        institution: 'Fjordskolen',
        startDate: '2015',
        endDate: '2018',
      },
      { degree: 'Master i skat, forventes afsluttet 2028', institution: 'Fjordskolen', startDate: '2026' },
      { degree: 'MBA', institution: 'Fjordskolen', startDate: '2026', endDate: '2029' },
    ],
    items: [
      { kind: 'skill', label: 'Excel', detail: 'opslag og budgetter' },
      { kind: 'skill', label: 'SQL', detail: 'lidt' },
      { kind: 'certificate', label: 'Kørekort B' },
      { kind: 'certificate', label: 'Førstehjælp', detail: 'udløbet 2022' },
      { kind: 'certificate', label: 'ITIL Foundation' },
      { kind: 'language', label: 'Dansk', detail: 'modersmål' },
      { kind: 'language', label: 'Engelsk', detail: 'B2' },
      { kind: 'language', label: 'Tysk', detail: 'lidt' },
      { kind: 'language', label: 'Fransk', detail: 'ingen' },
      { kind: 'certificate', label: 'AAT Level 3' },
      { kind: 'certificate', label: 'MB-800' },
    ],
  },
  'user',
  () => `record-${++records}`,
  0,
);
