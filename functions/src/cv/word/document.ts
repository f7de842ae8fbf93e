import { sumBy } from 'es-toolkit';
import { strFromU8, strToU8, zipSync } from 'fflate';
import mammoth from 'mammoth';
import { unpack } from '../../../../src/domain/cvImport/formats/archive';
import { LIMITS } from '../../../../src/types/limits';
import { Refusal } from '../../../../src/types/refusal';
import { mergeParts } from './mergeParts';

/** The parts of mammoth's document tree that are read here. */
export interface WordNode {
  type: string;
  children?: WordNode[];
  value?: string;
  name?: string;
  styleName?: string | null;
  numbering?: object | null;
  isBold?: boolean;
  isItalic?: boolean;
  fontSize?: number | null;
}

const XML_PART = /\.(?:xml|rels)$/;
const MAIN_PART = /^word\/document\d*\.xml$/;
const HEADER_PART = /^word\/header\d*\.xml$/;
const FOOTER_PART = /^word\/footer\d*\.xml$/;
/** Parsing takes kilobytes of memory per element, so the unpacked size alone does not bound it. */
const MAX_XML_ELEMENTS = 100_000;
/** Moving a text box takes time in proportion to the size of the document. */
const MAX_TEXT_BOXES = 1_000;
/** Leaves room for padding and repeated headers, which do not count toward `LIMITS.cvText`. */
const MAX_RAW_TEXT_LENGTH = 2 * LIMITS.cvText;

function exceedsElementLimits(xml: string): boolean {
  const hasMoreThan = (limit: number, tag: RegExp): boolean => xml.split(tag, limit + 2).length > limit + 1;
  return hasMoreThan(MAX_XML_ELEMENTS, /<(?!\/)/) || hasMoreThan(MAX_TEXT_BOXES, /<w:txbxContent/);
}

function countCharacters(nodes: readonly WordNode[]): number {
  return sumBy(nodes, ({ value = '', children = [] }) => value.length + countCharacters(children));
}

async function parseParts(parts: ReadonlyMap<string, string>): Promise<WordNode[]> {
  const findParts = (pattern: RegExp): string[] =>
    [...parts].flatMap(([path, xml]) => (pattern.test(path) ? xml : []));
  const mainPath = [...parts.keys()].find((path) => MAIN_PART.test(path));
  let nodes: WordNode[] = [];
  const transformDocument = (document: WordNode): WordNode => {
    nodes = document.children ?? [];
    return { ...document, children: [] };
  };
  try {
    const files = [...parts].map(([path, xml]) => [
      path,
      strToU8(path === mainPath ? mergeParts(xml, findParts(HEADER_PART), findParts(FOOTER_PART)) : xml),
    ]);
    const buffer = Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
    await mammoth.convertToHtml({ buffer }, { transformDocument });
  } catch {
    throw new Refusal('damaged');
  }
  return nodes;
}

/** mammoth gets only the XML, unpacked within our limit and packed again, so it never inflates a user's archive. */
export async function openWordFile(bytes: Uint8Array): Promise<WordNode[]> {
  const parts = new Map([...unpack(bytes, XML_PART)].map(([path, content]) => [path, strFromU8(content)]));
  const pages = /<Pages>(\d+)</.exec(parts.get('docProps/app.xml') ?? '')?.[1];
  if (Number(pages) > LIMITS.cvPages) throw new Refusal('too_many_pages');
  if (exceedsElementLimits([...parts.values()].join(''))) throw new Refusal('too_much_text');
  const nodes = await parseParts(parts);
  if (countCharacters(nodes) > MAX_RAW_TEXT_LENGTH) throw new Refusal('too_much_text');
  return nodes;
}
