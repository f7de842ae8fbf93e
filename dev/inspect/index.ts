import { createInterface } from 'node:readline';

/** One set of questions, answered by the functions that the product calls. */
interface Inspector {
  answer(question: never): unknown;
  close?: () => Promise<void>;
}

const INSPECTORS: Record<string, () => Promise<Inspector>> = {
  documents: () => import('./documents'),
  claims: () => import('./claims'),
  matches: () => import('./matches'),
  pages: () => import('./pages'),
  ads: () => import('./ads'),
  cvs: () => import('./cvs'),
};

async function main(set: string = ''): Promise<void> {
  const inspector = await INSPECTORS[set]?.();
  if (!inspector) {
    console.error(`Usage: npm run -s inspect -- ${Object.keys(INSPECTORS).join('|')}`);
    process.exit(2);
  }
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await inspector.answer(JSON.parse(line) as never)));
  }
  await inspector.close?.();
}

void main(process.argv[2]);
