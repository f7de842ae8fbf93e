import { load } from 'cheerio/slim';
import { inlineTextBoxes } from './textBoxes';

/** Bookmark names that mark where each block of the merged document begins. */
export const BLOCK_MARKERS = { margin: 'lapel:margin', content: 'lapel:content' };

/** Elements that mammoth skips or that refer to their own part's relationships, with equivalents that it reads. */
const EQUIVALENT_TAGS = {
  'w\\:ptab': 'w:tab',
  'w\\:cr': 'w:br',
  'w\\:fldSimple, w\\:hyperlink': 'w:customXml',
};

function createMarker(kind: keyof typeof BLOCK_MARKERS): string {
  return `<w:bookmarkStart w:name="${BLOCK_MARKERS[kind]}"/>`;
}

/** The root element is renamed, not removed, because it declares the part's namespaces. */
function convertMargins(parts: readonly string[]): string {
  return parts
    .map((xml) => xml.slice(Math.max(xml.indexOf('<w:'), 0)).replace(/(<\/?w:)(?:hdr|ftr)\b/g, '$1customXml'))
    .map((xml) => createMarker('margin') + xml)
    .join('');
}

/** mammoth reads only a document's body, so page headers, footers and text boxes are moved into it. */
export function mergeParts(
  documentXml: string,
  headers: readonly string[],
  footers: readonly string[],
): string {
  const $ = load(documentXml, { xml: { decodeEntities: false } });
  const body = $('w\\:body').first();
  body.prepend(convertMargins(headers) + createMarker('content')).append(convertMargins(footers));
  const sidebars = inlineTextBoxes($);
  body.append(sidebars.map((xml) => createMarker('content') + xml).join(''));
  $('w\\:drawing, w\\:pict, w\\:object').empty();
  for (const [selector, tagName] of Object.entries(EQUIVALENT_TAGS)) {
    for (const element of $.root().find(selector)) element.tagName = tagName;
  }
  return $.xml();
}
