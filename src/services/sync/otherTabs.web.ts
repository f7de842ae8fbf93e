import type { Edit } from './model';
import { decodeEdit, parseKey } from './storedFormat';

/** Reports the edits that other tabs queue, so that this tab's next edit builds on them, also offline. */
export function watchOtherTabs(uid: string, onEdit: (edit: Edit) => void): () => void {
  function onStorage({ key, newValue }: StorageEvent): void {
    const parts = parseKey(key ?? '');
    if (parts?.uid !== uid || parts.kind !== 'edit' || !parts.address || !newValue) return;
    const edit = decodeEdit(parts.address, newValue);
    if (edit) onEdit(edit);
  }
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
