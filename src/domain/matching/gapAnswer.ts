import { z } from 'zod';
import { formError, optionalText, requiredText } from '../../types/formRules';
import { LIMITS } from '../../types/limits';
import type { ExperienceEntry, FullProfile, ProfileItem } from '../../types/profile';
import { readDemands } from './demands';

export const ANSWER_LISTS = ['skill', 'certificate', 'language'] as const;
type AnswerList = (typeof ANSWER_LISTS)[number];

/** The user's own answer to a gap, and the place that they picked for it: a list, or a job's id. */
export interface GapAnswer {
  place: string;
  text: string;
  level: string;
}

type AnswerRecord =
  { collection: 'experience'; record: ExperienceEntry } | { collection: 'profileItems'; record: ProfileItem };

/** A job that has been deleted since it was picked leaves the answer with the skills. */
export function placeOf(place: string, { experience }: FullProfile): ExperienceEntry | AnswerList {
  return experience.find(({ id }) => id === place) ?? ANSWER_LISTS.find((list) => list === place) ?? 'skill';
}

export function gapAnswerForm(profile: FullProfile): z.ZodType<GapAnswer, GapAnswer> {
  return z
    .object({ place: z.string(), text: requiredText(LIMITS.line), level: optionalText(LIMITS.name) })
    .superRefine((answer, context) => {
      const place = placeOf(answer.place, profile);
      const refuse = (message: string): void => context.addIssue({ code: 'custom', path: ['text'], message });
      if (typeof place === 'string') {
        if (answer.text.length > LIMITS.name) refuse(formError('tooLong', LIMITS.name));
      } else if (place.achievements.length >= LIMITS.achievements) {
        refuse(formError('tooMany', LIMITS.achievements));
      }
    });
}

export function likelyList(requirement: string): AnswerList {
  const kind = readDemands(requirement)[0]?.kind;
  if (kind === 'language') return 'language';
  return kind === 'credential' || kind === 'driving' ? 'certificate' : 'skill';
}

/** The job with one more line, a listed language with its new level, or a new item with the id given. */
export function answerRecord(answer: GapAnswer, profile: FullProfile, id: string, now: number): AnswerRecord {
  const place = placeOf(answer.place, profile);
  const text = answer.text.trim().replace(/\s+/g, ' ');
  if (typeof place !== 'string') {
    return { collection: 'experience', record: { ...place, achievements: [...place.achievements, text] } };
  }
  const detail = (place === 'language' && answer.level) || null;
  const listed = profile.items.find(
    ({ kind, label }) => kind === place && label.toLowerCase() === text.toLowerCase(),
  );
  if (listed && place === 'language')
    return { collection: 'profileItems', record: { ...listed, detail: detail ?? listed.detail ?? null } };
  return {
    collection: 'profileItems',
    record: {
      id,
      profileId: profile.profile.id,
      updatedAt: now,
      position: now,
      kind: place,
      label: text,
      detail,
    },
  };
}

/** The profile as it would be with the answer saved. */
export function withAnswer(profile: FullProfile, answer: GapAnswer): FullProfile {
  const { collection, record } = answerRecord(answer, profile, 'unsaved', 0);
  return collection === 'profileItems'
    ? { ...profile, items: [...profile.items, record] }
    : { ...profile, experience: profile.experience.map((job) => (job.id === record.id ? record : job)) };
}
