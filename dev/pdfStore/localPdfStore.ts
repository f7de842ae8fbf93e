import { File, Paths } from 'expo-file-system';
import type { PdfStore } from '../../src/services/pdfStore';

function fileAt(key: string): File {
  return new File(Paths.document, 'pdfs', encodeURIComponent(key));
}

export const localPdfStore: PdfStore = {
  async put(key, bytes) {
    const file = fileAt(key);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async get(key) {
    const file = fileAt(key);
    return file.exists ? file.bytes() : null;
  },
  async remove(key) {
    const file = fileAt(key);
    if (file.exists) file.delete();
  },
};
