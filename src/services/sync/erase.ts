import { partition } from 'es-toolkit';
import type { PdfStore } from '../pdfStore';
import type { KeyValueStorage } from './model';
import { decodeEdit, parseKey } from './storedFormat';

interface Spared {
  /** Everything of this user stays. */
  uid?: string;
  unsentEdits?: boolean;
}

/** Removes users' records, queues and PDFs from the device. Run again, it finishes what a crash cut short. */
export async function eraseUserData(
  storage: KeyValueStorage,
  pdfStore: PdfStore | null,
  spared: Spared,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => {
    const parts = parseKey(key);
    return parts && parts.uid !== spared.uid && !(spared.unsentEdits && parts.kind === 'edit');
  });
  if (keys.length === 0) return;

  const documents = await storage.multiGet(keys.filter((key) => parseKey(key)?.feed === 'documents'));
  const pdfKeys = documents.map(([key, text]) => {
    const address = parseKey(key)?.address;
    return address && decodeEdit(address, text ?? '')?.version?.record.pdfKey;
  });
  // A PDF that will not go must not keep the records on the device.
  await Promise.allSettled(
    pdfKeys.filter((key) => typeof key === 'string').map((key) => pdfStore?.remove(key)),
  );

  // Cursors first: one that outlived its records would hide them from the next sign-in.
  for (const group of partition(keys, (key) => parseKey(key)?.kind === 'cursor')) {
    if (group.length > 0) await storage.multiRemove(group);
  }
}
