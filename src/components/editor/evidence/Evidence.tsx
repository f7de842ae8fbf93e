import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { citedSources, standingOf } from '../../../domain/editing/evidence';
import type { Source, Traced } from '../../../types/content';
import { Hint } from '../../shared/Hint';
import { SourceQuote } from './SourceQuote';
import { StandingTag } from './StandingTag';

interface Props extends Pick<Traced, 'origin' | 'sourceIds'> {
  sources: Source[];
}

/** How a text came about, and the words behind it. */
export function Evidence({ sources, ...part }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const standing = standingOf(part);
  const cited = citedSources(part, sources);
  const hint =
    cited.length > 0 || standing === 'from_job'
      ? t(`standings.${standing}.hint`)
      : t(standing === 'user' ? 'unsourced.user' : 'unsourced.checked');
  return (
    <View style={styles.evidence}>
      <StandingTag standing={standing} />
      <Hint>{hint}</Hint>
      {cited.map((source) => (
        <SourceQuote key={source.id} source={source} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ evidence: { gap: 8 } });
