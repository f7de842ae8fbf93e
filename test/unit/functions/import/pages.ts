import type { FetchedPage } from '../../../../functions/src/import/fetchPage';

export const TODAY = '2027-01-07';

export const INTRO =
  '<p>Vi søger en ny kollega til vores værksted ved havnen, hvor vi holder øens færger og fiskekuttere sejlende hele året rundt.</p>';
export const TASKS =
  '<h2>Dine opgaver</h2><ul><li>Svejsning af skrog</li><li><p>Eftersyn af ror og skruer</p></li></ul>';
export const WANTED =
  '<h2>Om dig</h2><ul><li>Svendebrev som smed</li><li>Erfaring med TIG-svejsning</li></ul>';
export const CLOSE =
  '<p>Stillingen er på fuld tid, og vi tilbyder løn efter overenskomst. Send din ansøgning i dag.</p>';
export const AD = INTRO + TASKS + WANTED + CLOSE;

export function page(title: string, body: string, reply: Partial<FetchedPage> = {}): FetchedPage {
  const html = `<!doctype html><html><head><title>${title}</title></head><body>${body}</body></html>`;
  return {
    url: 'https://jobtorvet.example/annonce/7',
    status: 200,
    contentType: 'text/html',
    bytes: Buffer.from(html),
    ...reply,
  };
}
