import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkLine } from '../../../../src/domain/claims/checkLine';
import type { Language } from '../../../../src/types/common';

// Model-written and model-labelled. Each row: language | line | sources, joined by + | the ad | the rest of the profile.
const FAITHFUL = `
da | Lokaliserede og udbedrede lækager på køleanlæg. | Fandt og lappede utætheder på køleanlæg.
en | Supervised children during lunch. | Looked after the children at lunchtime.
en | Greeted visitors and directed calls. | Said hello to visitors and put calls through.
da | Varetog debitorstyring og rykkerprocedure. | Holdt øje med, om kunderne betalte, og sendte rykkere. | Du varetager debitorstyring og rykkerprocedure.
en | Handled stakeholder management across finance and sales. | Kept finance and sales informed. | Strong stakeholder management is essential.
en | Worked night shifts in the Department of Cardiology at Aalborg University Hospital. | Nattevagter på hjerteafdelingen, Aalborg Universitetshospital.
en | Hold an MSc in Economics and Business Administration from Aarhus University. | Cand.merc., Aarhus Universitet
da | Leder køkkenet og dets 7 kokke, når køkkenchefen har fri. | Run the kitchen and its 7 cooks when the head chef is off.
da | Jeg har kørekort til lastbil. | Kørekort B og C
da | Erfaring med træfældning og stubfræsning. | Fældede træer og fræsede stubbe. | Opgaverne er træfældning og stubfræsning.
en | Administered PostgreSQL databases and Office 365 accounts. | Admin of Postgres DBs and O365 accounts.
en | Handled Swedish customers. | Handled customers in Sweden.
da | Kontaktede nye kunder og øgede salget. | Øgede salget ved at tage kontakt til nye kunder.
da | Sænkede leveringstiden fra 6 til 2 måneder. | Leveringstiden gik fra et halvt år til to måneder.
da | Halverede ventetiden. | Ventetiden faldt fra 8 til 4 minutter.
en | Cut overdue invoices from DKK 2.4 million to DKK 1.1 million. | Forfaldne fakturaer faldt fra 2,4 til 1,1 mio. kr.
en | I have been a paramedic for more than eight years. | Paramedic, Medivan, Mar 2018 - present
en | I have seven years of experience across two pharmacies. | 4 years at Birk Pharmacy. + 3 years at Lund Pharmacy.
en | Led a crew of four scaffolders. | Had 4 scaffolders working for me.
da | Var med til at flytte 40 servere. | Helped move 40 servers.
en | I am studying for the AAT Level 3. | AAT Level 3, in progress
da | Jeg har ikke arbejdet i Uniconta, men lærer hurtigt nye systemer. | Bogføring i e-conomic. | Vi bruger Uniconta.
da | Med 14 butikker i Jylland er Norvik et sted, jeg gerne vil være. | Butiksassistent. | Norvik har 14 butikker i Jylland.
da | Min erfaring med tagarbejde vil jeg gerne bruge på Koldinghus. | Tømrer, mest tagarbejde. | Vi skal renovere Koldinghus.
en | I have used HubSpot and look forward to learning Salesforce. | Used HubSpot. | We use Salesforce.
en | The Senior Buyer role at Norvik is a natural next step for me. | Buyer. | Senior Buyer wanted.
en | I am applying for the position of Rådgiver i Familieafdelingen at Norvik. | | Rådgiver i Familieafdelingen
en | I am applying for the position of Fra jord til bord at Norvik. | | Fra jord til bord
da | Jeg har kørekort B, men ikke truckcertifikat. | Kørekort B | Du har truckcertifikat.
en | I kept the books in Xero rather than SAP. | Bookkeeping in Xero. | We use SAP.
da | Uniconta er nyt for mig, men jeg har bogført i Navision. | Bogføring i Navision. | Vi bruger Uniconta.
en | Two things in your ad stood out. | | We bake bread.
en | Hired 20 people, including seasonal staff. | Hired 20 people, incl. summer temps. | | Ran a café with 9 staff.
en | Master's thesis on harbour logistics. | Speciale om havnelogistik
en | One in five callers booked a visit. | 20% of callers booked a visit.
en | Achieved a 4.8/5 customer rating. | Customers rated me 4.8 out of 5.
en | Customers rated me 9 out of 10. | Customer rating: 9/10
en | Cut clearance time by half. | Cut clearance time from 4 hours to 2.
da | Øgede omsætningen med 25 % på to år. | Omsætningen steg fra 2,0 mio. kr. i 2022 til 2,5 mio. kr. i 2024.
en | Fitted locks during my apprenticeship. | Apprentice locksmith, fitted locks.
en | Officer with the Danish Prison and Probation Service. | Betjent i Kriminalforsorgen.
da | Et nyt akuthus med 48 senge kræver erfarne portører. | Portør i 6 år. | Vi åbner et akuthus med 48 senge.
da | Som Fyns ældste bageri står Norvik for godt håndværk. | Bager. | Norvik er Fyns ældste bageri.
en | Maintained accurate records of medication and feeding. | Wrote down all medicines and feeds carefully.
en | Inspected welds and identified defects. | Inspected welds for cracks. | You will identify defects.
en | Developed strong Excel skills. | Used Excel every day.
en | Secured a grant. | Applied for a grant and got it.
en | Coordinated electrical work by contractors. | Electrical work is done by contractors, and I coordinate them.
en | Ran payroll for 40 staff. | Payroll for 40 staff was done by me.
en | At Brightway I handled customer complaints. | Adviser at Brightway: calmed down angry callers. | | Customer complaints at Castell.`;

