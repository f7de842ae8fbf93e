import { describe, expect, it } from 'vitest';
import { emailLink, phoneLink, prose, webLink } from '../../../../src/domain/pages/links';

describe('links', () => {
  it.each([
    ['https://example.com/me/', 'example.com/me', 'https://example.com/me/'],
    ['http://example.com', 'example.com', 'http://example.com'],
    [' www.example.com/in/søren ', 'www.example.com/in/søren', 'https://www.example.com/in/s%C3%B8ren'],
    ['example.com/a%20b?c=1#d', 'example.com/a%20b?c=1#d', 'https://example.com/a%20b?c=1#d'],
  ])('links %s', (typed, text, href) => {
    expect(webLink(typed)).toMatchObject({ text, href });
  });

  it.each([
    'javascript:alert(1)',
    'data:text/html,x',
    'file:///cv.pdf',
    'ftp://example.com',
    '//example.com',
    'ask me',
  ])('shows %s as typed, with no link', (typed) => expect(webLink(typed)).toEqual({ text: typed }));

  it('links an email address and a phone number only where they are such', () => {
    expect(emailLink('a&b@example.com').href).toBe('mailto:a%26b@example.com');
    expect(emailLink('on request').href).toBeUndefined();
    expect(phoneLink('+44 (0)20 7946-0000').href).toBe('tel:+442079460000');
    expect(phoneLink('00 11 22 33 after 4').href).toBeUndefined();
  });

  it('links an address in a sentence, without its full stop', () => {
    expect(prose('See https://example.com/work. Thanks').filter(({ href }) => href)).toMatchObject([
      { text: 'https://example.com/work.', href: 'https://example.com/work' },
    ]);
  });
});
