import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateDocument } from '../../functions/src/generation/generateDocument';
import { applyRefund, creditSale } from '../../functions/src/purchases/bookkeeping';
import { balanceOf } from '../../src/domain/credits';
import { Refusal } from '../../src/types/refusal';
import { LETTER } from '../rules/samples';
import { createApplicant, storedRecords } from '../support/users';
import { pausedWriter } from './generation/pausedWriter';
import { ledgerOf, orderDocument, outcomeOf, storedBalance } from './server';

const SALES = [0.5, 1, 1.5];
const KINDS = [
  'buy',
  'buy',
  'start',
  'start',
  'finish',
  'finish',
  'fail',
  'repeat',
  'refund',
  'reverse',
] as const;
const stepArbitrary = fc.record({ kind: fc.constantFrom(...KINDS), which: fc.nat(SALES.length - 1) });

interface Generation {
  request: Awaited<ReturnType<typeof orderDocument>>;
  finish: () => void;
  outcome: Promise<string>;
}

/** One account on the emulator, beside a plain count of what it should hold. Each step does the same to both. */
async function countedAccount() {
  const user = await createApplicant('en', { credits: 0.5 });
  const expected = { balance: 0.5, paid: [] as string[] };
  const sales = SALES.map((credits, index) => ({
    id: `${user.uid}:${index}`,
    credits,
    credited: false,
    refunded: false,
    taken: 0,
  }));
  const running: Generation[] = [];
  const requests: Generation['request'][] = [];
  const canAfford = () => expected.balance >= 0.5 * (running.length + 1);
  let clock = 0;

  async function setRefunded(which: number, refunded: boolean) {
    const sale = sales[which]!;
    await applyRefund({ storeTransactionId: sale.id, share: Number(refunded), decidedAt: ++clock });
    if (sale.credited && refunded !== sale.refunded) {
      if (refunded) sale.taken = Math.min(sale.credits, expected.balance);
      expected.balance += refunded ? -sale.taken : sale.taken;
    }
    sale.refunded = refunded;
  }

  const steps: Record<(typeof KINDS)[number], (which: number) => Promise<void>> = {
    async buy(which) {
      const sale = sales[which]!;
      expect(await outcomeOf(creditSale(user.uid, sale.id, sale.credits))).toBe(
        sale.refunded ? 'purchase_revoked' : 'ok',
      );
      if (sale.refunded || sale.credited) return;
      sale.credited = true;
      expected.balance += sale.credits;
    },
    refund: (which) => setRefunded(which, true),
    reverse: (which) => setRefunded(which, false),
    async start() {
      const request = await orderDocument(user);
      const { write, started, finish } = pausedWriter();
      const outcome = outcomeOf(generateDocument(user.uid, request, write));
      expect(await Promise.race([outcome, started.then(() => 'started')])).toBe(
        canAfford() ? 'started' : 'no_credits',
      );
      if (canAfford()) running.push({ request, finish, outcome });
      requests.push(request);
    },
    async finish(which) {
      const [generation] = running.splice(which % running.length, 1);
      if (!generation) return;
      generation.finish();
      expect(await generation.outcome).toBe(expected.balance >= 0.5 ? 'ok' : 'no_credits');
      if (expected.balance < 0.5) return;
      expected.balance -= 0.5;
      expected.paid.push(generation.request.documentId);
    },
    async fail() {
      const failing = () => Promise.reject(new Refusal('model_unavailable'));
      const outcome = await outcomeOf(generateDocument(user.uid, await orderDocument(user), failing));
      expect(outcome).toBe(canAfford() ? 'model_unavailable' : 'no_credits');
    },
    async repeat(which) {
      const request = requests.at(-1 - which);
      if (request) await outcomeOf(generateDocument(user.uid, request, async () => LETTER));
    },
  };
  return { user, expected, running, steps };
}

const HISTORIES = fc.sample(fc.array(stepArbitrary, { minLength: 10, maxLength: 14 }), {
  seed: 2027,
  numRuns: Number(process.env.CREDIT_HISTORIES ?? 25),
});

test.concurrent.for(HISTORIES)(
  'history %#: every draft is paid once, and no balance is below 0',
  async (history) => {
    const { user, expected, running, steps } = await countedAccount();
    for (const { kind, which } of history) {
      await steps[kind](which);
      const balance = await storedBalance(user);
      expect(balance).toBe(expected.balance);
      expect(balance).toBeGreaterThanOrEqual(0);
    }
    while (running.length > 0) await steps.finish(0);

    const [ledger, documents] = await Promise.all([ledgerOf(user), storedRecords(user.uid, 'documents')]);
    const idsOf = (records: { id?: string }[]) => records.map(({ id }) => id).sort();
    expect(balanceOf(ledger)).toBe(expected.balance);
    expect(idsOf(documents.filter(({ content }) => content))).toEqual(expected.paid.sort());
    expect(idsOf(ledger.filter(({ reason }) => reason === 'generate'))).toEqual(expected.paid);
  },
);
