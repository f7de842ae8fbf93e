import which from 'which';

const CANDIDATES = [
  // Preferred: without the browser UI, a test needs about half the CPU time.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CANDIDATES;
  return names.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}
