import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Loading } from './Loading';
import { Screen } from './Screen';

interface Props {
  tab?: boolean;
  children: ReactElement;
}

/** On a new device, holds a screen back until the records are here, so that it never says "nothing here" wrongly. */
export function WhenLoaded({ tab, children }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  if (useSyncStatus((status) => status.loaded)) return children;
  return (
    <Screen tab={tab} title="Lapel">
      <Loading message={t(online ? 'fetching' : 'fetchingOffline')} />
    </Screen>
  );
}
