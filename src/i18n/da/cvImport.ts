import type { cvImport as english } from '../en/cvImport';

export const cvImport: typeof english = {
  title: 'Importér dit CV',
  intro:
    'Lapel udfylder din profil ud fra det CV, du allerede har. Det er gratis, og du ser alt igennem, før det bliver gemt.',
  file: {
    tab: 'Fil',
    title: 'Dit CV som fil',
    formats:
      'PDF, Word, tekst, JSON Resume eller LinkedIn-eksport. Højst {{megabytes}} MB og {{pages}} sider.',
    choose: 'Vælg en fil',
    reading: 'Læser {{name}}',
    privacy:
      'PDF- og Word-filer sendes til Lapels server for at blive læst og bliver ikke gemt. Andre filer læses på denne enhed. Der bruges ikke AI.',
    linkedInTitle: 'Ligger dit CV på LinkedIn?',
    linkedIn:
      'Gem din profil som PDF derinde, eller hent dine data under Indstillinger, Databeskyttelse, og vælg zip-filen her.',
  },
  paste: {
    tab: 'Indsæt tekst',
    label: 'Teksten fra dit CV',
    hint: 'Tag overskrifterne med, fx Erhvervserfaring og Uddannelse. Teksten læses på denne enhed.',
    read: 'Læs teksten',
  },
  review: {
    title: 'Tjek det, vi fandt',
    intro: 'Fravælg det, du ikke vil have med, og ret det, der er læst forkert. Intet er gemt endnu.',
    known_one: '{{count}} oplysning står allerede i din profil og tilføjes ikke igen.',
    known_other: '{{count}} oplysninger står allerede i din profil og tilføjes ikke igen.',
    nothingNew: 'Din profil har allerede alt det, vi fandt.',
    noHistory:
      'Vi fandt hverken job eller uddannelser. Tilføj dem fra teksten nedenfor, eller prøv en anden fil.',
    waiting: 'Du kan gemme, når din profil er hentet. Det kræver forbindelse.',
    save: 'Gem i profilen',
    saved: 'Din profil er opdateret',
    tickAll: 'Vælg alle',
    untickAll: 'Fravælg alle',
    showAll: 'Vis alle {{count}}',
    correct: 'Ret {{name}}',
    achievements_one: '{{count}} resultat',
    achievements_other: '{{count}} resultater',
    swap: 'Byt stilling og arbejdsgiver',
    incomplete: 'Der mangler noget',
  },
  fields: {
    fullName: 'Navn',
    email: 'E-mail',
    phone: 'Telefon',
    location: 'By eller adresse',
    headline: 'Overskrift',
    summary: 'Profiltekst',
  },
  standings: {
    fuller: 'Udfylder tomme felter',
    different: 'Vælg for at opdatere',
    similar: 'Måske en dublet',
    stored: 'I din profil: {{value}}',
    replacesDescription: 'Erstatter din beskrivelse: {{value}}',
  },
  unplaced: {
    title: 'Tekst, vi ikke kunne placere',
    intro: 'Den bliver kun gemt, hvis du tilføjer den.',
    add: 'Føj til profilen: {{text}}',
    addAs: 'Hvor hører det til?',
    copy: 'Kopiér',
  },
  ai: {
    title: 'Ser det forkert ud?',
    offer: 'En AI-model er ofte bedre til et usædvanligt layout. Det er gratis {{limit}} gange om dagen.',
    sends:
      'Teksten i dit CV sendes til {{provider}}, også dit navn. E-mailadresser, telefonnumre og CPR-numre fjernes først.',
    read: 'Læs det med AI',
    needsConsent: 'Det kræver dit samtykke til brug af AI.',
    consent: 'Se samtykket',
    done: 'Læst med AI. Alt, der ikke står i dit CV, er udeladt.',
    undo: 'Brug den første læsning',
  },
  export: {
    title: 'Eksportér som JSON Resume',
    description: 'En kopi af din profil, som andre CV-værktøjer kan læse',
    failed: 'Filen kunne ikke deles. Prøv igen.',
  },
  failures: {
    empty: 'Der er ingen tekst at læse. Vælg dit CV som fil, eller indsæt teksten.',
    no_text:
      'Der er ingen tekst i filen, så den er nok scannet. Vælg den oprindelige PDF- eller Word-fil, eller indsæt teksten.',
    picture:
      'Det er et billede. Vælg dit CV som PDF- eller Word-fil, eller kopiér teksten fra billedet, og indsæt den.',
    password: 'Filen er beskyttet med en adgangskode. Gem en kopi uden kode, eller indsæt teksten.',
    old_word: 'Det er en gammel Word-fil (.doc). Gem den som .docx eller PDF, og vælg den nye fil.',
    damaged: 'Filen er beskadiget og kan ikke åbnes. Gem eller hent den igen, eller indsæt teksten.',
    unsupported:
      'Lapel kan ikke læse den slags filer. Gem dit CV som PDF eller Word (.docx), eller indsæt teksten.',
    not_utf8:
      'Tekstfilen er ikke gemt som UTF-8, så bogstaver som æ, ø og å ville gå tabt. Indsæt teksten i stedet.',
    not_json_resume: 'Indholdet er ikke i formatet JSON Resume. Eksportér dit CV som JSON Resume eller PDF.',
    too_large:
      'Filen fylder over {{megabytes}} MB. Gem den uden billeder, eller indsæt teksten. Fra LinkedIn skal du kun hente dine profildata.',
    too_many_pages: 'Filen har over {{pages}} sider. Gem kun selve CV’et, uden bilag.',
    too_much_text:
      'Der er langt mere indhold end i et CV. Brug kun selve CV’et, uden bilag og på højst {{characters}} tegn.',
    unpacks_too_large:
      'Filen fylder langt mere end et CV, når den pakkes ud. Gem dit CV som PDF, eller indsæt teksten.',
    no_consent: 'Intet er sendt, for dit samtykke til brug af AI mangler. Giv det under Indstillinger.',
    ai_limit: 'Du har brugt dagens {{limit}} AI-læsninger. Ret oplysningerne her, eller prøv igen i morgen.',
    ai_busy: 'AI-læsning har nået grænsen for i dag. Ret oplysningerne her, eller prøv igen i morgen.',
    model: 'AI-modellen kunne ikke læse dit CV. Ret oplysningerne her, eller prøv igen.',
  },
};
