import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkImport } from '../../hooks/useLinkImport';
import { useOnline } from '../../hooks/useOnline';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import {
  DAILY_IMPORT_LIMIT,
  PAGE_FAILURES,
  type ImportFailure,
  type PageFailure,
} from '../../types/callables/importJob';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Loading } from '../shared/Loading';
import { Notice } from '../shared/Notice';

interface Props {
  link: LinkImport;
  onEnterText: () => void;
}

function isPageFailure(failure: ImportFailure): failure is PageFailure {
  return PAGE_FAILURES.some((reason) => reason === failure);
}

/** How the import stands. Whatever stops it comes with the way round: entering the text. */
export function ImportStatus({ link: { busy, failure, retry }, onEnterText }: Props): ReactElement {
  const { t } = useTranslation(['addJob', 'common']);
  const online = useOnline();
  const limit = DAILY_IMPORT_LIMIT;
  const left = limit - (useRecord('importLog', useToday())?.count ?? 0);
  const pasteText = <Button icon="text-box-outline" label={t('link.pasteText')} onPress={onEnterText} />;

  if (busy) return <Loading message={`${t('link.reading')}\n${t('link.slow')}`} />;
  if (!online) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('common:failures.offline')}
        message={t('link.offlineHint')}
      >
        {pasteText}
      </Notice>
    );
  }
  if (failure === 'limit_reached' || (!failure && left <= 0)) {
    return (
      <Notice tone="warning" message={t('link.limitReached', { limit })}>
        <Button icon="text-box-outline" label={t('link.enterManually')} onPress={onEnterText} />
      </Notice>
    );
  }
  if (!failure || failure === 'offline') return <Hint>{t('link.left', { left, limit })}</Hint>;
  const reason =
    isPageFailure(failure) || failure === 'rate_limited'
      ? t(`refusals.${failure}`)
      : t(`common:failures.${failure}`);
  return (
    <Notice tone="error" message={retry === 'used' ? t('link.retriesUsed') : reason}>
      {pasteText}
    </Notice>
  );
}
