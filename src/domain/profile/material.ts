import type { SectionKey } from '../../types/choices';
import { ITEM_SECTIONS } from '../../types/content';
import type { FullProfile } from '../../types/profile';

/** Whether the enabled sections say anything about what the user can do. A name and hobbies do not. */
export function hasMaterial(full: FullProfile, sections: readonly SectionKey[]): boolean {
  return sections.some((section) => {
    if (section === 'experience' || section === 'education') return full[section].length > 0;
    if (section === 'summary') return full.profile.summary.trim() !== '';
    if (section !== 'skills' && section !== 'projects' && section !== 'certificates') return false;
    return full.items.some((item) => item.kind === ITEM_SECTIONS[section]);
  });
}
