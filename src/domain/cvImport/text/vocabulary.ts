import { alternatives, anyWord } from './words';

/** Danish joins its words, so "butikschef" and "Rigshospitalet" are known by how they end. */
function endings(patterns: string): string {
  return `\\p{L}{0,30}(?:${alternatives(patterns)})`;
}

/** The nouns that job titles are built on. They are hints: a CV's layout decides where they are silent. */
export const TITLE = anyWord(`
  engineer developer manager director analyst consultant specialist assistant associate intern(?:ship)? trainee apprentice officer
  lead leader head chief president vp ceo cto cfo coo cio cmo founder cofounder owner partner principal executive
  coordinator administrator supervisor architect designer scientist researcher fellow professor lecturer teacher tutor
  instructor trainer coach mentor nurse physician doctor surgeon dentist pharmacist therapist midwife paramedic caregiver
  accountant auditor bookkeeper controller clerk secretary receptionist representative agent advis[eo]r counsell?or
  technician mechanic electrician plumber carpenter welder operator driver worker labou?rer foreman handler picker
  cashier barista bartender waiter waitress server cook baker host hostess cleaner porter attendant guard aide volunteer member
  writer copywriter editor journalist reporter producer photographer artist animator illustrator translator librarian
  programmer tester strategist planner buyer recruiter lawyer attorney solicitor paralegal counsel inspector salesperson
  freelancer contractor postdoc expert generalist marketer organi[sz]er ambassador treasurer chair captain scrum_master
  ${endings(`ologist chef leder direktør konsulent assistent medarbejder medhjælper hjælper koordinator rådgiver udvikler ingeniør
  tekniker specialist analytiker arkitekt designer manager ansvarlig sekretær sygeplejerske læge terapeut jordemoder
  pædagog lærer underviser vejleder instruktør lektor adjunkt forsker elev lærling praktikant vikar afløser studerende
  sælger ekspedient bogholder revisor økonom jurist advokat fuldmægtig behandler chauffør fører operatør montør mekaniker
  elektriker tømrer snedker murer maler smed svend mester formand arbejder kok tjener bager slagter frisør gartner
  planlægger indkøber disponent speditør redaktør grafiker supporter laborant psykolog træner stifter indehaver betjent
  portør vagt bud administrator receptionist analytiker bibliotekar farmaceut farmakonom inspektør opvasker omdeler
  plejer passer olog kemiker optiker diætist redder konditor kasserer mægler controller programmør journalist fotograf tolk
  oversætter tegner konstruktør installatør kontrollør svejser blikkenslager bygger landmand styrmand matros kaptajn pilot
  stewardesse sergent officer soldat præst rektor forstander bestyrer forvalter stipendiat guide`)}
  ejer pedel praktik medejer frivillig selvstændig`);

const LEGAL_FORMS =
  'a/s aps i/s p/s k/s ivs amba a\\.m\\.b\\.a inc llc llp ltd plc gmbh ag ab oy bv s\\.?a s\\.?r\\.?l pvt corp co(?!-)';
export const LEGAL_FORM = new RegExp(`^(?:${alternatives(LEGAL_FORMS)})\\.?$`, 'i');

const SCHOOLS = `universit\\p{L}{1,4} universidade? univ college school academy institute? polytechnic politecnico conservatory
  lyc[eé]e [eé]cole faculty campus dtu cbs sdu aau ruc itu kea ucl ucn vuc euc amu sosu mit eth ucla iit uc
  ${endings('skolen? schule gymnasi(?:um|et) akademi(?:et)? seminari(?:um|et) konservatori(?:um|et)')}`;
export const SCHOOL = anyWord(SCHOOLS);

export const ORGANISATION = anyWord(`${LEGAL_FORMS} ${SCHOOLS}
  company corporation limited group holdings? partners associates solutions technologies industries enterprises ventures
  labs? laborator(?:y|ies) studios? agency foundation association organi[sz]ation society council government ministry authority
  clinic centre hotel restaurant caf[eé] museum library church army navy self-employed region forsvaret
  ${endings(`kommune hospital(?:et)? sygehus(?:et)? cent(?:er|ret) hjem(?:met)? klinik(?:ken)? apotek(?:et)? bank(?:en)? styrelsen?
  ministeriet forening(?:en)? forbund(?:et)? fond(?:en)? gruppen huset firma(?:et)? bureau(?:et)? bibliotek(?:et)?
  børnehaven? vuggestuen? forsikring`)}`);

export const DEPARTMENT = anyWord(
  `department dept division unit team office ward ${endings('afdeling(?:en)? afsnit(?:tet)? modtagelsen? kontor(?:et)? forvaltning(?:en)?')}`,
);

export const DEGREE = anyWord(`
  bachelor(?:['’]?s)? master(?:['’]?s)? doctor(?:ate)? associate degree diploma certificate major minor exchange
  ph\\.?_?d [bm]\\.?_?(?:sc|eng|tech|com|phil|fa|b\\.?a|a\\.?sc|sn) [bm]\\.?[as] [bm]\\.ed? a\\.[as] aas ll\\.?[bm] j\\.?d gcses? a-levels? hn[cd] nvq
  cand stud stx hhx htx hf hg eux eud hd ha ap student faglært udveksling\\p{L}* \\d{1,2}\\._klasse
  ${endings('bachelor kandidat(?:grad)? uddannelsen? uddannet eksamen økonom ingeniør svendebrev prøve grundforløb matiker diplom')}`);

export const EMPLOYMENT_TYPE = new RegExp(
  `^(?:${alternatives('(?:full|part)[-_]?time contract permanent temporary internship seasonal fuldtid deltid vikariat barselsvikariat studiejob fritidsjob fastansat praktik')})$`,
  'i',
);

export const LANGUAGE_NAME = anyWord(`
  danish english german french spanish italian portuguese dutch swedish norwegian finnish icelandic faroese greenlandic
  polish czech slovak hungarian romanian bulgarian greek turkish russian ukrainian lithuanian latvian estonian serbian
  croatian bosnian albanian arabic hebrew persian farsi dari kurdish somali swahili hindi urdu punjabi bengali tamil telugu
  marathi gujarati nepali chinese mandarin cantonese japanese korean vietnamese thai indonesian malay tagalog filipino catalan
  dansk engelsk tysk fransk spansk italiensk portugisisk hollandsk nederlandsk svensk norsk finsk islandsk færøsk
  grønlandsk polsk tjekkisk ungarsk rumænsk bulgarsk græsk tyrkisk russisk ukrainsk litauisk serbisk kroatisk bosnisk
  albansk arabisk hebraisk persisk kurdisk somalisk kinesisk japansk koreansk vietnamesisk tegnsprog sign_language`);

export type Field = 'title' | 'organisation';

/** The words that mark an entry's title and its organisation. */
export interface Lexicon {
  title: RegExp;
  organisation: RegExp;
  /** What a heading's only name is, where its words do not tell. */
  loneName: Field;
}

export const JOB_WORDS: Lexicon = { title: TITLE, organisation: ORGANISATION, loneName: 'title' };
export const EDUCATION_WORDS: Lexicon = { title: DEGREE, organisation: SCHOOL, loneName: 'organisation' };
