import { useMemo } from 'react';
import type { Manuscript } from '../domain/pages/documentOutline';
import type { DocumentContent } from '../types/content';
import type { TailoredDocument } from '../types/document';
import { useProfile } from './useProfile';

export type DocumentLook = Pick<TailoredDocument, 'language' | 'theme' | 'showPhoto'>;

/** The photo is the profile's present one, so removing it there removes it from every CV. */
export function useManuscript(
  { language, theme, showPhoto }: DocumentLook,
  content: DocumentContent,
): Manuscript {
  const profile = useProfile();
  const photo = showPhoto ? profile.photo : null;
  return useMemo(() => ({ content, language, theme, photo }), [content, language, theme, photo]);
}
