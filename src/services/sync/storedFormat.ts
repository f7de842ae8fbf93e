import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { RECORD_SCHEMAS, type CollectionName } from '../../types/collections';
import { BODIES, COLLECTIONS, type Address, type Edit, type Fields, type Version } from './model';

// Devices in the field hold this format, unsent edits included. A change needs a new version and must still read this one.
const VERSION = 'v1';
const APP = 'lapel';

type Kind = 'record' | 'edit' | 'cursor';

export function storageKey(uid: string, kind: Kind, path: string): string {
  return `${APP}/${uid}/${VERSION}/${kind}/${path}`;
}

interface KeyParts {
  uid: string;
  /** Absent for a key in another release's format. */
  kind?: string;
  feed?: string;
  address?: Address;
}

export function parseKey(key: string): KeyParts | null {
  const [app, uid, version, kind, feed, id] = key.split('/');
  if (app !== APP || !uid) return null;
  if (version !== VERSION) return { uid };
  const collection = COLLECTIONS.find((name) => name === feed);
  return { uid, kind, feed, address: collection && id ? { collection, id } : undefined };
}

function parseJson(text: string): unknown {
  const [error, value] = attempt((): unknown => JSON.parse(text));
  return error ? undefined : value;
}

const cursorSchema = z.object({
  /** The latest stamp that this device has stored. */
  newest: z.number(),
  /** Where the next start reads from. */
  since: z.number(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export function decodeCursor(text: string): Cursor | undefined {
  return cursorSchema.safeParse(parseJson(text)).data;
}

const headSchema = z.object({
  record: z.custom<Fields>((value) => typeof (value as Fields | undefined)?.id === 'string').nullable(),
  syncedAt: z.number().optional(),
  refused: z.boolean().optional(),
});

/** A line of JSON, then the body on a line of its own, so that a start need not parse it. */
export function encode(collection: CollectionName, version: Version | null, refused?: boolean): string {
  const body = BODIES[collection];
  const head = (record: object | null): string =>
    JSON.stringify({ record, syncedAt: version?.syncedAt, refused });
  if (!version || !body) return head(version?.record ?? null);
  const { [body.field]: value = body.blank, ...rest } = version.record;
  return version.partial ? head(rest) : `${head(rest)}\n${JSON.stringify(value)}`;
}

export function withoutBody(text: string): string {
  const end = text.indexOf('\n');
  return end < 0 ? text : text.slice(0, end);
}

/** Gives the record its body as a field that is parsed when first read. A damaged body counts as missing. */
function attachBody(collection: CollectionName, version: Version, text: string): Version {
  const body = BODIES[collection];
  if (!body) return version;
  const start = text.indexOf('\n');
  if (start < 0)
    return { ...version, record: { ...version.record, [body.field]: body.blank }, partial: true };
  let value: unknown;
  Object.defineProperty(version.record, body.field, {
    enumerable: true,
    get(): unknown {
      if (value === undefined) value = parseJson(text.slice(start));
      if (value === undefined) [value, version.partial] = [body.blank, true];
      return value;
    },
  });
  return version;
}

export function decodeRecord({ collection, id }: Address, text: string): Version | undefined {
  const head = headSchema.safeParse(parseJson(withoutBody(text))).data;
  if (head?.record?.id !== id) return undefined;
  const body = BODIES[collection];
  if (body) head.record[body.field] = body.blank;
  const record = RECORD_SCHEMAS[collection].safeParse(head.record).data;
  return record && attachBody(collection, { record, syncedAt: head.syncedAt }, text);
}

/** Not held to the record's schema: an edit that breaks it is still the user's text. */
export function decodeEdit(address: Address, text: string): Edit | undefined {
  const head = headSchema.safeParse(parseJson(withoutBody(text))).data;
  if (!head) return undefined;
  const version = head.record && attachBody(address.collection, { record: head.record }, text);
  return { ...address, version, refused: head.refused } as Edit;
}
