import type { account as english } from '../en/account';

export const account: typeof english = {
  privacyLink: 'Sådan bruger Lapel dine data',
  signIn: {
    title: 'Ansøgninger, du kan stå inde for',
    promise:
      'Et CV og en ansøgning til hvert job, skrevet ud fra din egen erfaring. Du kan se, hvor hver linje kommer fra.',
    email: 'E-mailadresse',
    emailHint: 'Ingen adgangskode. Er du ny, opretter vi din konto.',
    send: 'Send login-link',
    or: 'eller',
    google: 'Fortsæt med Google',
    opening: 'Logger dig ind',
    accountDeleted: 'Din konto er slettet, og der er intet tilbage af den på denne enhed.',
  },
  code: {
    title: 'Tjek din mail',
    text: 'Vi har sendt et login-link til {{email}}. Det kan bruges én gang og gælder i {{minutes}} minutter.',
    label: 'Kode fra mailen',
    hint: 'Læser du mailen på en anden enhed? Så skriv koden her.',
    incomplete: 'Koden har {{digits}} cifre',
    submit: 'Log ind',
    sendAgain: 'Send igen',
    sentAgain: 'En ny mail er på vej. Kig i din spammappe, hvis du ikke kan se den.',
    otherAddress: 'Brug en anden adresse',
  },
  failures: {
    link_invalid: 'Linket er udløbet eller allerede brugt. Bed om et nyt.',
    code_wrong: 'Koden er forkert eller udløbet. Tjek den, eller bed om en ny.',
    too_many_tries: 'For mange forkerte koder. Brug linket i mailen, eller bed om et nyt.',
  },
  consent: {
    title: 'Må Lapel skrive med AI?',
    text: 'For at skrive et CV eller en ansøgning sender Lapel tekst fra din profil og jobopslaget til en AI-model hos {{provider}}.',
    sent: {
      title: 'Det sender vi',
      text: 'De afsnit af profilen, du slår til, jobopslaget og din skriveprøve, hvis du har tilføjet en. Et CV, du importerer, sendes kun, hvis du beder AI om at læse det.',
    },
    kept: {
      title: 'Det udelader vi',
      text: 'Profilens kontaktoplysninger og foto samt alt, der ligner et CPR-nummer.',
    },
    choice: {
      title: 'Du bestemmer',
      text: 'Intet sendes, før du beder om det, og du kan trække dit samtykke tilbage under Indstillinger. Resten af Lapel virker uden.',
    },
    agree: 'Giv samtykke',
    decline: 'Ikke nu',
  },
  firstLoad: {
    loading: 'Henter din konto',
    offline:
      'Lapel skal have forbindelse første gang på en enhed. Appen fortsætter selv, når du er online igen.',
  },
  signOut: {
    action: 'Log ud',
    title: 'Log ud uden at sende dine ændringer?',
    message: 'Nogle af dine ændringer findes kun på denne enhed. Logger du ud nu, går de tabt.',
    confirm: 'Log ud alligevel',
    cancel: 'Forbliv logget ind',
  },
  crash: {
    title: 'Der opstod en fejl i Lapel',
    message: 'Det, du har gemt, er her stadig. Gå tilbage til jobtavlen, og fortsæt derfra.',
  },
};
