import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { FontLoader } from '../../src/domain/pages/html';

export const FONT_FOLDER = resolve('assets/fonts/documents');

/** Reads the documents' fonts in Node, which has no asset system. */
export const readFont: FontLoader = (face) => readFile(resolve(FONT_FOLDER, `${face}.ttf`), 'base64');
