/** Keeps exported PDFs. `Document.pdfKey` is the key. */
export interface PdfStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null where nothing is stored under the key. */
  get(key: string): Promise<Uint8Array | null>;
  /** Removing a missing key is no error. */
  remove(key: string): Promise<void>;
}
