import { expect, test, vi } from 'vitest';
import { readLink } from '../../../../functions/src/import/readLink';
import { Refusal } from '../../../../src/types/refusal';
import { AD, CLOSE, INTRO, page, TODAY } from './pages';

const LINK = 'https://jobtorvet.example/annonce/7';
const TEASER = page('Skibssmed hos Nordværft', `${INTRO + CLOSE}<a href="/videre/7">Se jobbet</a>`);
const FRAME = page('Nordværft', '<iframe src="https://recruit.example/ad/7"></iframe>');

test.each([
  [TEASER, 'https://jobtorvet.example/videre/7'],
  [FRAME, 'https://recruit.example/ad/7'],
])('a teaser or a frame leads on to the whole ad (%#)', async (first, onward) => {
  const fetchPage = vi.fn().mockResolvedValueOnce(first).mockResolvedValueOnce(page('Skibssmed', AD));
  expect((await readLink(LINK, fetchPage, TODAY)).requirements).toContain('Svendebrev som smed');
  expect(fetchPage.mock.calls).toEqual([[LINK], [onward]]);
});

test('the teaser stands if the whole ad cannot be had', async () => {
  const fetchPage = vi
    .fn()
    .mockResolvedValueOnce(TEASER)
    .mockRejectedValueOnce(new Refusal('site_unreachable'));
  expect(await readLink(LINK, fetchPage, TODAY)).toMatchObject({ title: 'Skibssmed', company: 'Nordværft' });
});

test('a frame within a frame is not followed', async () => {
  const fetchPage = vi.fn().mockResolvedValue(FRAME);
  await expect(readLink(LINK, fetchPage, TODAY)).rejects.toThrow('empty_page');
  expect(fetchPage).toHaveBeenCalledTimes(2);
});
