import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetActions } from '../../hooks/useSheetActions';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Sheet } from '../shared/Sheet';

interface Props {
  title: string;
  /** Done keeps the sheet open while a form has an invalid value. Dismissing it discards that value. */
  forms: { finish: () => Promise<boolean> }[];
  onClose: () => void;
  children: ReactNode;
}

/** For details that a document has copied from the profile or the job. */
export function DetailsSheet({ title, forms, onClose, children }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);

  async function saveForms(): Promise<boolean> {
    const results = await Promise.all(forms.map(({ finish }) => finish()));
    return results.every(Boolean);
  }

  const { submitSheet, dismissSheet } = useSheetActions(saveForms, onClose);

  return (
    <Sheet
      title={title}
      onClose={dismissSheet}
      footer={<Button grow mode="filled" label={t('common:done')} onPress={submitSheet} />}
    >
      <Hint>{t('thisDocumentOnly')}</Hint>
      {children}
    </Sheet>
  );
}
