import { checkLine } from '../../src/domain/claims/checkLine';
import type { LineToCheck } from '../../src/domain/claims/reading';

export function answer(question: LineToCheck): { accepted: boolean } {
  return { accepted: checkLine(question).length === 0 };
}
