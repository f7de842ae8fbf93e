import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../addresses';
import { serve, type LocalServer } from '../serve';
import { inboxPage, type Mail } from './inboxPage';

const MAILS_KEPT = 500;
const LINK = /https?:\/\/\S+/;
const CODE_LINE = /^\d+ \d+$/m;

/**
 * Takes any mail and sends none on. It prints each link, and shows the mails, newest first, at `/` and as JSON at
 * `/mails?to=`.
 */
export async function startMailServer(smtpPort: number, inboxPort: number): Promise<LocalServer> {
  let mails: Mail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done): void => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const [link = '', code = ''] = [LINK, CODE_LINE].map((pattern) => pattern.exec(text)?.[0]);
        mails = [{ to, subject, text, html: html || '', link, code }, ...mails].slice(0, MAILS_KEPT);
        console.log(`Mail to ${to}: open ${link} or type ${code}`);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`The local mail server: ${error.message}`));
  await once(smtp.listen(smtpPort, HOST), 'listening');

  const inbox = await serve(inboxPort, (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${HOST}`);
    if (pathname === '/mails') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(mails.filter(({ to }) => to === searchParams.get('to'))));
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(inboxPage(mails));
    }
  });

  return {
    url: inbox.url,
    close: async (): Promise<void> => {
      await Promise.all([inbox.close(), new Promise<void>((resolve) => smtp.close(resolve))]);
    },
  };
}
