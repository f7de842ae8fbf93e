import type { ProfileDraft } from '../../../../src/types/profile';

// Fictional and model-written.

export const BOOKKEEPER: ProfileDraft = {
  profile: {
    fullName: 'Jonas Tværby Krogh',
    email: 'jonas.krogh@example.com',
    phone: '+45 00 21 43 65',
    location: 'Odense M',
    headline: 'Bogholder',
    summary:
      'Jeg har siddet med regnskab siden 2014, mest i produktionsvirksomheder. Jeg kan godt lide, når tingene stemmer, og bliver ved, til jeg har fundet differencen. Går gerne ud i produktionen og spørger i stedet for at sende en mail.',
  },
  experience: [
    {
      role: 'Bogholder',
      employer: 'Fynsk Emballage A/S',
      startDate: '2021-04',
      endDate: null,
      description:
        'Står for finans, debitorer og kreditorer i Business Central. Ca. 900 leverandørfakturaer om måneden. Laver månedsluk, afstemninger og moms, også EU-handel. Gør materiale klar til revisor ved årsregnskabet.',
      achievements: [
        'Fik månedslukket ned fra 9 til 5 arbejdsdage med en fast tjekliste og løbende bankafstemning',
        'Ny rykkerprocedure, forfaldne tilgodehavender faldt fra 2,4 til 1,1 mio. kr.',
        'Var med til skiftet fra C5 til Business Central, hvor jeg testede kontoplan og åbningsbalance',
      ],
    },
    {
      role: 'Regnskabsassistent',
      employer: 'Munkebo Maskinfabrik ApS',
      startDate: '2016-09',
      endDate: '2021-03',
      description:
        'Kreditorbogholderi og betalinger i DKK og EUR. Afstemte lager efter optælling hvert kvartal. Hjalp med løn til 55 timelønnede i Danløn. Passede også telefonen.',
      achievements: ['Indførte elektronisk godkendelse af fakturaer'],
    },
    {
      role: 'Kontorelev',
      employer: 'Revisionshuset Langesø',
      startDate: '2014-09',
      endDate: '2016-08',
      description: 'Bogførte for omkring 20 mindre kunder i e-conomic. Indberettede moms.',
      achievements: [],
    },
    {
      role: 'Kasseassistent',
      employer: 'Dalum Købmandsgård',
      startDate: '2011',
      endDate: '2014',
      description: 'Kasse og kasseopgørelse i weekenderne.',
      achievements: [],
    },
  ],
  education: [
    {
      institution: 'Erhvervsakademi Fyn',
      degree: 'Akademiuddannelse i økonomi- og ressourcestyring',
      startDate: '2018',
      endDate: '2021',
    },
    {
      institution: 'Fyns Handelsskole',
      degree: 'Kontoruddannelse med speciale i økonomi',
      startDate: '2013',
      endDate: '2016',
    },
  ],
  items: [
    { kind: 'skill', label: 'Danløn' },
    { kind: 'skill', label: 'e-conomic' },
    { kind: 'skill', label: 'Excel', detail: 'pivottabeller og Power Query' },
    { kind: 'skill', label: 'Business Central', detail: 'superbruger' },
    { kind: 'skill', label: 'Moms og afgifter' },
    { kind: 'certificate', label: 'Kursus i moms ved udenlandshandel', detail: '2023' },
    { kind: 'language', label: 'Dansk', detail: 'modersmål' },
    { kind: 'language', label: 'Engelsk', detail: 'flydende' },
    { kind: 'language', label: 'Tysk', detail: 'lidt' },
    { kind: 'project', label: 'Kasserer i roklubben', detail: 'Regnskab og kontingent for 210 medlemmer' },
    { kind: 'link', label: 'Anbefalinger', url: 'https://example.com/jonas-krogh' },
    { kind: 'interest', label: 'Roning' },
    { kind: 'interest', label: 'Brætspil' },
  ],
};

export const CARE_ASSISTANT: ProfileDraft = {
  profile: {
    fullName: 'Rikke Østervang Holm',
    email: 'rikke.holm@example.com',
    phone: '00 87 65 43',
    location: 'Silkeborg',
    headline: 'Social- og sundhedsassistent',
    summary:
      'Uddannet assistent i 2017 og har været i ældreplejen siden 2012. Demens er mit område. Jeg er rolig, også når det brænder på, og siger tingene ligeud på en ordentlig måde.',
  },
  experience: [
    {
      role: 'Social- og sundhedsassistent',
      employer: 'Plejecenter Birkelunden',
      startDate: '2020-02',
      endDate: null,
      description:
        'Dagvagt på skærmet demensafsnit med 14 beboere. Medicindosering, sårpleje og dokumentation i Cura. Fordeler dagens opgaver mellem 6 kolleger, når teamlederen er væk, men har ikke personaleansvar. Praktikvejleder, har haft 9 elever. Holder indflytningssamtaler med pårørende.',
      achievements: [
        'Foreslog dobbeltkontrol ved dosering, og medicinfejlene på afsnittet faldt fra 11 til 4 på et år',
        'Var med i arbejdsgruppen, der indførte ugentlige beboerkonferencer',
      ],
    },
    {
      role: 'Social- og sundhedsassistent',
      employer: 'Hjemmeplejen Søhøjland',
      startDate: '2017-07',
      endDate: '2020-01',
      description:
        'Aftenrute med 20-25 besøg. Tog imod borgere efter udskrivelse og havde kontakten til læge og sygeplejerske. Hjalp planlæggeren med vagtplanen i ferierne.',
      achievements: [],
    },
    {
      role: 'Social- og sundhedshjælper',
      employer: 'Friplejehjemmet Åbrinken',
      startDate: '2012',
      endDate: '2015',
      description: 'Personlig pleje og praktisk hjælp. Stod for den ugentlige sangeftermiddag.',
      achievements: [],
    },
  ],
  education: [
    {
      institution: 'SOSU-skolen Søhøjland',
      degree: 'Social- og sundhedsassistent',
      startDate: '2015',
      endDate: '2017',
    },
    {
      institution: 'SOSU-skolen Søhøjland',
      degree: 'Social- og sundhedshjælper',
      startDate: '2011',
      endDate: '2012',
    },
  ],
  items: [
    { kind: 'skill', label: 'Forflytning' },
    { kind: 'skill', label: 'Medicinhåndtering' },
    { kind: 'skill', label: 'Personcentreret omsorg' },
    { kind: 'skill', label: 'Cura', detail: 'superbruger' },
    { kind: 'certificate', label: 'Kørekort B' },
    { kind: 'certificate', label: 'Praktikvejlederkursus', detail: '2021' },
    { kind: 'certificate', label: 'Marte Meo, grundkursus', detail: '2023' },
    { kind: 'language', label: 'Dansk', detail: 'modersmål' },
    { kind: 'interest', label: 'Korsang' },
    { kind: 'interest', label: 'Vinterbadning' },
  ],
};
