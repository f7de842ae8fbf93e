import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fail, onShutdown, StartupError } from './lifecycle';

const LOG_FOLDER = '.cache/logs';

interface Child {
  name: string;
  command: [string, ...string[]];
  env: Record<string, string | undefined>;
}

function launch(
  { command: [program, ...args], env }: Child,
  stdio: 'pipe' | 'inherit',
): ReturnType<typeof spawn> {
  // In its own process group, it gets our one SIGINT and not the terminal's too: a second one skips its clean-up.
  const child = spawn(program, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', stdio, stdio],
    detached: true,
  });
  onShutdown(async () => {
    if (child.kill('SIGINT')) await once(child, 'exit');
  });
  return child;
}

/** Runs a command to its end, with its output shown. */
export async function runChild(child: Child): Promise<void> {
  const [code] = await once(launch(child, 'inherit'), 'exit');
  if (code !== 0) throw new StartupError(`${child.name} failed.`);
}

/** Starts a server with its output in a log file, and resolves once it prints a line that is `ready`. */
export function startChild(
  child: Child,
  lines: { ready: RegExp; shown: RegExp; fatal?: RegExp },
): Promise<void> {
  mkdirSync(LOG_FOLDER, { recursive: true });
  const log = createWriteStream(`${LOG_FOLDER}/${child.name.toLowerCase()}.log`);
  const running = launch(child, 'pipe');
  running.on('exit', () => fail(new StartupError(`${child.name} stopped. See ${log.path}.`)));
  return new Promise((resolve, reject) => {
    for (const input of [running.stdout, running.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (lines.shown.test(line)) console.log(line);
        if (lines.fatal?.test(line))
          reject(new StartupError(`${child.name} did not start. See ${log.path}.`));
        if (lines.ready.test(line)) resolve();
      });
    }
  });
}
