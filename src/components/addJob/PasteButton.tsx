import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../store/feedback';
import { Button } from '../shared/Button';

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }): ReactElement {
  const { t } = useTranslation('addJob');

  async function paste(): Promise<void> {
    // A browser rejects when the user denies access, where a phone gives an empty text.
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) onPaste(text);
    else toast(t('nothingToPaste'));
  }

  return <Button icon="content-paste" label={t('paste')} onPress={paste} />;
}
