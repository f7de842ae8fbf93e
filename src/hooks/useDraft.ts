import { useCallback } from 'react';
import { draftPatch } from '../domain/editing/draft';
import type { Edit } from '../domain/editing/lists';
import type { DocumentContent } from '../types/content';
import type { TailoredDocument } from '../types/document';
import { useUserData } from './useUserData';

export type Draft<Content extends DocumentContent = DocumentContent> = TailoredDocument & {
  content: Content;
};

export type ApplyEdit<Content> = (edit: Edit<Content>) => void;

/** Stores each edit at once, on top of the latest version, so that closing the app can lose none. */
export function useDraft<Content extends DocumentContent>({ id }: Draft<Content>): ApplyEdit<Content> {
  const data = useUserData();
  return useCallback(
    (edit) => {
      // A document never changes its type.
      const content = data.get('documents', id)?.content as Content | null | undefined;
      const patch = content && draftPatch(content, edit);
      if (patch) void data.update('documents', id, patch);
    },
    [data, id],
  );
}
