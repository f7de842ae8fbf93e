import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { AI_READINGS_PER_DAY, type ReadCvFailure } from '../../types/callables/readCv';
import { LIMITS } from '../../types/limits';
import { GENERAL_FAILURES, MODEL_FAILURES } from '../../types/refusal';
import { Notice } from '../shared/Notice';

export const FILE_LIMITS = { megabytes: LIMITS.cvFileBytes / 2 ** 20, pages: LIMITS.cvPages };

function isOneOf<Code extends string>(failure: string, codes: readonly Code[]): failure is Code {
  return codes.some((code) => code === failure);
}

export function ReadFailure({ failure, title }: { failure: ReadCvFailure; title?: string }): ReactElement {
  const { t } = useTranslation(['cvImport', 'common']);
  const limits = {
    ...FILE_LIMITS,
    characters: LIMITS.cvText.toLocaleString(useLanguage()),
    limit: AI_READINGS_PER_DAY,
  };
  const message = isOneOf(failure, GENERAL_FAILURES)
    ? t(`common:failures.${failure}`)
    : t(`failures.${isOneOf(failure, MODEL_FAILURES) ? 'model' : failure}`, limits);
  return <Notice tone="error" title={title} message={message} />;
}
