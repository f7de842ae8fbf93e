import { strFromU8 } from 'fflate';
import { LIMITS } from '../../types/limits';
import { Refusal } from '../../types/refusal';
import { listArchive } from './formats/archive';
import { LINKEDIN_TABLE } from './formats/linkedIn';

type FileKind = 'pdf' | 'word' | 'linkedIn' | 'text';

const PICTURE = /^(?:\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avif))/s;
const OLD_OFFICE = '\xD0\xCF\x11\xE0';
/** A Word file with a password is wrapped in the old Office container, under this name in UTF-16. */
const ENCRYPTED_PACKAGE = [...'EncryptedPackage'].join('\0');
const MARKUP = /^(?:\{\\rtf|\s*<(?:!doctype|html|\?xml))/i;
const LONE_TABLE = /^\W{0,4}(?:first|company|school) name"?[,;]/i;
const UTF_16 = /^(?:\xFF\xFE|\xFE\xFF)/;
const ZIP_ENCRYPTED_FLAG = 1;

function archiveKind(bytes: Uint8Array): FileKind {
  const names = listArchive(bytes);
  if ((bytes[6] ?? 0) & ZIP_ENCRYPTED_FLAG) throw new Refusal('password');
  if (names.some((name) => name.startsWith('word/'))) return 'word';
  if (names.some((name) => LINKEDIN_TABLE.test(name))) return 'linkedIn';
  throw new Refusal('unsupported');
}

/** What a file is, by its content: a name or a media type often lies. Refuses what no reader takes. */
export function fileKind(bytes: Uint8Array): FileKind {
  if (bytes.length > LIMITS.cvFileBytes) throw new Refusal('too_large');
  if (bytes.length === 0) throw new Refusal('empty');
  const start = strFromU8(bytes.subarray(0, 1024), true);
  if (start.startsWith('PK\x03\x04')) return archiveKind(bytes);
  if (start.includes('%PDF-')) return 'pdf';
  if (start.startsWith(OLD_OFFICE))
    throw new Refusal(strFromU8(bytes, true).includes(ENCRYPTED_PACKAGE) ? 'password' : 'old_word');
  if (PICTURE.test(start)) throw new Refusal('picture');
  if (UTF_16.test(start)) throw new Refusal('not_utf8');
  if (MARKUP.test(start) || LONE_TABLE.test(start) || start.includes('\0')) throw new Refusal('unsupported');
  return 'text';
}
