import { estimatePages } from '../../../src/domain/pages/estimatePages';
import { THEMES } from '../../../src/types/choices';
import type { DocumentContent } from '../../../src/types/content';
import type { Brief } from './brief';

/** In the roomiest theme and with the photo, since the user can change both afterwards at no cost. */
export function mostPages(content: DocumentContent, { choices: { language }, profile }: Brief): number {
  const { photo } = profile.profile;
  return Math.max(...THEMES.map((theme) => estimatePages({ content, language, theme, photo }).pages));
}
