const LEGAL_FORM =
  /\s(?:a\/s|aps|i\/s|p\/s|k\/s|a\.?m\.?b\.?a|ab|as|ltd|limited|plc|llc|llp|inc|corp|gmbh)\.?$/i;
const DEPARTMENT_OR_PLACE = /,| [-–|] | \(/;
/** Nobody says these aloud: "Norvik Group Denmark" is "Norvik". */
const CORPORATE_TAIL =
  /(?: (?:group|gruppen|holdings?|koncernen|company|corporation|international|global|europe|nordics?|scandinavia|denmark|danmark|dk|uk)){1,3}$/i;
const LOWER_CASE_WORD = /(?<!\p{L})\p{Ll}+(?!\p{L})/gu;
const SMALL_WORDS = ['the', 'and', 'og'];

function plain(text: string): string {
  const words =
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? [];
  return words.filter((word) => !SMALL_WORDS.includes(word)).join(' ');
}

/** The name as one would say it: "Nordkaj Logistik" for "Nordkaj Logistik A/S, Aarhus". */
export function spokenName(company: string): string {
  return (company.split(DEPARTMENT_OR_PLACE)[0] ?? '').trim().replace(LEGAL_FORM, '').trim();
}

function holdsName(text: string, name: string): boolean {
  const words = ` ${plain(text)} `;
  return plain(name) !== '' && ['', 's'].some((ending) => words.includes(` ${plain(name)}${ending} `));
}

export function namesCompany(text: string, company: string): boolean {
  const name = spokenName(company);
  // What is left may be an everyday word, as of "Care International", so there the capitals must show.
  const capitalised = text.replace(LOWER_CASE_WORD, '');
  return (
    holdsName(text, name) ||
    (CORPORATE_TAIL.test(name) && holdsName(capitalised, name.replace(CORPORATE_TAIL, '')))
  );
}
