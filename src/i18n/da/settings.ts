import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { writing: 'Skrivning', app: 'App', about: 'Hjælp og privatliv', account: 'Konto' },
  credits: { title: 'Kreditter', balance: 'Saldo {{balance}}' },
  consent: {
    title: 'Samtykke til AI',
    on: 'Givet {{day}}. Slå fra for at trække det tilbage.',
    off: 'Slået fra. Lapel kan ikke skrive dokumenter.',
    withdrawn: 'Samtykket er trukket tilbage. Skrivning med AI er slået fra.',
  },
  language: 'Appens sprog',
  system: 'System',
  appearance: { title: 'Udseende', light: 'Lyst', dark: 'Mørkt' },
  download: {
    title: 'Hent mine data',
    text: 'Profil, job, dokumenter og kreditter i én JSON-fil',
    busy: 'Samler dine data',
  },
  deleteAccount: {
    title: 'Slet konto',
    intro: 'Kontoen for {{email}} slettes på vores servere og på dine enheder. Det kan ikke fortrydes.',
    work: {
      title: 'Dine job og dokumenter',
      text: 'Alle job, noter, CV’er, ansøgninger og gemte PDF’er. Filer, du har sendt eller gemt andre steder, bliver ikke slettet.',
    },
    profile: { title: 'Din profil', text: 'Den deles med vores andre apps og forsvinder også derfra.' },
    credits: { title: 'Dine kreditter', text: 'Ubrugte kreditter går tabt, også i vores andre apps.' },
    action: 'Slet min konto',
    question: 'Vil du slette din konto?',
    warning:
      'Dine job og dokumenter slettes, og det samme gør den profil og de kreditter, du deler med vores andre apps.',
    confirm: 'Slet for altid',
    failed: 'Vi kunne ikke bekræfte, at alt blev slettet. Tjek din forbindelse, og prøv igen.',
  },
  sync: {
    stalled: 'Serveren svarer ikke',
    oneWaiting: '1 ændring venter',
    manyWaiting: '{{number}} ændringer venter',
    oneRefused: '1 ændring kunne ikke gemmes på din konto',
    manyRefused: '{{number}} ændringer kunne ikke gemmes på din konto',
    review: 'Se mere',
    unstored: 'Lageret er fuldt. Hold Lapel åben, til dine ændringer er sendt.',
    storageFull: 'Lageret er fuldt. Ældre dokumenter kan nu kun åbnes online.',
    unreadable: 'Nogle af dine data kan ikke vises i denne version. Opdatér Lapel.',
    dismiss: 'Skjul beskeden',
  },
  unsent: {
    title: 'Ikke gemte ændringer',
    intro:
      'Serveren afviste disse ændringer, så de findes kun på denne enhed. Dine andre ændringer sendes som normalt.',
    change: 'En ændring uden tekst',
    deletion: 'En sletning',
    copy: 'Kopiér tekst',
    discardTitle: 'Vil du kassere ændringen?',
    discardMessage: 'Enheden går tilbage til det, der er gemt på din konto.',
    sending: 'Venter på serveren',
    noneTitle: 'Alt er gemt',
    noneMessage: 'Alle dine ændringer er nået frem til din konto.',
    kinds: {
      profile: 'Profil',
      experience: 'Erhvervserfaring',
      education: 'Uddannelse',
      profileItems: 'Profil',
      jobs: 'Job',
      documents: 'Dokument',
      consent: 'Samtykke til AI',
      settings: 'Indstillinger',
    },
  },
  help: {
    title: 'Hjælp',
    questions: 'Ofte stillede spørgsmål',
    more: 'Fandt du ikke svaret?',
    contact: 'Skriv til os',
    noMailApp: 'Der er ingen mailapp på enheden, så adressen er kopieret.',
    topics: {
      start: {
        question: 'Hvordan kommer jeg i gang?',
        answer:
          'Importér dit CV under Profil, eller skriv din erfaring ind. Tilføj et job på jobtavlen med et link eller opslagets tekst. Åbn så jobbet for at målrette dit CV eller skrive en ansøgning.',
      },
      truth: {
        question: 'Kan AI finde på ting om mig?',
        answer:
          'Hver linje skal bygge på din profil, og Lapel holder tal, navne, værktøjer og titler op mod det, du selv har skrevet. En linje, der ikke holder, bliver skrevet om, erstattet af dine egne ord eller udeladt. Ingen kontrol fanger alt, så læs dokumentet igennem, før du sender det.',
      },
      better: {
        question: 'Hvordan får jeg bedre dokumenter?',
        answer:
          'Giv hvert job i din profil et par konkrete resultater, gerne med tal. Åbn et job for at se de krav, din profil ikke har belæg for, og udfyld dem, du faktisk opfylder.',
      },
      cost: {
        question: 'Hvad koster det?',
        answer:
          'Hvert CV og hver ansøgning koster 0,5 kreditter, også når du får skrevet en ny udgave. Mislykkes det, betaler du ikke noget. Det er gratis at importere, redigere og eksportere.',
      },
      purchase: {
        question: 'Jeg har købt kreditter, men kan ikke se dem',
        answer:
          'Åbn Kreditter under Indstillinger, og gendan dine køb. Et køb, der blev afbrudt, sættes også ind, næste gang Lapel starter. Hvert køb sættes ind én gang.',
      },
      link: {
        question: 'Hvorfor kan et joblink ikke importeres?',
        answer:
          'Nogle sider viser kun deres opslag, når man er logget ind. Kopiér teksten, og sæt den ind i stedet. Du kan importere 10 links om dagen og indsætte så mange opslag, du vil.',
      },
      offline: {
        question: 'Virker Lapel uden internet?',
        answer:
          'Ja. Du kan læse og redigere dine job, din profil og dine dokumenter, og ændringerne sendes, når du er online igen. Det kræver forbindelse at importere links, generere og købe.',
      },
      devices: {
        question: 'Kan jeg bruge flere enheder?',
        answer:
          'Ja. Log ind med samme adresse. Ændrer du det samme job, punkt eller dokument på to enheder, før de er synkroniseret, gælder den seneste ændring.',
      },
    },
  },
  privacy: {
    title: 'Privatliv',
    intro: 'Her kan du se, hvad Lapel gemmer, og hvor det ender. Appen har hverken reklamer eller sporing.',
    account: {
      title: 'På din konto',
      text: 'Din e-mailadresse, din profil, dine job, dokumenter og indstillinger, dit samtykke og din kredithistorik gemmes hos Google Firebase. Ingen andre brugere kan læse dem. Vores andre apps bruger samme profil og kreditter, når du logger ind i dem.',
    },
    device: {
      title: 'På denne enhed',
      text: 'Lapel gemmer en kopi, så appen virker offline. Den fjernes, når du logger ud. Udløber dit login af sig selv, bliver usendte ændringer liggende, til nogen logger ind. Filer, du har delt eller hentet, bliver liggende, hvor du lagde dem.',
    },
    model: {
      title: 'Til AI-modellen, med dit samtykke',
      text: 'Når du genererer et dokument, modtager {{provider}} de afsnit af profilen, du har slået til, din skriveprøve og jobopslaget. Dine kontaktoplysninger, dit foto og dine noter udelades, ligesom alt, der ligner et CPR-nummer. Trækker du samtykket tilbage, stopper nye forespørgsler, men det, der er sendt, kan ikke kaldes tilbage.',
    },
    imports: {
      title: 'Når du importerer',
      text: 'Vores server henter de joblinks, du importerer. Et CV i PDF eller Word læses på vores server og gemmes ikke. Teksten sendes kun til modellen, hvis du beder AI om at læse den, og først når e-mailadresser, telefonnumre og CPR-numre er fjernet. Dit navn og din postadresse følger med.',
    },
    signIn: {
      title: 'Når du logger ind',
      text: 'Vores mailudbyder får din adresse for at kunne levere linket. For at forhindre misbrug tæller vi forespørgsler i cirka et døgn under et fingeraftryk af din e-mailadresse og din netværksadresse. Logger du ind med Google, får vi dit navn, din adresse og dit billede fra Google.',
    },
    purchases: {
      title: 'Når du køber kreditter',
      text: 'Apple eller Google står for betalingen. Vi ser kvitteringen, aldrig dit kort.',
    },
    crashes: {
      title: 'Hvis appen går ned',
      text: 'Sentry får en rapport med stedet i vores kode, appens version og tekniske oplysninger om enheden. Den indeholder hverken din tekst, din e-mailadresse eller din login-kode.',
    },
    deleting: {
      title: 'Når du sletter',
      text: 'Sletter du din konto, fjernes dine data og dit login. Vi beholder kun en markering af, at kontoens id er slettet, og et fingeraftryk af hvert køb med id og antal kreditter, så det ikke kan bruges to gange. Du kan hente dine data under Indstillinger først.',
    },
  },
};
