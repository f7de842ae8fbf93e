import type { Language } from '../../src/types/common';

/** A fictional, model-written ad. `markup` is how its site tells machines about it. */
export interface SampleAd {
  slug: string;
  language: Language;
  markup: 'json-ld' | 'microdata' | 'none';
  title: string;
  company: string;
  daysLeft: number;
  body: (deadline: string) => string;
}

export const SAMPLE_ADS: SampleAd[] = [
  {
    slug: 'sygeplejerske',
    language: 'da',
    markup: 'none',
    title: 'Sygeplejerske til akutteamet',
    company: 'Søndervig Kommune',
    daysLeft: 12,
    body: (deadline) => `
      <p>Vil du være med til at forebygge indlæggelser? Søndervig Kommune søger en erfaren sygeplejerske til
      akutteamet, der behandler borgere i eget hjem døgnet rundt. Vi er 14 kolleger og åbner til foråret seks akutpladser.</p>
      <h2>Dine opgaver</h2>
      <ul><li>Klinisk vurdering af borgere med akut opstået sygdom</li><li>IV-behandling og blodprøver i hjemmet</li>
      <li>Sparring med hjemmeplejen og de praktiserende læger</li></ul>
      <h2>Vi forventer, at du</h2>
      <ul><li>har dansk autorisation som sygeplejerske</li><li>har mindst to års erfaring fra en medicinsk afdeling</li>
      <li>har erfaring med vejledning af studerende</li><li>har kørekort B</li><li>er rolig og selvstændig</li></ul>
      <p>Det er en fordel, hvis du har kendskab til omsorgssystemet Cura.</p>
      <h2>Vi tilbyder</h2>
      <ul><li>Seks ugers introduktion med fast mentor</li><li>Indflydelse på din egen vagtplan</li></ul>
      <h2>Vil du vide mere?</h2>
      <p>Kontakt teamleder Birgitte Kjær på tlf. 00 00 00 00. Ansøgningsfristen er den ${deadline}.</p>`,
  },
  {
    slug: 'lagerkoordinator',
    language: 'da',
    markup: 'microdata',
    title: 'Lagerkoordinator',
    company: 'Brødrene Højgaard A/S',
    daysLeft: 3,
    body: (deadline) => `
      <p>Hos Brødrene Højgaard A/S sender vi hver dag 900 ordrer til håndværkere i hele landet. Nu flytter vi i et nyt
      højlager i Vejle, og du kommer til at planlægge dagen for et hold på otte.</p>
      <h2>Om dig</h2>
      <p>Du er uddannet lager- og logistikoperatør eller har tilsvarende erfaring. Du har truckcertifikat B og er vant
      til at arbejde i et lagerstyringssystem. Som person er du struktureret og god til at bevare overblikket.</p>
      <h2>Ansøgning</h2>
      <p>Send din ansøgning senest ${deadline}. Har du spørgsmål, kan du ringe til lagerchef Jens Aagaard på 00 00 00 00.</p>`,
  },
  {
    slug: 'backend-engineer',
    language: 'en',
    markup: 'json-ld',
    title: 'Senior Backend Engineer',
    company: 'Tidewater Grid',
    daysLeft: 21,
    body: (deadline) => `
      <p>At Tidewater Grid, we help 40,000 households use electricity when it is cleanest. Our platform steers heat
      pumps and car chargers minute by minute, and this year we open in Sweden.</p>
      <h2>What you will do</h2>
      <ul><li>Design the services that schedule every device</li><li>Share the on-call rota with five engineers</li></ul>
      <h2>What you bring</h2>
      <ul><li>5+ years of experience building backend services</li><li>Strong TypeScript and PostgreSQL skills</li>
      <li>Experience running Kubernetes in production</li><li>Fluent English</li></ul>
      <h2>Nice to have</h2>
      <ul><li>Knowledge of energy markets</li></ul>
      <h2>What we offer</h2>
      <ul><li>Six weeks of holiday and a pension</li><li>An office by the harbour in Aarhus</li></ul>
      <p>Apply by ${deadline}. For questions, contact Engineering Manager Priya Raman at priya@tidewater.example.</p>`,
  },
  {
    slug: 'marketing-coordinator',
    language: 'en',
    markup: 'none',
    title: 'Marketing Coordinator',
    company: 'Fernhill Books',
    daysLeft: 30,
    body: (deadline) => `
      <p>Fernhill Books is an independent publisher of thirty children's books a year. You will plan each launch with our
      editors, write the newsletter and look after our bookshop partners.</p>
      <p>We imagine that you have a degree in marketing or communication and two years of experience with email campaigns.
      You write clear English. Experience with Google Analytics is an advantage.</p>
      <p>We offer flexible hours and a book allowance. Please send your application no later than ${deadline}.</p>`,
  },
];
