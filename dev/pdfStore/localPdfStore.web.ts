import type { PdfStore } from '../../src/services/pdfStore';

// The Cache API holds bytes as they are, and leaves localStorage's small quota to the app's records.
const open = (): Promise<Cache> => caches.open('lapel-pdfs');
const pathOf = (key: string): string => `/pdfs/${encodeURIComponent(key)}`;

export const localPdfStore: PdfStore = {
  async put(key, bytes) {
    await (await open()).put(pathOf(key), new Response(bytes.slice()));
  },
  async get(key) {
    const stored = await (await open()).match(pathOf(key));
    return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
  },
  async remove(key) {
    await (await open()).delete(pathOf(key));
  },
};
