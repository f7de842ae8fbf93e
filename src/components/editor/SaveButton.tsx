import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { toast } from '../../store/feedback';
import { Button } from '../shared/Button';

/** Each edit is stored as it is made. This ends the typing and says where the text is. */
export const SaveButton = memo(function SaveButton({ disabled }: { disabled?: boolean }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const online = useOnline();
  const unstored = useSyncStatus((status) => status.unstored);

  function confirmSaved(): void {
    Keyboard.dismiss();
    if (unstored) toast(t('saved.unstored'));
    else toast(online ? t('common:saved') : t('saved.offline'));
  }

  return <Button grow label={t('common:save')} disabled={disabled} onPress={confirmSaved} />;
});
