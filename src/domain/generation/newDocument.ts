import type { Choices } from '../../types/choices';
import type { TailoredDocument } from '../../types/document';
import type { JobPosting } from '../../types/job';
import { documentFileName } from '../pages/fileName';

/** The record that the app creates for the server to fill. An earlier document may serve as the choices. */
export function newDocument(
  job: Pick<JobPosting, 'id' | 'userId' | 'title' | 'company'>,
  {
    type,
    language,
    positioning,
    sections,
    theme,
    showPhoto = null,
  }: Choices & Pick<TailoredDocument, 'showPhoto'>,
  id: string,
  now: number,
): TailoredDocument {
  return {
    id,
    userId: job.userId,
    jobId: job.id,
    type,
    language,
    positioning,
    sections,
    theme,
    showPhoto,
    state: 'generating',
    content: null,
    fileName: documentFileName({ type, language }, job),
    createdAt: now,
    updatedAt: now,
  };
}
