import { compact, isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import type { CvReading } from '../../../types/callables/readCv';
import { partialDateSchema, type Period } from '../../../types/common';
import type { ItemFields, ItemKind } from '../../../types/profile';
import { Refusal } from '../../../types/refusal';
import { finishReading } from '../finish';
import { linkItem, withScheme } from '../text/addresses';
import { leftOver } from '../text/found';
import { findPeriod, hasMonthFirstDate } from '../text/periods';
import { assertExportLength } from './textLimit';

/** Validation expands each entry to every known field, so the file size alone does not bound its memory. */
const MAX_JSON_VALUES = 20_000;

const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());
const texts = z
  .union([z.array(text), text])
  .optional()
  .transform((value) => compact([value ?? []].flat()));

/** The fields of every section, under their current names and those from before version 1 (`company`, `website`). */
const entrySchema = z.object({
  name: text,
  company: text,
  organization: text,
  position: text,
  location: text,
  summary: text,
  description: text,
  institution: text,
  studyType: text,
  area: text,
  score: text,
  gpa: text,
  startDate: text,
  endDate: text,
  date: text,
  url: text,
  website: text,
  level: text,
  language: text,
  fluency: text,
  issuer: text,
  network: text,
  username: text,
  title: text,
  awarder: text,
  publisher: text,
  reference: text,
  highlights: texts,
  keywords: texts,
  courses: texts,
});
type Entry = z.infer<typeof entrySchema>;
const entries = z
  .array(entrySchema)
  .nullish()
  .transform((value) => value ?? []);

const placeSchema = z.object({ address: text, postalCode: text, city: text, region: text });
const resumeSchema = z.looseObject({
  basics: z
    .object({
      name: text,
      label: text,
      email: text,
      phone: text,
      summary: text,
      url: text,
      website: text,
      location: z.union([placeSchema, text]).optional(),
      profiles: entries,
    })
    .prefault({}),
  work: entries,
  volunteer: entries,
  education: entries,
  skills: entries,
  certificates: entries,
  languages: entries,
  projects: entries,
  interests: entries,
  awards: entries,
  publications: entries,
  references: entries,
});
type Resume = z.infer<typeof resumeSchema>;

function parseJson(json: string): unknown {
  let valueCount = 0;
  try {
    return JSON.parse(json, (_key, value: unknown) => {
      if (++valueCount > MAX_JSON_VALUES) throw new Refusal('too_much_text');
      return value;
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('damaged');
  }
}

/** The strings at any depth of `value`, except embedded images. */
function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return value.startsWith('data:') ? [] : [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(collectStrings) : [];
}

/** The format allows sections of the author's own, which have no field in a profile. */
function readCustomSections(resume: Resume): string[] {
  return Object.entries(resume).flatMap(([key, section]) =>
    Array.isArray(section) && !(key in resumeSchema.shape) ? leftOver(key, collectStrings(section)) : [],
  );
}

function parse(json: string): Resume {
  const data = parseJson(json);
  const isResume = isPlainObject(data) && ('basics' in data || 'work' in data);
  const resume = isResume ? resumeSchema.safeParse(data).data : undefined;
  if (!resume) throw new Refusal('not_json_resume');
  assertExportLength(collectStrings(resume).join('').length);
  return resume;
}

function item(kind: ItemKind, label: string, details: string[], entry?: Entry): ItemFields {
  const address = entry?.url || entry?.website;
  return { kind, label, detail: compact(details).join(', '), url: address ? withScheme(address) : null };
}

function itemsOf({ basics, skills, certificates, languages, projects, interests }: Resume): ItemFields[] {
  return [
    ...skills.flatMap((skill) => [
      item('skill', skill.name, [skill.level], skill),
      ...skill.keywords.map((keyword) => item('skill', keyword, [])),
    ]),
    ...certificates.map((entry) =>
      item('certificate', entry.name, [entry.issuer, entry.date, entry.description], entry),
    ),
    ...languages.map((entry) =>
      item('language', entry.language || entry.name, [entry.fluency || entry.level], entry),
    ),
    ...projects.map((entry) =>
      item(
        'project',
        entry.name,
        [entry.description, entry.summary, ...entry.highlights, ...entry.keywords],
        entry,
      ),
    ),
    ...compact([basics.url || basics.website]).map((address) => linkItem(address)),
    ...basics.profiles.map((entry) =>
      item('link', entry.network || entry.url, [entry.url ? '' : entry.username, entry.description], entry),
    ),
    ...interests.map((entry) => item('interest', entry.name, [entry.summary, ...entry.keywords], entry)),
  ];
}

export function readJsonResume(json: string): CvReading {
  const resume = parse(json);
  const { name, label, email, phone, summary, location = '' } = resume.basics;
  const unplaced = readCustomSections(resume);
  const isMonthFirst = [...resume.work, ...resume.volunteer, ...resume.education].some((entry) =>
    hasMonthFirstDate(`${entry.startDate} ${entry.endDate}`),
  );

  function periodOf(entry: Entry, owner: string): Period {
    const [startDate, endDate] = [entry.startDate, entry.endDate].map((written) => {
      const date =
        partialDateSchema.safeParse(written.split('T')[0]).data ??
        findPeriod(written, isMonthFirst)?.startDate;
      if (!date) unplaced.push(...leftOver(owner, [written]));
      return date ?? null;
    });
    return { startDate, endDate };
  }

  const experience = [...resume.work, ...resume.volunteer].map((job) => {
    const employer = job.name || job.company || job.organization;
    unplaced.push(...leftOver(employer, [job.location, job.description, job.url || job.website]));
    return {
      role: job.position,
      employer,
      ...periodOf(job, employer),
      description: job.summary,
      achievements: job.highlights,
    };
  });
  const education = resume.education.map((entry) => {
    const { institution, studyType, area } = entry;
    unplaced.push(...leftOver(institution, [entry.score || entry.gpa, entry.summary, ...entry.courses]));
    return { institution, degree: compact([studyType, area]).join(', '), ...periodOf(entry, institution) };
  });
  for (const entry of [...resume.awards, ...resume.publications, ...resume.references]) {
    unplaced.push(
      ...leftOver('', [
        entry.title || entry.name,
        entry.awarder,
        entry.publisher,
        entry.summary,
        entry.reference,
      ]),
    );
  }
  if (typeof location !== 'string') unplaced.push(...leftOver('', [location.address, location.postalCode]));
  const place =
    typeof location === 'string' ? location : compact([location.city, location.region]).join(', ');
  const profile = { fullName: name, email, phone, location: place, headline: label, summary };
  return finishReading({ draft: { profile, experience, education, items: itemsOf(resume) }, unplaced });
}
