import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShownState } from '../../hooks/useShownState';
import type { TailoredDocument } from '../../types/document';
import { Tag } from '../shared/Tag';

const LOOKS = {
  generating: { tone: 'warning', icon: 'progress-clock' },
  draft: { tone: 'info', icon: 'pencil-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  exported: { tone: 'success', icon: 'check' },
} as const;

export function StateTag({ document }: { document: TailoredDocument }): ReactElement {
  const { t } = useTranslation('documents');
  const state = useShownState(document);
  return <Tag label={t(`states.${state}`)} {...LOOKS[state]} />;
}
