import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { formatCredits, GENERATION_COST } from '../../domain/credits';
import { useBalance } from '../../hooks/useBalance';
import type { Generation } from '../../hooks/useGenerate';
import { useLanguage } from '../../hooks/useLanguage';
import { layout } from '../../styles/metrics';
import { Notice } from '../shared/Notice';
import { BlockerNotice } from './BlockerNotice';

/** The cost, and whatever stands in the way. Shown wherever a document can be ordered. */
export function GenerationTerms({
  generation: { jobId, blockers, failure },
}: {
  generation: Generation;
}): ReactElement {
  const { t } = useTranslation(['wizard', 'common']);
  const { ModelNotice } = useServices();
  const language = useLanguage();
  const balance = formatCredits(useBalance(), language);
  return (
    <View style={layout.stack}>
      {failure && <Notice tone="error" title={t('notStarted')} message={t(`common:failures.${failure}`)} />}
      <Notice
        icon="wallet-outline"
        title={t('cost', { cost: formatCredits(GENERATION_COST, language), balance })}
        message={t('costHint')}
      />
      {blockers.map((blocker) => (
        <BlockerNotice key={blocker} blocker={blocker} jobId={jobId} />
      ))}
      {ModelNotice && <ModelNotice />}
    </View>
  );
}
