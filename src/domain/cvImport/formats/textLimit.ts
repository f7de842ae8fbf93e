import { LIMITS } from '../../../types/limits';
import { Refusal } from '../../../types/refusal';

/** An export holds a whole career with every publication, so it may be longer than a CV. */
const MAX_EXPORT_TEXT_LENGTH = 4 * LIMITS.cvText;

export function assertExportLength(characterCount: number): void {
  if (characterCount > MAX_EXPORT_TEXT_LENGTH) throw new Refusal('too_much_text');
}
