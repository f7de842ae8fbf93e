import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Sheet } from '../shared/Sheet';

interface Props {
  title: string;
  /** The sheet stays open while one of them holds something that could not be saved. */
  forms: { finish: () => Promise<boolean> }[];
  onClose: () => void;
  children: ReactNode;
}

/** For details that a document has copied from the profile or the job. */
export function DetailsSheet({ title, forms, onClose, children }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);

  async function close(): Promise<void> {
    const saved = await Promise.all(forms.map(({ finish }) => finish()));
    if (saved.every(Boolean)) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button grow mode="filled" label={t('common:done')} onPress={close} />}
    >
      <Hint>{t('thisDocumentOnly')}</Hint>
      {children}
    </Sheet>
  );
}
