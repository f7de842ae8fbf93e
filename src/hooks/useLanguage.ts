import { useTranslation } from 'react-i18next';
import type { Language } from '../types/common';

/** The language that the app is shown in. A document has its own. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'da' ? 'da' : 'en';
}
