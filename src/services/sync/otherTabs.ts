import type { Edit } from './model';

/** A phone runs one copy of the app. */
export function watchOtherTabs(_uid: string, _onEdit: (edit: Edit) => void): () => void {
  return () => undefined;
}
