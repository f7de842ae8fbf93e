import { MONTH_PATTERN, monthNumber } from '../dates/months';

/** In years. Dates without a month leave room on both sides. */
interface Duration {
  least: number;
  most: number;
}

interface Span {
  from: number;
  to: number;
  slack: number;
}

const DATE = `(?:(${MONTH_PATTERN})\\.? |(\\d{1,2})[./])?((?:19|20)\\d\\d)(?:-(0[1-9]|1[0-2])(?:-\\d\\d)?(?!\\d))?`;
const NOW = 'nu|i dag|d\\.d|present|now|today|current|ongoing';
const PERIOD = new RegExp(
  `${DATE} ?(?:[-–—]|to|til|until|indtil|and|og) ?(?:${DATE}|(\\d\\d)(?!\\d)|${NOW}|(?=[),]|$))`,
  'gi',
);
const OPEN_PERIOD = new RegExp(
  `(?:since|siden|(?:started|joined|qualified|startede|ansat|udlært|uddannet)[^\\d.]{0,30}?) ${DATE}(?! ?(?:[-–—\\d]|to |til ))`,
  'gi',
);
const MONTH = 1 / 12;

function pointOf([name, before, year, after]: (string | undefined)[]): { at: number; slack: number } {
  const month = name ? monthNumber(name) : Number(before ?? after);
  return month
    ? { at: Number(year) + (month - 0.5) * MONTH, slack: MONTH / 2 }
    : { at: Number(year) + 0.5, slack: 0.5 };
}

function spansIn(text: string, today: Date): Span[] {
  const now = { at: today.getFullYear() + (today.getMonth() + 0.5) * MONTH, slack: MONTH / 2 };
  return [...text.matchAll(PERIOD), ...text.matchAll(OPEN_PERIOD)].flatMap((found) => {
    const start = pointOf(found.slice(1, 5));
    const shortEnd = found[9] && pointOf([undefined, undefined, `${found[3]?.slice(0, 2)}${found[9]}`]);
    const end = found[7] ? pointOf(found.slice(5, 9)) : shortEnd || now;
    return end.at < start.at ? [] : [{ from: start.at, to: end.at, slack: start.slack + end.slack }];
  });
}

/** How long each period in the texts lasted, and each run of them together. Overlaps count once. */
export function durationsIn(texts: string[], today: Date): Duration[] {
  const spans = texts.flatMap((text) => spansIn(text, today)).sort((a, b) => a.from - b.from);
  return spans.flatMap((_, first) => {
    let [years, reached, slack] = [0, 0, 0];
    return spans.slice(first).map((span) => {
      years += Math.max(span.to - Math.max(span.from, reached), 0);
      reached = Math.max(reached, span.to);
      slack = Math.max(slack, span.slack);
      return { least: years - slack, most: years + slack };
    });
  });
}
