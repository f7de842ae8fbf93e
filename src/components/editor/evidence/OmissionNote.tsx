import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { citedSources } from '../../../domain/editing/evidence';
import { layout } from '../../../styles/metrics';
import type { Omission, Source } from '../../../types/content';
import { Notice } from '../../shared/Notice';
import { SourceQuote } from './SourceQuote';
import { OMITTED_LOOK } from './standingLooks';

export function OmissionNote({ omission, sources }: { omission: Omission; sources: Source[] }): ReactElement {
  const { t } = useTranslation('editor');
  const cited = citedSources(omission, sources);
  return (
    <Notice message={t(cited.length > 0 ? 'omission.sourced' : 'omission.unsourced')} {...OMITTED_LOOK}>
      {cited.length > 0 && (
        <View style={[layout.fill, layout.stack]}>
          {cited.map((source) => (
            <SourceQuote key={source.id} source={source} />
          ))}
        </View>
      )}
    </Notice>
  );
}
