import type { Language } from '../../src/types/common';
import type { JobStatus } from '../../src/types/job';

export interface SampleJob {
  title: string;
  company: string;
  text: string;
  status?: JobStatus;
  daysToDeadline?: number;
}

/** Fictional and model-written. */
export const SAMPLE_JOBS: Record<Language, [SampleJob, ...SampleJob[]]> = {
  da: [
    {
      title: 'Transportplanlægger',
      company: 'Grønhøj Mejeri',
      daysToDeadline: 3,
      text: `Grønhøj Mejeri laver økologisk ost af mælk fra 38 gårde på Djursland. Til foråret åbner vi et nyt kølelager i Randers og begynder at eksportere til Tyskland. Derfor søger vi en transportplanlægger.

Dine opgaver
- Planlægge den daglige distribution til detailkæder og eksportkunder
- Følge op på leveringssikkerhed og fragtomkostninger
- Være bindeled mellem produktion, lager og vognmænd

Vi forventer, at du
- har mindst 3 års erfaring med logistik eller spedition
- har erfaring med køletransport
- er rutineret i Excel og Business Central
- har kendskab til tolddokumenter
- har erfaring med udbud og kontraktforhandling
- taler og skriver tysk på højt niveau
- er struktureret og har godt humør

Vi tilbyder pension, sundhedsforsikring og en hjemmearbejdsdag om ugen. Har du spørgsmål, så kontakt logistikchef Karen Mølgaard.`,
    },
    {
      title: 'Teamleder til distribution',
      company: 'Søby Byggecenter A/S',
      status: 'applying',
      daysToDeadline: 16,
      text: `Søby Byggecenter leverer materialer til håndværkere i hele Østjylland, og vi lover levering inden klokken syv næste morgen. Vi søger en teamleder til vores kørselskontor med fem medarbejdere.

Om dig
- Du har erfaring med ruteplanlægning
- Du har erfaring med personaleledelse
- Du kan bygge rapporter i Power BI
- Du har kørekort B
- Du har truckcertifikat

Vi tilbyder en fast stilling på 37 timer og gode kolleger i en familieejet virksomhed.`,
    },
    {
      title: 'Eksportkoordinator',
      company: 'Åkande Møbler',
      status: 'applied',
      text: `Åkande Møbler tegner og bygger spiseborde i massiv eg og sælger dem i 14 lande. Vores eksport til Norge vokser, og vi søger en eksportkoordinator, der følger ordren hele vejen ud til forhandleren.

Kvalifikationer
- Uddannelse inden for spedition eller handel
- Erfaring med søfragt og Incoterms
- Flydende engelsk i skrift og tale
- Erfaring med reklamationer

Vi tilbyder frokostordning og fleksible mødetider i vores værksted i Ry.`,
    },
  ],
  en: [
    {
      title: 'Customer Success Manager',
      company: 'Nordlys Booking',
      daysToDeadline: 3,
      text: `Nordlys Booking makes the reservation system behind 900 independent hotels in the Nordics. This year we are launching in the UK, and we need a Customer Success Manager to make our first British customers stay.

What you will do
- Own onboarding and renewals for a portfolio of hotels
- Run business reviews and spot churn risk early
- Bring customer feedback to the product team

What we are looking for
- 3+ years of experience in customer success or account management
- Experience with SaaS onboarding
- Confident with HubSpot or a similar CRM
- Fluent English
- Experience with contract negotiation and upselling
- Fluent Danish is a plus
- You are curious and a good listener

We offer a pension, six weeks of holiday and an office by the harbour. For questions, contact Freja Lind, Head of Customers.`,
    },
    {
      title: 'Support Team Lead',
      company: 'Tørring Payments',
      status: 'applying',
      daysToDeadline: 16,
      text: `Tørring Payments runs card terminals for 12,000 small shops. When a terminal is down, a shop cannot sell, so we answer the phone within a minute. We are hiring a lead for our support team of eight.

Requirements
- Experience in technical support
- Experience managing a team
- Good knowledge of Zendesk
- ITIL certification
- Able to write SQL queries

We offer flexible hours, a training budget and lunch every day.`,
    },
    {
      title: 'Onboarding Consultant',
      company: 'Harbourline Software',
      status: 'applied',
      text: `Harbourline Software builds stock control for restaurant kitchens, so that less food ends up in the bin. We are looking for an Onboarding Consultant to take new restaurants from contract to first stock count.

About you
- A bachelor's degree in business or similar
- Experience with customer onboarding and webinars
- Experience from hotels or restaurants
- A driving licence

We offer a company bicycle and two days a week at home.`,
    },
  ],
};
