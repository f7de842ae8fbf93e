import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { usePacks } from '../../hooks/usePacks';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Loading } from '../shared/Loading';
import { Notice } from '../shared/Notice';
import { PackCard } from './PackCard';

interface Props {
  buyingId: string | undefined;
  disabled: boolean;
  onBuy: (packId: string) => void;
}

export function PackList({ buyingId, disabled, onBuy }: Props): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const online = useOnline();
  const { packs, loading, reload } = usePacks();

  if (!online) {
    return (
      <Notice
        tone="neutral"
        icon="wifi-off"
        title={t('common:failures.offline')}
        message={t('packs.offline')}
      />
    );
  }
  if (loading) return <Loading message={t('packs.loading')} />;
  if (packs.length === 0) {
    return (
      <Notice tone="warning" message={t('packs.unavailable')}>
        <Button label={t('common:retry')} icon="refresh" onPress={reload} />
      </Notice>
    );
  }
  return (
    <>
      {packs.map((pack) => (
        <PackCard
          key={pack.id}
          pack={pack}
          busy={pack.id === buyingId}
          disabled={disabled}
          onBuy={() => onBuy(pack.id)}
        />
      ))}
      <Hint>{t('packs.terms')}</Hint>
    </>
  );
}
