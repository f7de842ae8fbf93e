import type { Ad } from './ad';

// Fictional and model-written.

export const WINDOW_MAKER: Ad = {
  title: 'Bogholder',
  company: 'Højmark Vinduer A/S',
  contactPerson: 'Lene Skovbo',
  text: `Erfaren bogholder til produktionsvirksomhed i vækst

Højmark Vinduer A/S bygger trævinduer til fredede og bevaringsværdige huse. Vi er 85 medarbejdere på fabrikken i Ringe, og hvert vindue laves efter mål. Sidste år begyndte vi at sælge til Nordtyskland, og eksporten udgør allerede en femtedel af omsætningen. Væksten betyder, at ledelsen har brug for månedstallene tidligere, end vi kan levere dem i dag.

Du bliver en del af en økonomiafdeling på tre og refererer til økonomichefen.

Dine opgaver:
- Finansbogføring, månedsafslutning og balanceafstemninger
- Debitorstyring og opfølgning på udeståender
- Momsindberetning, herunder salg til udlandet
- Lagerafstemning i samarbejde med værkførerne
- Forberedelse af årsregnskab og revision

Vi forventer, at du:
* har en regnskabsmæssig uddannelse og mindst fem års erfaring
* har erfaring fra en produktionsvirksomhed
* er rutineret bruger af Business Central og Excel
* har styr på moms ved EU-handel
* gerne har erfaring med koncernregnskab
* er grundig og kan tale med både snedkere og revisorer

Vi tilbyder en fast stilling på 37 timer med pension, sundhedsforsikring og frokostordning. Vi spiser sammen hver dag, kontor og værksted.

Du er velkommen til at kontakte økonomichef Lene Skovbo på 00 12 12 12. Ansøgningsfristen er den 24. januar.`,
};

export const INVOICE_SOFTWARE: Ad = {
  title: 'Onboarding Consultant',
  company: 'Bilagsbro',
  contactPerson: null,
  text: `Kan du regnskab, og vil du hjælpe andre bogholdere?

Bilagsbro laver software, der læser leverandørfakturaer og sender dem til godkendelse. Vores 600 kunder er især mindre produktionsvirksomheder i Danmark og Sverige. Vi ansætter bogholdere som konsulenter, fordi kunderne skal møde en, der selv har prøvet at lukke en måned. Vi er 40 kolleger fra 11 lande, så send din ansøgning på engelsk.

Dine opgaver:
- Sætte nye kunder op og teste integrationen til deres økonomisystem
- Kortlægge kundens fakturaflow og foreslå enklere arbejdsgange
- Undervise kundens bogholderi online
- Give udviklerne besked om, hvad kunderne mangler

Det har du med:
* Praktisk erfaring med kreditorbogholderi
* Kendskab til Business Central eller e-conomic
* Erfaring fra et systemskifte eller en digitalisering af arbejdsgange
* Flydende dansk og engelsk
* Erfaring med undervisning er en fordel

Vi tilbyder to hjemmearbejdsdage om ugen og et kontor ved havnen i Odense. Samtaler afholdes løbende.`,
};

export const CARE_HOME: Ad = {
  title: 'Teamkoordinator',
  company: 'Demenshuset Solsikken',
  contactPerson: 'Birgitte Lundø',
  text: `Teamkoordinator til nyt hus for yngre med demens

Demenshuset Solsikken er et selvejende plejehjem med 48 boliger. Til maj åbner vi et nyt hus med 12 boliger til yngre mennesker med demens. Mange af de nye beboere har ægtefæller i arbejde og hjemmeboende børn, så vi ser familien som en del af hverdagen. Vi arbejder ud fra personcentreret omsorg. Vores værdier er nærvær, respekt og livsglæde.

Som teamkoordinator er du halvdelen af tiden i plejen og bruger resten på at få hverdagen til at hænge sammen.

Du skal:
- koordinere den daglige opgavefordeling i et team på ti
- lægge vagtplan sammen med forstanderen
- sikre kvaliteten i medicinhåndtering og dokumentation
- lede beboerkonferencer og introducere nye kolleger
- stå for samarbejdet med de pårørende

Vi søger dig, der:
* er autoriseret social- og sundhedsassistent eller sygeplejerske
* har flere års erfaring med demens
* har erfaring med koordinering eller ledelse
* er sikker i Cura
* kan vejlede elever og kolleger
* bevarer roen i svære situationer

Vi tilbyder supervision hver måned og mulighed for en akademiuddannelse i ledelse. Løn efter gældende overenskomst. Vi indhenter straffeattest. Yderligere oplysninger hos forstander Birgitte Lundø.`,
};

export const SCHOOL_KITCHEN: Ad = {
  title: 'Køkkenleder',
  company: 'Strandeng Gymnasium',
  contactPerson: null,
  text: `Køkkenleder til vores egen kantine

Til august hjemtager Strandeng Gymnasium kantinen efter ti år med ekstern leverandør. Vi vil lave grøn mad fra bunden til 750 elever, og et måltid må højst koste 35 kr. Vores mål er Det Økologiske Spisemærke i sølv inden for to år. I dag går mange elever i supermarkedet i frikvarteret, og dem vil vi gerne vinde tilbage.

Du får ansvar for:
- menuplanlægning, indkøb og kantinens budget
- daglig ledelse af tre medarbejdere og en elev
- egenkontrol og allergenmærkning
- at holde madspildet nede

Vi forventer, at du:
* er uddannet kok eller ernæringsassistent
* har erfaring med at lave mad til mange
* er stærk i det grønne køkken og kender til økologi
* kan kalkulere retter og styre vareforbrug
* gerne har ledelseserfaring
* taler dansk

Vi tilbyder dagarbejde, fri i weekenderne og et nyt køkken. Send din ansøgning senest 1. februar.`,
};