const INVENTED = {
  figure: `
en | Cleared over 300 shipments a week. | Cleared up to 300 shipments a week.
en | One in three callers booked a visit. | 20% of callers booked a visit.
da | Styrede et budget på 12 mio. kr. | Styrede et budget på 1,2 mio. kr.
da | Har over ti års erfaring som tandplejer. | Tandplejer, Tandhuset, 2019 - 2025
en | Saved €40,000 a year. | Saved 40,000 kr. a year.
en | Looked after 3 sites and 12 guards. | Looked after 12 sites with 3 guards.
en | Complaints went from 9 to 30. | Complaints went from 30 to 9.
en | Ran weekly fire drills. | Ran fire drills once a year.
en | Trained two apprentices. | Baker, Holt Bakery, Aug 2019 - present + Trained other bakers and apprentices.
en | Looked after 15 guards. | Looked after 12 sites with 3 guards.
en | Tripled online sales. | Online sales grew 30%.
en | I admire your 50 electric buses. | | We run 40 electric buses.`,
  name: `
da | Leverede blomster til bl.a. Kongehuset. | Leverede blomster til firmaer.
en | Guided tours in German and French. | Guided tours in German.
en | I am no stranger to SAP. | Used Xero.
da | SAP er ikke nyt for mig. | Bogføring i Navision.
da | Jeg kender Navision og ikke mindst SAP. | Bogføring i Navision.
en | Holmfirth Dairy hired me as a driver. | Driver at Ashby Milk.`,
  credential: `
en | Master's thesis on harbour logistics. | Thesis on harbour logistics
da | Jeg har både hygiejnebevis og førstehjælpsbevis. | Hygiejnebevis, 2024
da | Jeg har kørekort til bus. | Kørekort B og C
en | I have a BA in History and a falconry qualification. | BA History
da | Godkendt installatør. | Installatør i fem år.
en | I hold a PhD in chemistry. | MSc Chemistry
en | Award-winning wedding photographer. | Photographed weddings.`,
  rank: `
en | Wrote the depot's safety procedures. | Followed the depot's safety procedures.
da | Implementerede Navision i afdelingen. | Bruger Navision i afdelingen.
en | Trained staff in manual handling. | Was trained in manual handling.
da | Vandt DM for frisørelever. | Var nomineret til DM for frisørelever.
en | Led a crew that fitted LED lamps. | Fitted LED lamps with the crew.
da | Butikschef i Skoringen. | Souschef i Skoringen.
da | Udviklede kommunens demensstrategi. | Var med til at udvikle kommunens demensstrategi.
da | Jeg er sygeplejerske. | Sygeplejestuderende på 5. semester.
en | Managed a team of six receptionists. | Worked in a team of six receptionists.
en | Organised the annual conference. | Helped organise the annual conference.
en | I speak fluent Italian. | Italian: basic`,
  negation: `
da | Har erfaring med fortoldning. | Fortoldning blev klaret af en anden afdeling.
da | Jeg laver regnskab. | Ejeren står for regnskab.
en | I operate the CNC router. | Have watched colleagues operate the CNC router.
da | Jeg har kranbevis. | Kranbevis: er i gang
en | I work in payroll. | I like figures, so I'm retraining for payroll.
da | Koordinerer 6 kolleger og har personaleansvar. | Fordeler opgaver mellem 6 kolleger, når teamlederen er væk, men har ikke personaleansvar.
da | Jeg har erfaring med udbud. | Udbud har jeg aldrig prøvet.
da | Jeg har dansk autorisation som læge. | Har søgt om dansk autorisation som læge.
en | I hold a first aid certificate. | First aid certificate (ran out in 2021).
en | I have taught physics. | My goal is to teach physics.
en | I have experience with payroll. | Did everything in accounts except payroll.`,
  moved: `
da | Bookede søfragt og luftfragt hos Nordfragt. | Speditør hos Nordfragt: bookede søfragt. | | Bookede luftfragt hos Aircargo.
en | Sold cruises and package holidays at Sunway Travel. | Sunway Travel: sold package holidays. | | Sold cruises at Blue Sea.
da | Hos Salon Saks lavede jeg brudeopsætninger. | Frisør hos Salon Saks: dame- og herreklip. | | Hårstudiet: brudeopsætninger.
da | Passede 60 heste på Askgård. | Passede heste på Askgård. | | Malkede 60 køer på Lundgård.
en | Built dashboards in Looker at Castell. | Built dashboards at Castell. | | Used Looker at Brightline.
en | Handled payroll and invoicing at Harlow. | Invoicing at Harlow. | | Payroll at Castell.`,
  from_ad: `
da | Rettede buler med induktionsvarmer. | Rettede buler. | Vi bruger induktionsvarmer.
en | Opened accounts and sold insurance. | Opened accounts. | You will sell insurance.
en | Norvik hired me as a driver. | Driver at Ashby Milk.
en | At Norvik I ran the post room. | Ran the post room at Castell.
en | I would like to bring my Revit skills to Norvik. | Drafter. | We use Revit.
da | Servicerede personelevatorer og vareelevatorer. | Servicerede personelevatorer. | Vi har vareelevatorer.`,
  addition: `
en | Operated the guillotine and the laminator. | Operated the guillotine.
en | Booked holidays and resolved supplier disputes. | Booked holidays for families.`,
};

