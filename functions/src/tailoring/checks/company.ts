const LEGAL_FORM =
  /\s(?:a\/s|aps|i\/s|p\/s|k\/s|a\.?m\.?b\.?a|ab|as|ltd|limited|plc|llc|llp|inc|corp|gmbh)\.?$/i;
const DEPARTMENT_OR_PLACE = /,| [-–|] | \(/;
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

export function namesCompany(text: string, company: string): boolean {
  const name = plain(spokenName(company));
  const words = ` ${plain(text)} `;
  return name !== '' && (words.includes(` ${name} `) || words.includes(` ${name}s `));
}
