import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAGIC_LINK_FAILURES } from '../../types/callables/magicLink';
import { reasonOf } from '../../types/refusal';
import { Notice } from '../shared/Notice';

export function SignInFailure({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  if (!error) return null;
  const messages = {
    ...t('common:failures', { returnObjects: true }),
    ...t('failures', { returnObjects: true }),
  };
  return <Notice tone="error" message={messages[reasonOf(error, MAGIC_LINK_FAILURES)]} />;
}