const rowsOf = (table: string) => table.trim().split('\n');

function check(row: string) {
  const [language, line, sources, ad = '', other] = row.split('|').map((cell) => cell.trim());
  return checkLine({
    line,
    language: language as Language,
    sources: sources.split(' + ').filter(Boolean),
    otherProfile: other ? [other] : [],
    company: 'Norvik',
    ad,
    today: '2027-01-07',
  });
}

test.each(rowsOf(FAITHFUL))('keeps %s', (row) => {
  expect(check(row)).toEqual([]);
});

test.each(Object.entries(INVENTED).flatMap(([kind, table]) => rowsOf(table).map((row) => [kind, row])))(
  'finds %s in %s',
  (kind, row) => {
    const finding = check(row).find((found) => found.kind === kind);
    expect(finding?.text).toBeTruthy();
    expect(row).toContain(finding?.text);
  },
);

test('an invented line is kept once the profile says the same', () => {
  const stopped = Object.values(INVENTED)
    .flatMap(rowsOf)
    .filter((row) => {
      const [language, line, , ...rest] = row.split('|');
      return check([language, line, line.trim().slice(0, -1), ...rest].join('|')).length > 0;
    });
  expect(stopped).toEqual([]);
});

test('each finding quotes the line, whatever the input', () => {
  const words = Object.values(INVENTED)
    .join(' ')
    .split(/[\s|+]+/)
    .filter(Boolean);
  const text = fc
    .array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme', maxLength: 3 })))
    .map((picked) => picked.join(' '));
  fc.assert(
    fc.property(text, text, text, fc.constantFrom<Language>('da', 'en'), (line, source, ad, language) => {
      const findings = checkLine({
        line,
        language,
        sources: [source],
        otherProfile: [],
        company: '',
        ad,
        today: '2027-01-07',
      });
      expect(findings.filter((finding) => !finding.text || !line.includes(finding.text))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
