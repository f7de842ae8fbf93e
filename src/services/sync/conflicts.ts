import { isEqual } from 'es-toolkit';
import { hasValidConsent } from '../../domain/consent';
import type { Consent } from '../../types/account';
import { BODIES, updatedAtOf, type Edit, type SaveEdit, type Version } from './model';

/** Which of two versions that the server has held came later. Replies and listeners can overtake each other. */
export function supersedes(incoming: Version, held: Version | undefined): boolean {
  if (!held) return true;
  if (incoming.syncedAt === undefined) return updatedAtOf(incoming) > updatedAtOf(held);
  if (held.syncedAt === undefined) return updatedAtOf(incoming) >= updatedAtOf(held);
  if (incoming.syncedAt !== held.syncedAt) return incoming.syncedAt > held.syncedAt;
  return !!held.partial || updatedAtOf(incoming) > updatedAtOf(held);
}

/** Nothing comes after a delete. */
export function isLaterEdit(edit: Edit, other: Edit): boolean {
  if (!other.version) return false;
  return !edit.version || updatedAtOf(edit.version) > updatedAtOf(other.version);
}

/** Clocks cannot say which of a grant and a withdrawal came last, so a withdrawal beats any grant made without knowing of it. */
function reconcileConsent(edit: SaveEdit, server: Consent): SaveEdit | null {
  const own = edit.version.record as Consent;
  const isLater = own.updatedAt > server.updatedAt;
  if (isLater && (own.aiWithdrawnAt ?? 0) >= (server.aiWithdrawnAt ?? 0)) return edit;
  if (own.aiWithdrawnAt == null || hasValidConsent(own) || !hasValidConsent(server)) return null;
  const record = {
    ...server,
    aiWithdrawnAt: Math.max(own.aiWithdrawnAt, (server.aiGrantedAt ?? 0) + 1),
    updatedAt: Math.max(own.updatedAt, server.updatedAt) + 1,
  };
  return { ...edit, version: { record } };
}

/** What is left to send of a queued edit once the server's version is known. Null: it has arrived, or it lost. */
export function reconcile(edit: SaveEdit, server: Version): SaveEdit | null {
  if (edit.refused) return isEqual(edit.version.record, server.record) ? null : edit;
  if (edit.collection === 'consent') return reconcileConsent(edit, server.record as Consent);
  // On a tie the server's version stays, as in firestore.rules.
  if (updatedAtOf(edit.version) <= updatedAtOf(server)) return null;
  const field = BODIES[edit.collection]?.field;
  if (!field || !edit.version.partial || server.partial) return edit;
  return { ...edit, version: { record: { ...edit.version.record, [field]: server.record[field] } } };
}
