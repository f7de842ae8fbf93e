import { partition } from 'es-toolkit';
import type { SectionKey } from '../../../../src/types/choices';
import type { Period } from '../../../../src/types/common';
import type { CvContent, CvEntry, CvItem, ItemSection, Line, Origin } from '../../../../src/types/content';
import type { Brief } from '../brief';
import type { Place, Verdict } from '../draft';
import { frameOf } from '../frame';
import { splitParts } from '../material/evidence';
import type { Fact } from '../material/facts';
import { withCompanyNamed } from '../opening';
import { settle } from '../settle';

function isTitle({ place }: Verdict): boolean {
  return place.form === 'label' && (place.section === 'experience' || place.section === 'education');
}

/** Employers, schools, dates, links and contact details are copied from the profile. No model writes them. */
export function assembleCv(verdicts: Verdict[], orderedItems: Fact[], brief: Brief): CvContent {
  const { profile, choices, facts } = brief;
  const [titles, others] = partition(verdicts, isTitle);
  const { lines, omissions } = settle(others, brief);

  function linesAt(section: Place['section'], form: Place['form'], entryId: string | null = null): Line[] {
    return lines
      .filter(({ place }) => place.section === section && place.form === form && place.entryId === entryId)
      .map(({ line }) => line);
  }

  /** An entry cannot do without its title, so where the translation failed, the user's own stays. */
  function titleOf(entryId: string, own: string): { title: string; origin: Origin } {
    const verdict = titles.find(({ place }) => place.entryId === entryId);
    if (!verdict || verdict.outcome === 'copied') return { title: own, origin: 'copied' };
    if (verdict.outcome === 'failed') return { title: own, origin: 'own_words' };
    return { title: verdict.text, origin: verdict.outcome };
  }

  function entry(
    { id, startDate, endDate }: Period & { id: string },
    title: string,
    organisation: string,
  ): CvEntry {
    return {
      id,
      ...titleOf(id, title),
      organisation,
      startDate: startDate ?? null,
      endDate: endDate ?? null,
      sourceIds: facts
        .filter((fact) => fact.entryId === id && fact.kind === 'heading')
        .map((fact) => fact.id),
      lines: linesAt('experience', 'bullet', id),
    };
  }

  function items(section: ItemSection): CvItem[] {
    return orderedItems
      .filter(
        (fact) => fact.section === section && !omissions.some(({ entryId }) => entryId === fact.entryId),
      )
      .flatMap((fact) => {
        const own = profile.items.find(({ id }) => id === fact.entryId);
        if (!own) return [];
        const { id, label, detail = null, url = null } = own;
        const copied: CvItem = { id, label, detail, url, sourceIds: [fact.id], origin: 'copied' };
        const [translation] = linesAt(section, 'label', id);
        return translation && translation.origin !== 'copied' ? translated(copied, translation) : copied;
      });
  }

  const isOn = (section: SectionKey): boolean => choices.sections.includes(section);
  return {
    type: 'cv',
    ...frameOf(brief, verdicts),
    omissions,
    headline: linesAt('summary', 'headline')[0] ?? null,
    summary: linesAt('summary', 'sentence'),
    motivation: isOn('motivation') ? withCompanyNamed(linesAt('motivation', 'sentence'), brief) : [],
    experience: isOn('experience') ? profile.experience.map((job) => entry(job, job.role, job.employer)) : [],
    education: isOn('education')
      ? profile.education.map((study) => entry(study, study.degree, study.institution))
      : [],
    skills: items('skills'),
    certificates: items('certificates'),
    languages: items('languages'),
    projects: items('projects'),
    links: items('links'),
    interests: items('interests'),
  };
}

function translated(item: CvItem, { text, origin }: Line): CvItem {
  const [label = '', detail = null] = splitParts(text);
  return { ...item, label, detail, origin };
}
