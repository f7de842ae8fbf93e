import { z } from 'zod';
import { ledgerEntrySchema } from '../account';
import type { Callable } from '../callable';
import { daySchema, idSchema } from '../common';
import { documentSchema } from '../document';

/** Fails with one of GENERATION_FAILURES, which the document then carries too. */
export const GENERATE_DOCUMENT = {
  name: 'generateDocument',
  request: z.strictObject({ documentId: idSchema, today: daySchema }),
  /** The draft with its debit. A call repeated while the first runs gets the document as it stands, and no debit. */
  response: z.object({ document: documentSchema, debit: ledgerEntrySchema.nullable() }),
  timeoutMs: 110_000,
} satisfies Callable;
