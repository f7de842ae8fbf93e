import { uniqBy } from 'es-toolkit';
import { checkAdditions } from './additionRule';
import { checkCredentials } from './credentialRule';
import { checkFigures } from './figureRule';
import type { Finding } from './finding';
import { checkInvolvement } from './involvementRule';
import { checkLevels } from './levelRule';
import { checkNames } from './nameRule';
import { checkNegations } from './negationRule';
import { checkRank } from './rankRule';
import { readLine, type LineToCheck } from './reading';
import { checkShare } from './shareRule';

const RULES = [
  checkFigures,
  checkNegations,
  checkCredentials,
  checkRank,
  checkShare,
  checkInvolvement,
  checkLevels,
  checkNames,
  checkAdditions,
];

/** What a written line says beyond the facts that it cites. No findings means that it is accepted. */
export function checkLine(input: LineToCheck): Finding[] {
  if (input.sources.includes(input.line)) return [];
  const reading = readLine(input);
  return uniqBy(
    RULES.flatMap((rule) => rule(reading)),
    (finding) => finding.text,
  );
}
