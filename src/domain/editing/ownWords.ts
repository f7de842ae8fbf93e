import type { Line, Source } from '../../types/content';
import { asSentence } from '../text/sentences';
import { citedSources } from './evidence';
import type { LinePlace } from './lists';

type Setting = LinePlace['section'] | 'letter';

/** In running text, and where several are joined, each statement needs its full stop. */
export function asLineText(statements: readonly Source[], setting: Setting): string {
  const standsAlone = statements.length === 1 && ['headline', 'experience', 'education'].includes(setting);
  return statements.map(({ text }) => (standsAlone ? text : asSentence(text))).join(' ');
}

/** The ad is not the user's, and a skill's name is no sentence. */
export function isOwnProse({ kind, section }: Source): boolean {
  return kind === 'statement' && ['summary', 'experience', 'projects'].includes(section);
}

/** The change that puts a line back into the profile's words. Null where there are none, or it is in them already. */
export function ownLine(
  line: Line,
  setting: Setting,
  sources: readonly Source[],
): Pick<Line, 'text' | 'sourceIds' | 'origin'> | null {
  const cited = citedSources(line, sources);
  // A line about the employer has no counterpart in the profile.
  if (cited.some(({ section }) => section === 'ad')) return null;
  const own =
    setting === 'headline'
      ? sources.filter(({ kind, section }) => kind === 'heading' && section === 'summary')
      : cited.filter(isOwnProse);
  const text = asLineText(own, setting);
  if (text === '' || text === line.text) return null;
  return { text, sourceIds: own.map(({ id }) => id), origin: 'copied' };
}
