const ENDS_SENTENCE = /[.!?:]["”)*]{0,2}$/;
const NARROWEST_WRAP = 38;
const WIDEST_WRAP = 135;
/** A wrapped line stops short of the margin by at most about one word. */
const LONGEST_WORD = 18;

/** Where copying lost the break before a bullet, a heading or a sentence. */
const LOST_BREAK =
  /[•●▪](?<=..)|\*(?<=[a-zæøå:.].)(?= [A-ZÆØÅ])|#(?<=[^#\n].)(?=#{1,5} )|[A-ZÆØÅ](?<=[a-zæøå]{3}[?!.].)(?=[a-zæøå]+ )/g;

/** No paragraph is this long: it is a whole ad that lost its markup, as some recruiting systems publish it. */
const SHORTEST_FLAT_TEXT = 1_200;
const FLAT_HEADING =
  / ((?:(?:Minimum|Basic|Preferred|Required|Key|Your|Job) )?(?:Qualifications|Requirements|Responsibilities|Benefits)|About [Yy]ou|Who [Yy]ou [Aa]re|What [Ww]e [Oo]ffer|(?:Learn More )?About \p{Lu}\p{L}+|Om (?:dig|os|jobbet|stillingen)|Dine? (?:kvalifikationer|opgaver|profil)|Kvalifikationer|Vi tilbyder):? (?=[\p{Lu}\d])/gu;
const FLAT_ITEM =
  / (?=\* )| (?=(?:Must|Ability|Able|Experience|Strong|Excellent|Exceptional|Proven|Demonstrated|Good|Solid|Knowledge|Familiarity|Proficien\w+|Fluen\w+|Understanding|Bachelor\S*|Master['’]s|You|We|Vi|Du|Har|Er|Kan|Erfaring|Kendskab) \p{Ll}|(?<!\b(?:least|of|over|than|with|have|for|minimum|to) )\d[\d+-]{0,4} years)(?<=[\p{Ll})] )/gu;
const FLAT_ITEM_END = /^([•*] .{20,300}?[a-zæøå]{4}[.!?]) (?=[A-ZÆØÅ])/gm;

/** The column at which a mail or a PDF broke the text, if it did: lines stop near it in mid-sentence. */
function wrapWidth(rows: string[], startsAnew: (row: string) => boolean): number | null {
  const runsOn = rows.some((row) => row !== row.toUpperCase()) ? /^\p{Ll}/u : /^\p{L}/u;
  const lengths = rows
    .filter((row, index) => {
      const next = rows[index + 1] ?? '';
      return (
        row.length > NARROWEST_WRAP - LONGEST_WORD &&
        !ENDS_SENTENCE.test(row) &&
        runsOn.test(next) &&
        !startsAnew(next)
      );
    })
    .map((row) => row.length)
    .sort((a, b) => b - a);
  const width = lengths[Math.floor(lengths.length / 10)] ?? 0;
  const nearMargin = lengths.filter((length) => length > width - LONGEST_WORD).length;
  const overMargin = rows.filter((row) => row.length > width + LONGEST_WORD && !startsAnew(row)).length;
  const isWrapped = nearMargin >= Math.max(2, lengths.length * 0.7, overMargin * 4);
  return isWrapped && width >= NARROWEST_WRAP && width <= WIDEST_WRAP ? width : null;
}

/** Joins lines that were broken only because they were full. */
export function unwrap(text: string, startsAnew: (row: string) => boolean): string {
  const rows = text.split('\n');
  const width = wrapWidth(rows, startsAnew);
  if (!width) return text;
  const continues = (previous: string, row: string): boolean => {
    if (!previous || !row || startsAnew(row) || previous.endsWith(':')) return false;
    const needed = previous.length + 1 + row.split(' ', 1).join('').length;
    if (/^\p{Lu}/u.test(row)) return needed > width * 0.95 && !ENDS_SENTENCE.test(previous);
    return needed > width * 0.85;
  };
  return rows.map((row, index) => (continues(rows[index - 1] ?? '', row) ? ' ' : '\n') + row).join('');
}

function restoreFlatText(row: string): string {
  return row
    .replace(LOST_BREAK, '\n$&')
    .replace(FLAT_HEADING, '\n\n$1\n')
    .replace(FLAT_ITEM, '\n')
    .replace(FLAT_ITEM_END, '$1\n');
}

export function restoreBreaks(text: string): string {
  return text
    .split('\n')
    .map((row) => (row.length < SHORTEST_FLAT_TEXT ? row.replace(LOST_BREAK, '\n$&') : restoreFlatText(row)))
    .join('\n');
}
