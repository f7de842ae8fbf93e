import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { histories, Outcome, startingRecords } from '../../../support/histories';
import { UID } from '../../../support/syncRecords';
import { Device, settle } from './device';
import { Server } from './server';

afterEach(() => vi.useRealTimers());

test('1,000 histories of two devices end alike, with the last write and no deleted record back', async () => {
  const property = fc.asyncProperty(histories, async (steps) => {
    vi.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
    const server = new Server();
    const { jobs, documents } = startingRecords(UID);
    for (const record of jobs) server.put('jobs', record.id, record);
    for (const record of documents) server.put('documents', record.id, record);
    const devices = [await new Device(server).start(), await new Device(server).start()];
    await vi.advanceTimersByTimeAsync(5_000);
    const outcome = new Outcome(UID);

    for (const { kind, device: index, target, count, ms, clockError } of steps) {
      const device = devices[index];
      if (kind === 'edit' || kind === 'remove') await outcome[kind](device.data, target);
      if (kind === 'wait') await vi.advanceTimersByTimeAsync(ms[0]);
      if (kind === 'offline' || kind === 'online') device.setOnline(kind === 'online');
      if (kind === 'loseReplies') device.repliesToLose = count;
      if (kind === 'clock') device.clockError = clockError;
      if (kind === 'delays') device.delays = { request: ms[0], reply: ms[1], feed: ms[2] };
      if (kind === 'crash') {
        device.writesLeft = count;
        await vi.advanceTimersByTimeAsync(ms[0] + ms[1]);
      }
      if (kind === 'crash' || kind === 'restart') await device.start();
    }

    const expectOutcome = async () => {
      for (const { status } of devices) expect(status).toMatchObject({ waiting: 0, refused: [] });
      await outcome.expectOn(
        devices.map(({ data }) => data),
        ({ collection, id }) => server.get(collection, id),
      );
    };
    for (const device of devices) device.setOnline(true);
    await settle();
    await expectOutcome();

    // What they have stored says the same as what they show.
    for (const device of devices) device.setOnline(false);
    for (const device of devices) await device.start();
    await expectOutcome();
  });
  await fc.assert(property, { seed: 20270107, numRuns: 1_000 });
});
