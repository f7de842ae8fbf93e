import { upperFirst } from 'es-toolkit';
import { splitSentences } from '../../text/sentences';
import type { Label, LabelledLine } from './labels';
import { cellOf, textOf } from './line';
import { findPeriod } from './periods';
import { alternatives } from './words';

const FILLER = alternatives(`jeg har var er blev været ansat arbejde[rt] arbejdede som i perioden
  have was am been work(?:ed|ing)? employed as an?`);
/** "jeg var ansat som kok hos Noma", once the period is removed. Captures the title, organisation and any further clause. */
const EMPLOYMENT = new RegExp(
  `^(?:(?:${FILLER}) ){3,8}(.{2,60}?) (?:hos|ved|på|i|at|for|with) (.{2,80}?)(?:,? ((?:hvor|where) .+?))?\\.?$`,
  'iu',
);

function createLine(label: Label, text: string): LabelledLine {
  return { label, cells: [cellOf([text])], gap: label === 'period' ? 1 : 0 };
}

function readJobSentence(sentence: string): LabelledLine[] | null {
  const period = findPeriod(sentence);
  if (!period?.isRange) return null;
  const [, title, organisation, clause] = EMPLOYMENT.exec(`${period.before} ${period.after}`.trim()) ?? [];
  if (!title || !organisation) return null;
  return [
    createLine('period', period.written),
    createLine('title', upperFirst(title)),
    createLine('organisation', organisation),
    ...(clause ? [createLine('detail', sentence)] : []),
  ];
}

/** Labels the fields of a work history that is told in sentences. Null unless its first sentence states a job. */
export function readNarrative(lines: readonly LabelledLine[]): LabelledLine[] | null {
  const [opening = ''] = lines[0] ? splitSentences(textOf(lines[0])) : [];
  if (!readJobSentence(opening)) return null;
  return lines.flatMap((line) => {
    const sentences = splitSentences(textOf(line));
    if (!sentences.some(readJobSentence)) return line;
    return sentences.flatMap((sentence) => readJobSentence(sentence) ?? createLine('detail', sentence));
  });
}
