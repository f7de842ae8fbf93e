import { SECTION_KEYS, type SectionKey } from '../../types/choices';
import { ITEM_SECTIONS } from '../../types/content';
import type { FullProfile } from '../../types/profile';

export function toggleSection(sections: readonly SectionKey[], toggled: SectionKey): SectionKey[] {
  return SECTION_KEYS.filter((section) => sections.includes(section) !== (section === toggled));
}

/** Whether a section would come out empty. The summary and the motivation are written from the others. */
export function isEmptySection(full: FullProfile, section: SectionKey): boolean {
  if (section === 'summary' || section === 'motivation') return false;
  if (section === 'contact') return !(full.profile.email || full.profile.phone || full.profile.location);
  if (section === 'experience' || section === 'education') return full[section].length === 0;
  return !full.items.some(({ kind }) => kind === ITEM_SECTIONS[section]);
}
