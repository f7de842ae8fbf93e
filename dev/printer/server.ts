import { text } from 'node:stream/consumers';
import { serve, type LocalServer } from '../serve';
import { chromiumPrinter } from './chromiumPrinter';

const LOCAL_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

/** Answers posted HTML with its PDF. */
export async function startPrinterServer(port: number): Promise<LocalServer> {
  const printer = chromiumPrinter();
  const server = await serve(port, async (request, response) => {
    const { origin = '' } = request.headers;
    if (request.method !== 'POST' || !LOCAL_ORIGIN.test(origin)) return response.writeHead(403).end();
    const pdf = await printer.print({ html: await text(request) });
    return response
      .writeHead(200, { 'Content-Type': 'application/pdf', 'Access-Control-Allow-Origin': origin })
      .end(pdf);
  });
  return {
    url: server.url,
    async close() {
      await Promise.all([server.close(), printer.close()]);
    },
  };
}
