import { forgetAddress } from '../auth/links';
import { auth, normalizeEmail, unlessMissing } from '../auth/users';
import { db } from '../shared/firebase';
import { logFault } from '../shared/logFault';
import { deletedAccountMarker, deletedAccounts, userRoot } from '../shared/userRecords';

/**
 * The marker comes first: from then on the rules and functions write nothing under the user. The sign-in goes
 * last, since it is how a second run finds the address.
 */
export async function deleteAccount(uid: string): Promise<Record<string, never>> {
  const marker = deletedAccountMarker(uid);
  await marker.set({ deletedAt: Date.now(), finished: false });
  await db.recursiveDelete(userRoot(uid));

  const user = await unlessMissing(auth.getUser(uid));
  if (user?.email) await forgetAddress(normalizeEmail(user.email));
  await unlessMissing(auth.deleteUser(uid));
  await marker.update({ finished: true });
  return {};
}

/** A deletion that failed halfway is finished even if the user never comes back. */
export async function finishDeletions(): Promise<void> {
  const unfinished = await deletedAccounts.where('finished', '==', false).get();
  for (const marker of unfinished.docs) {
    await deleteAccount(marker.id).catch((error: unknown) => logFault('A deletion failed again', error));
  }
}
