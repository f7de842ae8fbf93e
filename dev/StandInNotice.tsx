import type { ReactElement } from 'react';
import { Notice } from '../src/components/shared/Notice';
import { useLanguage } from '../src/hooks/useLanguage';

const MESSAGES = {
  en: "Development: a stand-in model picks and rearranges your profile's own text. It cannot write well or translate.",
  da: 'Udvikling: en stedfortræder for modellen udvælger og flytter rundt på din profils egen tekst. Den kan hverken skrive godt eller oversætte.',
};

export function StandInNotice(): ReactElement {
  return <Notice tone="neutral" icon="flask-outline" message={MESSAGES[useLanguage()]} />;
}
