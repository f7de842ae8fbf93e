import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useUserSession } from '../../context/SessionContext';
import { useOnline } from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Button } from '../shared/Button';
import { IconAction } from '../shared/IconAction';
import { Strip } from './Strip';

const REVIEW_PATH = '/settings/unsent';

function RefusedStrip({ number }: { number: number }): ReactElement | null {
  const { t } = useTranslation('settings');
  if (usePathname() === REVIEW_PATH) return null;
  return (
    <Strip
      icon="alert-circle-outline"
      tone="error"
      message={t(number === 1 ? 'sync.oneRefused' : 'sync.manyRefused', { number })}
    >
      <Button mode="text" destructive label={t('sync.review')} onPress={() => router.push(REVIEW_PATH)} />
    </Strip>
  );
}

function Strips(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { status } = useUserSession().engine;
  const { waiting, refused, stalled, storageFull, unstored, unreadable } = useSyncStatus();
  const online = useOnline();
  const connection = online ? t('sync.stalled') : t('common:failures.offline');
  const edits = t(waiting === 1 ? 'sync.oneWaiting' : 'sync.manyWaiting', { number: waiting });
  return (
    <>
      {/* With a connection an edit is gone in a moment, and a strip for each would make the screen jump. */}
      {(!online || (stalled && waiting > 0)) && (
        <Strip
          icon="cloud-off-outline"
          tone="neutral"
          message={waiting > 0 ? `${connection} · ${edits}` : connection}
        />
      )}
      {refused.length > 0 && <RefusedStrip number={refused.length} />}
      {unstored && <Strip icon="harddisk-remove" tone="error" message={t('sync.unstored')} />}
      {storageFull && !unstored && (
        <Strip icon="harddisk" tone="warning" message={t('sync.storageFull')}>
          <IconAction
            icon="close"
            label={t('sync.dismiss')}
            onPress={() => status.setState({ storageFull: false })}
          />
        </Strip>
      )}
      {unreadable && (
        <Strip icon="update" tone="warning" message={t('sync.unreadable')}>
          <IconAction
            icon="close"
            label={t('sync.dismiss')}
            onPress={() => status.setState({ unreadable: false })}
          />
        </Strip>
      )}
    </>
  );
}

/** Says what keeps this device and the server apart. It shows nothing while all is well. */
export function SyncNotice(): ReactElement | null {
  return useSession().status === 'signedIn' ? <Strips /> : null;
}
