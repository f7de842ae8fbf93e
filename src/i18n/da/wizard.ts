import type { wizard as english } from '../en/wizard';

export const wizard: typeof english = {
  title: { cv: 'Målret CV', letter: 'Skriv ansøgning' },
  step: 'Trin {{step}} af {{steps}}',
  next: 'Næste',
  generate: 'Generér',
  steps: {
    sections: {
      title: 'Afsnit',
      hint: 'Det, du slår fra, kommer ikke med i CV’et og sendes ikke til AI-modellen.',
    },
    positioning: { title: 'Vinkel', hint: 'Hvordan er jobbet i forhold til dit seneste?' },
    language: { title: 'Sprog', hint: 'Din profil bliver oversat, hvor det er nødvendigt.' },
    theme: { title: 'Tema', hint: 'Du kan skifte det senere, uden at det koster noget.' },
    confirm: {
      title: 'Bekræft',
      hint: 'Hver linje tjekkes mod din profil, og du kan rette i det hele, før du eksporterer.',
    },
  },
  emptySection: 'Intet i din profil endnu',
  positionings: {
    same_level: {
      title: 'Samme niveau',
      hint: 'Du har allerede den slags job. Lægger vægt på dine resultater.',
    },
    same_field: {
      title: 'Samme fagområde',
      hint: 'En anden rolle på et område, du kender. Lægger vægt på det, du kan tage med dig.',
    },
    step_up: {
      title: 'Et skridt op',
      hint: 'En rolle med mere ansvar. Lægger vægt på det ansvar, du faktisk har haft, og pynter aldrig på en titel.',
    },
  },
  adLanguage: {
    da: 'Opslaget er på dansk. Arbejdsgivere forventer som regel en ansøgning på opslagets sprog.',
    en: 'Opslaget er på engelsk. Arbejdsgivere forventer som regel en ansøgning på opslagets sprog.',
  },
  allSections: 'Alle afsnit',
  sectionsWithout: 'Uden: {{sections}}',
  cost: 'Koster {{cost}} kreditter. Saldo {{balance}}',
  costHint: 'Du betaler først, når dokumentet er færdigt.',
  blockers: {
    offline: {
      title: 'Du er offline',
      message: 'Det kræver forbindelse at skrive. Dine valg bliver husket.',
    },
    empty_profile: {
      title: 'Tilføj først din erfaring',
      message: 'Lapel skriver kun ud fra din profil, og der er endnu ikke noget at skrive ud fra.',
      action: 'Gå til Profil',
    },
    no_name: {
      title: 'Tilføj først dit navn',
      message: 'Din profil har ikke noget navn at sætte på dokumentet.',
      action: 'Gå til Profil',
    },
    incomplete_job: {
      title: 'Udfyld først jobbet',
      message: 'Dokumentet nævner stillingen og virksomheden, og en af delene mangler.',
      action: 'Redigér job',
    },
    no_sections: {
      title: 'Intet at skrive ud fra',
      message:
        'Slå et afsnit til, der viser, hvad du kan, fx Erhvervserfaring, Uddannelse eller Kompetencer.',
    },
    no_consent: {
      title: 'Det kræver dit samtykke',
      message:
        'For at skrive sender Lapel din profil og jobopslaget til en AI-model. Intet sendes, før du siger ja.',
      action: 'Læs om samtykke',
    },
    no_credits: {
      title: 'Ikke nok kreditter',
      message: 'Dine valg er her stadig, når du kommer tilbage.',
      action: 'Gå til Kreditter',
    },
  },
  notStarted: 'Skrivningen gik ikke i gang, og du har ikke betalt noget',
};
