import { cellOf, type Cell, type Line } from './line';
import { isPeriod } from './periods';
import { alternatives } from './words';

const label = (words: string): RegExp => new RegExp(`^(?:${alternatives(words)})(?: ?: ?|$)`, 'iu');
const LABELS = {
  title:
    label(`(?:job_)?title position role designation occupation(?:_or_position_held)? degree (?:title_of_)?qualification(?:_awarded)?
    (?:\\p{L}+_eller_)?stilling(?:sbetegnelse)? uddannelsens\\S*_betegnelse (?:job)?titel rolle uddannelse grad`),
  organisation:
    label(`company employer organi[sz]ation institution school name_and_(?:address|type)_of_[\\p{L}_]{1,60}
    virksomhed arbejds(?:giver|plads|sted) firma skole uddannelses(?:sted|institution) \\p{L}+s_navn_og_(?:adresse|type)`),
  place: label('location city sted by lokation'),
  period: label('dates? period years? duration periode år(?:stal)? dato tidsrum'),
  detail:
    label(`(?:main_activities_and_|key_)?responsibilities (?:key_)?achievements(?:/tasks)? duties tasks description
    type_of_business_or_sector virksomhedstype_eller_sektor principal_subjects[^:]{0,40}
    (?:primære_|vigtigste_)?(?:arbejds)?opgaver(?:_og_ansvar\\p{L}*)? ansvar(?:sområder)? resultater beskrivelse`),
};
export type Label = keyof typeof LABELS;

function labelOf(text: string): Label | undefined {
  return (Object.keys(LABELS) as Label[]).find((name) => LABELS[name].test(text));
}

/** Takes a label such as "Stilling:" off the start of a line, and says which it was. */
export function withoutLabel(line: Line): { cells: Cell[]; name?: Label } {
  const [first, ...rest] = line.cells;
  const name = labelOf(first?.text ?? '');
  if (!first || !name) return { cells: line.cells };
  const value = first.text.replace(LABELS[name], '');
  if (value) return { name, cells: [cellOf([value], first), ...rest] };
  const isTableHead = rest.some((cell) => labelOf(cell.text));
  // A lone "Duties:" says nothing, but it ends the heading above it.
  if (name === 'detail' && rest.length === 0) return { name, cells: [cellOf([])] };
  if (isTableHead || (rest.length === 0 && first.text.endsWith(':'))) return { cells: [] };
  return rest.length === 1 && (name === 'period' || !isPeriod(rest[0]?.text ?? ''))
    ? { name, cells: rest }
    : { cells: line.cells };
}
