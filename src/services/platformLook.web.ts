import type { Look } from './platformLook';

/** Scroll bars follow the app's appearance, and screen readers its language. */
export function tellPlatform({ appearance, language }: Look): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  document.documentElement.lang = language;
}
