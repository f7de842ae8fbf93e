import { mapValues } from 'es-toolkit';
import { cellOf, type Cell, type Line } from './line';
import { isPeriod } from './periods';
import { alternatives } from './words';

const LABEL_WORDS = {
  title: `(?:job_)?title position(?:_held)? role designation occupation(?:_or_position_held)? degree
    (?:title_of_)?qualification(?:_awarded)? (?:\\p{L}{1,30}_eller_)?stilling(?:sbetegnelse)? uddannelsens\\S{0,30}_betegnelse
    (?:job)?(?:titel|funktion) ansat_som(?=:|$) rolle uddannelse grad eksamen (?:opnået_)?kvalifikation`,
  organisation: `(?:company|employer)(?:_name)? organi[sz]ation institution school university
    name_and_(?:address|type)_of_(?:employer|organi[sz]ation(?:_providing_education(?:_and_training)?)?)
    \\p{L}{1,30}s_navn_og_(?:adresse|type) virksomhed arbejds(?:giver|plads|sted) ansættelsessted ansat_(?:hos|i|ved)(?=:|$)
    firma(?:navn)? skole uddannelses(?:sted|institution)`,
  place: 'location city sted by lokation',
  period: `dates? period years? duration (?:ansættelses|uddannelses|tids)?periode år(?:stal)? dato(?:er)? tidsrum varighed`,
  detail: `(?:main_activities_and_|key_)?responsibilities (?:key_)?achievements(?:/tasks)? duties tasks description
    type_of_business_or_sector virksomhedstype_eller_sektor principal_subjects[^:]{0,40}
    (?:primære_|vigtigste_)?(?:arbejds)?opgaver(?:_og_(?:ansvar\\p{L}*|resultater))? ansvar(?:sområder)?(?:_og_(?:opgaver|resultater))?
    arbejdsområder (?:opnåede_|udvalgte_)?resultater (?:job|stillings)?beskrivelse`,
};
export type Label = keyof typeof LABEL_WORDS;

export interface LabelledLine extends Line {
  /** Set where a label or a column caption says what the cells are. The label's own text is removed. */
  label?: Label;
}

const LABEL_NAMES = Object.keys(LABEL_WORDS) as Label[];
const createPatterns = (ending: string): Record<Label, RegExp> =>
  mapValues(LABEL_WORDS, (words) => new RegExp(`^(?:${alternatives(words)})(?:${ending})`, 'iu'));
const LABELS = createPatterns(' ?: ?|$');
/** For a form whose label column was merged with its values, as it is in text copied from a PDF. */
const MERGED_LABELS = createPatterns(' ?: ?| |$');

function findLabel(text: string, patterns: Record<Label, RegExp> = LABELS): Label | undefined {
  return LABEL_NAMES.find((label) => patterns[label].test(text));
}

/** The label that `text` is, if it holds no value as well. */
export function findBareLabel(text: string): Label | undefined {
  return LABEL_NAMES.find((label) => LABELS[label].exec(text)?.[0] === text);
}

function hasMergedPeriodLabel({ cells: [first] }: Line): boolean {
  const text = first?.text ?? '';
  return (
    MERGED_LABELS.period.test(text) && !findLabel(text) && isPeriod(text.replace(MERGED_LABELS.period, ''))
  );
}

function removeLabel(line: Line, patterns: Record<Label, RegExp>): LabelledLine {
  const [first, ...rest] = line.cells;
  const label = findLabel(first?.text ?? '', patterns);
  if (!first || !label) return line;
  const value = first.text.replace(patterns[label], '');
  if (value) return { ...line, label, cells: [cellOf([value], first), ...rest] };
  // A lone "Duties:" says nothing, but it ends the heading above it.
  if (label === 'detail' && rest.length === 0) return { ...line, label, cells: [cellOf([])] };
  const isTableHead = rest.some((cell) => findBareLabel(cell.text));
  if (isTableHead || (rest.length === 0 && first.text.endsWith(':'))) return { ...line, cells: [] };
  const hasValue = rest.length === 1 && (label === 'period' || !isPeriod(rest[0]?.text ?? ''));
  return hasValue ? { ...line, label, cells: rest } : line;
}

/** "Stilling: Kok" and "Periode: 2019" side by side become a line each. */
function splitLabelledCells(line: Line): Line[] {
  const hasLabelAndValue = ({ text }: Cell): boolean => !!findLabel(text) && !findBareLabel(text);
  if (line.cells.length < 2 || !line.cells.every(hasLabelAndValue)) return [line];
  return line.cells.map((cell, index) => ({ cells: [cell], gap: index === 0 ? line.gap : 0 }));
}

/** Moves a label such as "Stilling:" from the start of each line to its `label`. */
export function readLabels(lines: readonly LabelledLine[]): LabelledLine[] {
  const patterns = lines.some(hasMergedPeriodLabel) ? MERGED_LABELS : LABELS;
  return lines.flatMap((line) =>
    line.label ? line : splitLabelledCells(line).map((part) => removeLabel(part, patterns)),
  );
}
