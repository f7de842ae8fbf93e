import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { citedSources, standingOf } from '../../../domain/editing/evidence';
import { TOUCH_TARGET } from '../../../styles/metrics';
import type { Source, Traced } from '../../../types/content';
import { Button } from '../../shared/Button';
import { Hint } from '../../shared/Hint';
import { SourceQuote } from './SourceQuote';
import { StandingTag } from './StandingTag';

interface Props {
  part: Traced;
  sources: Source[];
  /** In a list, where the usual explanation would be repeated for every line. */
  brief?: boolean;
  /** Missing where the profile has no other words for it. */
  onOwnWords?: () => void;
}

/** How a text came about, and the words behind it. */
export function Evidence({ part, sources, brief, onOwnWords }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const standing = standingOf(part);
  const cited = citedSources(part, sources);
  const isUsual = standing === 'written' || standing === 'copied';
  const hint =
    cited.length > 0 || standing === 'from_job'
      ? t(`standings.${standing}.hint`)
      : t(standing === 'user' ? 'unsourced.user' : 'unsourced.checked');
  return (
    <View>
      <View style={styles.verdict}>
        <View>
          <StandingTag standing={standing} />
        </View>
        {onOwnWords && <Button mode="text" label={t('useOwnWords')} onPress={onOwnWords} />}
      </View>
      <View style={styles.sources}>
        {!(brief && isUsual) && <Hint>{hint}</Hint>}
        {cited.map((source) => (
          <SourceQuote key={source.id} source={source} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
  },
  sources: { gap: 8 },
});
