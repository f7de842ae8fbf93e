import type { Language } from '../../src/types/common';
import type { ProfileDraft } from '../../src/types/profile';

/** Fictional and model-written. */
export const SAMPLE_PROFILES: Record<Language, ProfileDraft> = {
  da: {
    profile: {
      fullName: 'Signe Bækgaard Møller',
      email: 'signe@example.com',
      phone: '+45 00 11 22 33',
      location: 'Aarhus N',
      headline: 'Logistikkoordinator',
      summary:
        'Jeg har arbejdet med transport og lager siden 2016 og planlægger i dag distribution af fødevarer til hele Norden. Jeg holder hovedet koldt, når en bil er forsinket, og ringer hellere til kunden en gang for meget. Mine kolleger kommer til mig, når tallene skal gå op.',
    },
    experience: [
      {
        role: 'Logistikkoordinator',
        employer: 'Lyngdal Fødevarer A/S',
        startDate: '2022-03',
        endDate: null,
        description:
          'Planlægger køletransport til 140 kunder i Danmark, Sverige og Norge. Opretter ordrer og følger op på leverancer i Business Central. Har den daglige kontakt med vognmænd og produktion.',
        achievements: [
          'Sænkede fragtomkostningerne med 12 % ved at samle ruter i Jylland',
          'Byggede en rapport over leveringssikkerhed i Power BI, som ledelsen bruger hver uge',
          'Oplærte tre nye kolleger',
        ],
      },
      {
        role: 'Speditør',
        employer: 'Kattegat Spedition ApS',
        startDate: '2018-08',
        endDate: '2022-02',
        description:
          'Bookede vej- og søfragt for eksportkunder. Udarbejdede tolddokumenter til Norge og Storbritannien. Behandlede reklamationer og transportskader.',
        achievements: ['Var med til at indføre digitale fragtbreve'],
      },
      {
        role: 'Speditørelev',
        employer: 'Østjysk Fragtcentral',
        startDate: '2016-08',
        endDate: '2018-07',
        description: 'Fakturerede stykgods og tog imod kundernes bestillinger. Hjalp med lageroptælling.',
        achievements: [],
      },
    ],
    education: [
      {
        institution: 'Erhvervsakademi Østjylland',
        degree: 'Akademiuddannelse i international transport og logistik',
        startDate: '2020',
        endDate: '2023',
      },
      {
        institution: 'Gudenå Handelsskole',
        degree: 'Kontoruddannelse med speciale i spedition',
        startDate: '2015',
        endDate: '2018',
      },
    ],
    items: [
      { kind: 'skill', label: 'Ruteplanlægning' },
      { kind: 'skill', label: 'Business Central', detail: 'superbruger' },
      { kind: 'skill', label: 'Excel', detail: 'pivottabeller og opslag' },
      { kind: 'skill', label: 'Power BI' },
      { kind: 'skill', label: 'Told og Incoterms' },
      { kind: 'certificate', label: 'Kørekort B' },
      { kind: 'certificate', label: 'Farligt gods, ADR kapitel 1.3', detail: '2024' },
      { kind: 'language', label: 'Dansk', detail: 'modersmål' },
      { kind: 'language', label: 'Engelsk', detail: 'flydende' },
      { kind: 'language', label: 'Tysk', detail: 'grundlæggende' },
      {
        kind: 'project',
        label: 'Returpaller',
        detail: 'Lavede et regnskab over paller, som halverede svindet på et år',
      },
      { kind: 'link', label: 'Anbefalinger', url: 'https://example.com/signe' },
      { kind: 'interest', label: 'Havkajak' },
      { kind: 'interest', label: 'Frivillig håndboldtræner' },
    ],
  },
  en: {
    profile: {
      fullName: 'Tom Adeyemi',
      email: 'tom@example.com',
      phone: '+45 00 44 55 66',
      location: 'Valby, Copenhagen',
      headline: 'Customer Success Specialist',
      summary:
        'I have helped business customers get value from software since 2018, first in support and now in customer success. I like plain answers, tidy notes and fixing the cause of a question so that nobody has to ask it twice.',
    },
    experience: [
      {
        role: 'Customer Success Specialist',
        employer: 'Rotaly ApS',
        startDate: '2022-09',
        endDate: null,
        description:
          'Look after 65 hotel and restaurant customers of a SaaS scheduling product. Run onboarding and quarterly business reviews. Track account health and renewals in HubSpot.',
        achievements: [
          'Raised the renewal rate in my portfolio from 84% to 93% in two years',
          'Cut onboarding from six weeks to four with a new checklist and webinars',
          'Mentored two new colleagues',
        ],
      },
      {
        role: 'Support Agent',
        employer: 'Ledgerwell Ltd',
        startDate: '2018-06',
        endDate: '2022-07',
        description:
          'Answered about 45 tickets a day in Zendesk for an accounting product. Reproduced bugs with SQL queries and wrote them up for the developers.',
        achievements: ['Wrote 80 help centre articles', 'Helped move the team from email to live chat'],
      },
      {
        role: 'Receptionist',
        employer: 'The Calder Hotel',
        startDate: '2015',
        endDate: '2018',
        description: 'Checked guests in and handled complaints at weekends while studying.',
        achievements: [],
      },
    ],
    education: [
      {
        institution: 'Pennine University',
        degree: 'BA Business Management',
        startDate: '2015',
        endDate: '2018',
      },
    ],
    items: [
      { kind: 'skill', label: 'Customer onboarding' },
      { kind: 'skill', label: 'HubSpot' },
      { kind: 'skill', label: 'Zendesk' },
      { kind: 'skill', label: 'SQL', detail: 'basic queries' },
      { kind: 'certificate', label: 'ITIL 4 Foundation', detail: '2021' },
      { kind: 'language', label: 'English', detail: 'native' },
      { kind: 'language', label: 'Danish', detail: 'B1' },
      {
        kind: 'project',
        label: 'Shift Talk',
        detail: 'A monthly newsletter for 600 restaurant managers',
        url: 'https://example.com/shift-talk',
      },
      { kind: 'link', label: 'Writing samples', url: 'https://example.com/tom' },
      { kind: 'interest', label: 'Sourdough baking' },
      { kind: 'interest', label: 'Five-a-side football' },
    ],
  },
};
