import { useTranslation } from 'react-i18next';
import type { FormErrorCode } from '../types/formRules';
import { useLanguage } from './useLanguage';

/** Words a message made by `formError`. */
export function useFormError(message: string | undefined): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!message) return undefined;
  const [code, limit] = message.split(':') as [FormErrorCode, string?];
  return t(`form.${code}`, { limit: Number(limit).toLocaleString(language) });
}
