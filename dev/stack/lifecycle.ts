/** A failure that one line explains. */
export class StartupError extends Error {}

const cleanUps: (() => unknown)[] = [];
let stopping = false;

export function onShutdown(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

export async function shutDown(exitCode: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
  process.exit(exitCode);
}

export function fail(error: unknown): void {
  if (!stopping) console.error(error instanceof StartupError ? error.message : error);
  void shutDown(1);
}

/** Runs `main`, and stops whatever it started on Ctrl-C or on a failure. */
export function supervise(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  process.on('uncaughtException', fail);
  main().catch(fail);
}
