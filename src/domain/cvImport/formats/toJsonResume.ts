import { pickBy } from 'es-toolkit';
import { partialDateSchema } from '../../../types/common';
import type { ItemFields, ItemKind, ProfileDraft } from '../../../types/profile';
import { withScheme } from '../text/addresses';

/** The format has no empty values: an empty date or address is invalid, so it is left out. */
function filled(fields: Record<string, unknown>): object {
  return pickBy(fields, (value) => Boolean(value));
}

/** The format asks for a URI, which has only ASCII and no spaces. */
function asUri(address: string): string {
  return withScheme(address).replace(/[^!#-;=?-Z_a-z~]+/g, encodeURIComponent);
}

/** The profile in the JSON Resume format (jsonresume.org/schema), as a file's text. */
export function toJsonResume({ profile, experience, education, items }: ProfileDraft): string {
  const section = (kind: ItemKind, fields: (item: ItemFields) => Record<string, unknown>): object[] =>
    items
      .filter((item) => item.kind === kind)
      .map((item) => filled({ ...fields(item), url: item.url && asUri(item.url) }));
  const resume = {
    basics: filled({
      name: profile.fullName,
      label: profile.headline,
      email: profile.email,
      phone: profile.phone,
      summary: profile.summary,
      location: profile.location && { city: profile.location },
      profiles: section('link', ({ label, detail }) => ({ network: label, description: detail })),
    }),
    work: experience.map(({ employer, role, startDate, endDate, description, achievements }) =>
      filled({
        name: employer,
        position: role,
        startDate,
        endDate,
        summary: description,
        highlights: achievements,
      }),
    ),
    education: education.map(({ institution, degree, startDate, endDate }) =>
      filled({ institution, studyType: degree, startDate, endDate }),
    ),
    skills: section('skill', ({ label, detail }) => ({ name: label, level: detail })),
    certificates: section('certificate', ({ label, detail }) => ({
      name: label,
      [partialDateSchema.safeParse(detail).success ? 'date' : 'description']: detail,
    })),
    languages: section('language', ({ label, detail }) => ({ language: label, fluency: detail })),
    projects: section('project', ({ label, detail }) => ({ name: label, description: detail })),
    interests: section('interest', ({ label, detail }) => ({ name: label, keywords: detail && [detail] })),
  };
  return `${JSON.stringify(resume, null, 2)}\n`;
}
