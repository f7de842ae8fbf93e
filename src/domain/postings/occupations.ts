import { containing } from './phrases';

/** The last parts of Danish job titles, which are compounds, and the head words of English ones. */
export const OCCUPATION_WORDS = `
  ~assistent~, ~medarbejdere?, ~medhjælpere?, ~hjælpere?, ~ledere?, ~chef, ~direktør, ~konsulent(?:er)?,
  ~koordinator(?:er)?, ~rådgivere?, ~specialist(?:er|s)?, ~ingeniør(?:er)?, ~teknikere?, ~mekanikere?,
  ~elektrikere?, ~analytikere?, ~montør(?:er)?, ~operatør(?:er)?, ~chauffør(?:er)?, ~inspektør, ~instruktør,
  ~konstruktør, ~redaktør, ~installatør, frisør, ~udviklere?, ~lærere?, ~undervisere?, ~vejledere?,
  ~pædagog(?:er)?, ~psykolog(?:er)?, ~olog, ~læger?, ~plejersker?, ~terapeut(?:er)?, ~farmaceut, ~nom, ~graf,
  jordemoder, ~sekretær(?:er)?, ~behandlere?, ~bogholdere?, ~revisor, ~jurist(?:er)?, ~advokat, ~fuldmægtig,
  ~sælgere?, ~indkøbere?, ~mægler, ~planlægger, ~arkitekt(?:er)?, ~laborant(?:er)?, ~arbejdere?, ~svende?,
  ~smede?, ~tømrere?, ~snedkere?, murere?, ~malere?, ~slagtere?, ~bagere?, ~kok(?:ke)?, tjenere?, ~gartnere?,
  ~mester, ~formand, ~førere?, ~betjent, ~vagt, ~vært, ~vikar(?:er)?, ~afløsere?, ~elev, ~lærling,
  ~praktikant, ~ansvarlig, ~supporter, ~disponent, speditør, ~journalist, grafiker, optiker, kemiker, diætist,
  bibliotekar, pedel, portør, præst, ~forsker, lektor, adjunkt, ~managers?, ~engineers?, ~developers?,
  ~designers?, ~controller, assistants?, analysts?, consultants?, coordinators?, technicians?, scientists?,
  researchers?, architects?, administrators?, director, officers?, executive, lead, leader, head of,
  supervisor, advis[eo]r, associate, representative, agent, accountant, auditor, bookkeeper, clerk, counsel,
  lawyer, secretary, receptionist~, teachers?, lecturer, professor, postdoc~, ph\\.?d\\.?[- ]~, fellow,
  nurses?, physician, doctor, ~therapist, pharmacist, ~ologist, operators?, drivers?, mechanics?,
  electricians?, carpenters?, plumbers?, welders?, fitter, cooks?, waiters?, bartenders?, baristas?,
  cleaners?, housekeeper, workers?, intern, internship, trainee, apprentice, planner, buyer, recruiter,
  ~writer, editor, tester, programmer, strategist, product owner, scrum master, business partner, president,
  c[eftoi]o`;

export const OCCUPATION = containing(OCCUPATION_WORDS);
