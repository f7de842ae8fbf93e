import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useOnline } from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { toast } from '../../store/feedback';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';

interface Props {
  status?: ReactNode;
  disabled?: boolean;
  onExport: () => void;
}

export const DraftActions = memo(function DraftActions({ status, disabled, onExport }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const online = useOnline();
  const unstored = useSyncStatus((sync) => sync.unstored);
  // Above a keyboard, a small phone has room for one row only.
  const typing = useKeyboardShown() && !!status;

  /** Each edit is stored as it is made, so Save ends the typing and says where the text is. */
  function confirmSaved(): void {
    Keyboard.dismiss();
    if (unstored) toast(t('saved.unstored'));
    else toast(online ? t('common:saved') : t('saved.offline'));
  }

  return (
    <>
      {status && <View style={typing ? layout.fill : styles.ownRow}>{status}</View>}
      <Button grow={!typing} label={t('common:save')} disabled={disabled} onPress={confirmSaved} />
      {!typing && (
        <Button
          grow
          mode="filled"
          icon="export-variant"
          label={t('exportPdf')}
          disabled={disabled}
          onPress={onExport}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ ownRow: { width: '100%' } });
