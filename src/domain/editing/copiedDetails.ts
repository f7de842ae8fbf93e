import { pick, union } from 'es-toolkit';
import type { SectionKey } from '../../types/choices';
import type { Language } from '../../types/common';
import { DETAIL_KEYS, type DetailKey, type DocumentContent } from '../../types/content';
import type { JobPosting } from '../../types/job';
import { LIMITS } from '../../types/limits';
import type { Contact } from '../../types/profile';
import { formatGreeting } from '../generation/greeting';
import type { Edit } from './lists';

/** The values that a document copies from the profile and the job at generation. A missing value is ''. */
type Details = Record<DetailKey, string>;

function getDocumentDetails({ contact, target }: DocumentContent): Details {
  return { ...contact, ...target, contactPerson: target.contactPerson ?? '' };
}

function setDocumentDetails<Content extends DocumentContent>(
  content: Content,
  changes: Partial<Details>,
): Content {
  const { title, company, contactPerson, ...contact } = { ...getDocumentDetails(content), ...changes };
  return { ...content, contact, target: { title, company, contactPerson: contactPerson || null } };
}

function findChangedKeys(content: DocumentContent, details: Partial<Details>): DetailKey[] {
  const documentDetails = getDocumentDetails(content);
  return DETAIL_KEYS.filter((key) => key in details && details[key] !== documentDetails[key]);
}

/** Returns the details for a new document. Without the `contact` section, only `fullName` comes from `profile`. */
export function copyDetails(
  { fullName, email, phone, location }: Contact,
  job: Pick<JobPosting, 'title' | 'company' | 'contactPerson'>,
  sections: readonly SectionKey[],
): Pick<DocumentContent, 'contact' | 'target'> {
  return {
    contact: sections.includes('contact')
      ? { fullName, email, phone, location }
      : { fullName, email: '', phone: '', location: '' },
    target: { title: job.title, company: job.company, contactPerson: job.contactPerson?.trim() || null },
  };
}

/** Stores values typed in the Editor, and records their keys so that `findOutdatedDetails` skips them. */
export function overrideDetails<Content extends DocumentContent>(details: Partial<Details>): Edit<Content> {
  return (content) => {
    const changedKeys = findChangedKeys(content, details);
    if (changedKeys.length === 0) return content;
    const overriddenDetails = union(content.overriddenDetails ?? [], changedKeys);
    return { ...setDocumentDetails(content, details), overriddenDetails };
  };
}

/** Returns the values of `current` that differ from those in `content`, except for overridden keys. */
export function findOutdatedDetails(
  content: DocumentContent,
  current: Pick<DocumentContent, 'contact' | 'target'>,
): Partial<Details> {
  const currentDetails = getDocumentDetails({ ...content, ...current });
  const outdatedKeys = findChangedKeys(content, currentDetails)
    .filter((key) => !content.overriddenDetails?.includes(key))
    // A CV does not print `contactPerson`.
    .filter((key) => key !== 'contactPerson' || content.type === 'letter');
  return pick(currentDetails, outdatedKeys);
}

/** Also updates a letter's greeting and signature, unless the user has rewritten them. Other text is unchanged. */
export function updateDetails(changes: Partial<Details>, language: Language): Edit<DocumentContent> {
  return (content) => {
    const updated = setDocumentDetails(content, changes);
    if (updated.type !== 'letter') return updated;
    const lines = updated.body.split('\n');
    if (lines[0] === formatGreeting(content.target, language))
      lines[0] = formatGreeting(updated.target, language);
    const signatureIndex = lines.lastIndexOf(content.contact.fullName);
    if (signatureIndex >= 0) lines[signatureIndex] = updated.contact.fullName;
    const body = lines.join('\n');
    return body.length <= LIMITS.letterBody ? { ...updated, body } : updated;
  };
}
