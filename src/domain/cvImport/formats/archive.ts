import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { concatBytes } from '@noble/hashes/utils.js';
import { Refusal } from '../../../types/refusal';

/** Twenty pages of Word's XML come to about 2 MB. */
const MAX_UNPACKED_BYTES = 8 * 1024 * 1024;
const MAX_DECLARED_BYTES = 100 * 1024 * 1024;
const MAX_ENTRIES = 2_000;
/** Deflate packs at most a thousandfold, so one step cannot overshoot the limit by much. */
const STEP_BYTES = 4_096;

function orDamaged<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('damaged');
  }
}

/** The names in a zip archive, read from its directory without unpacking anything. */
export function listArchive(bytes: Uint8Array): string[] {
  const names: string[] = [];
  let declared = 0;
  orDamaged(() =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        declared += originalSize;
        if (names.push(name) > MAX_ENTRIES || declared > MAX_DECLARED_BYTES)
          throw new Refusal('unpacks_too_large');
        return false;
      },
    }),
  );
  return names;
}

/** Unpacks the wanted entries in small steps and counts what comes out, since declared sizes may lie. */
export function unpack(bytes: Uint8Array, wanted: RegExp): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!wanted.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast): void => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_BYTES) throw new Refusal('unpacks_too_large');
      chunks.push(chunk);
      if (isLast) files.set(file.name, concatBytes(...chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  orDamaged(() => {
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
      archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    }
  });
  return files;
}
