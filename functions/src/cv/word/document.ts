import { strFromU8, strToU8, zipSync } from 'fflate';
import mammoth from 'mammoth';
import { unpack } from '../../../../src/domain/cvImport/formats/archive';
import { LIMITS } from '../../../../src/types/limits';
import { Refusal } from '../../../../src/types/refusal';

/** The parts of mammoth's document tree that are read here. */
export interface WordNode {
  type: string;
  children?: WordNode[];
  value?: string;
  href?: string;
  styleName?: string | null;
  numbering?: object | null;
  isBold?: boolean;
  isItalic?: boolean;
  fontSize?: number | null;
}

const XML_PART = /\.(?:xml|rels)$/;
const MAIN_PART = 'word/document.xml';

async function treeOf(parts: Record<string, Uint8Array>): Promise<WordNode[]> {
  let nodes: WordNode[] = [];
  const transformDocument = (document: WordNode): WordNode => {
    nodes = document.children ?? [];
    return { ...document, children: [] };
  };
  try {
    await mammoth.convertToHtml({ buffer: Buffer.from(zipSync(parts, { level: 0 })) }, { transformDocument });
  } catch {
    throw new Refusal('damaged');
  }
  return nodes;
}

/** mammoth skips page headers and footers, where many CVs keep the name. So each is handed to it as a document. */
async function marginsOf(parts: Map<string, Uint8Array>, name: RegExp): Promise<WordNode[]> {
  const documents = [...parts]
    .filter(([path]) => name.test(path))
    .map(([, xml]) =>
      strFromU8(xml)
        .replace(/<w:(?:hdr|ftr)\b([^>]*)>/, '<w:document$1><w:body>')
        .replace(/<\/w:(?:hdr|ftr)>/, '</w:body></w:document>'),
    )
    .filter((xml) => xml.includes('</w:t>'));
  return (await Promise.all(documents.map((xml) => treeOf({ [MAIN_PART]: strToU8(xml) })))).flat();
}

/** mammoth gets only the XML, unpacked within our limit and packed again, so it never inflates a user's archive. */
export async function openWordFile(
  bytes: Uint8Array,
): Promise<Record<'header' | 'body' | 'footer', WordNode[]>> {
  const parts = unpack(bytes, XML_PART);
  const pages = /<Pages>(\d+)</.exec(strFromU8(parts.get('docProps/app.xml') ?? new Uint8Array()))?.[1];
  if (Number(pages) > LIMITS.cvPages) throw new Refusal('too_many_pages');
  return {
    header: await marginsOf(parts, /^word\/header\d?\.xml$/),
    body: await treeOf(Object.fromEntries(parts)),
    footer: await marginsOf(parts, /^word\/footer\d?\.xml$/),
  };
}
