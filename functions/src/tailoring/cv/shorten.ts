import { sortBy } from 'es-toolkit';
import { ITEM_SECTION_KEYS } from '../../../../src/domain/profile/facts';
import type { CvContent, ItemSection } from '../../../../src/types/content';
import type { Brief } from '../brief';
import { mostPages } from '../pages';

const TARGET_PAGES = 2;
/** From the job that matters most downwards. A later job can be left with its heading alone. */
const LEAST_BULLETS_BY_RANK = [3, 2, 2, 1, 1];
const LEAST_ITEMS: Record<ItemSection, number> = {
  skills: 8,
  certificates: 4,
  languages: 5,
  projects: 1,
  links: 3,
  interests: 3,
};

/** The ids of what may go, the least needed first: what stands far down its own list, or in a lesser job. */
function expendable(cv: CvContent, jobsByWeight: string[]): string[] {
  const bullets = cv.experience.flatMap(({ id, lines }) => {
    const rank = jobsByWeight.indexOf(id);
    return lines
      .map((line, index) => ({ id: line.id, depth: (index + 1) * (rank + 1) }))
      .slice(LEAST_BULLETS_BY_RANK[rank] ?? 0);
  });
  const items = ITEM_SECTION_KEYS.flatMap((section) =>
    cv[section]
      .slice(LEAST_ITEMS[section])
      .map(({ id }, index) => ({ id, depth: LEAST_ITEMS[section] + index + 1 })),
  );
  return sortBy([...bullets, ...items], ['depth'])
    .map(({ id }) => id)
    .reverse();
}

function without(cv: CvContent, ids: string[]): CvContent {
  const gone = new Set(ids);
  const stays = ({ id }: { id: string }): boolean => !gone.has(id);
  return {
    ...cv,
    ...Object.fromEntries(ITEM_SECTION_KEYS.map((section) => [section, cv[section].filter(stays)])),
    experience: cv.experience.map((job) => ({ ...job, lines: job.lines.filter(stays) })),
  };
}

/**
 * Cuts as little as brings the CV to two pages, or to the fewest pages that a very long history allows.
 * No job or education goes, and what is cut stays among the sources, where the Editor offers it.
 */
export function shortenCv(cv: CvContent, jobsByWeight: string[], brief: Brief): CvContent {
  if (mostPages(cv, brief) <= TARGET_PAGES) return cv;
  const cuts = expendable(cv, jobsByWeight);
  const pagesAfter = (count: number): number => mostPages(without(cv, cuts.slice(0, count)), brief);
  const target = Math.max(TARGET_PAGES, pagesAfter(cuts.length));

  let [least, enough] = [0, cuts.length];
  while (least < enough) {
    const middle = Math.floor((least + enough) / 2);
    if (pagesAfter(middle) <= target) enough = middle;
    else least = middle + 1;
  }
  return without(cv, cuts.slice(0, enough));
}
