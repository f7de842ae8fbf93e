import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Standing } from '../../../domain/editing/evidence';
import { Tag } from '../../shared/Tag';
import { STANDING_LOOKS } from './standingLooks';

export function StandingTag({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation('editor');
  return <Tag label={t(`standings.${standing}.title`)} {...STANDING_LOOKS[standing]} />;
}
