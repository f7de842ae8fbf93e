import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { estimatePages, EXPECTED_PAGES, type PageEstimate } from '../../domain/pages/estimatePages';
import { useManuscript, type DocumentLook } from '../../hooks/useManuscript';
import { layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import type { DocumentType } from '../../types/choices';
import type { DocumentContent } from '../../types/content';
import { Meter } from '../shared/Meter';

const VERDICTS = {
  fits: { tone: 'success', icon: 'check-circle-outline' },
  nearlyFull: { tone: 'success', icon: 'check-circle-outline' },
  overflows: { tone: 'warning', icon: 'alert-outline' },
  one: { tone: 'neutral', icon: 'file-outline' },
  several: { tone: 'neutral', icon: 'file-multiple-outline' },
  many: { tone: 'warning', icon: 'alert-outline' },
} as const;

const NEARLY_FULL = 0.92;

function verdictOn(type: DocumentType, { pages, fill }: PageEstimate): keyof typeof VERDICTS {
  if (type === 'cv') return pages === 1 ? 'one' : pages <= EXPECTED_PAGES.cv ? 'several' : 'many';
  if (pages > 1) return 'overflows';
  return fill > NEARLY_FULL ? 'nearlyFull' : 'fits';
}

export function PageIndicator({
  document,
  content,
}: {
  document: DocumentLook;
  content: DocumentContent;
}): ReactElement {
  const { t } = useTranslation('documents');
  const manuscript = useDeferredValue(useManuscript(document, content));
  const { pages, fill } = useMemo(() => estimatePages(manuscript), [manuscript]);
  const verdict = verdictOn(content.type, { pages, fill });
  const { tone, icon } = VERDICTS[verdict];
  const { ink } = useLapelTheme().tones[tone];
  return (
    <View style={[layout.tightStack, layout.shrink]}>
      <View style={layout.row}>
        <Icon source={icon} size={18} color={ink} />
        <Text aria-live="polite" variant="labelLarge" style={[layout.shrink, { color: ink }]}>
          {t(`pages.${verdict}`, { pages })}
        </Text>
      </View>
      {content.type === 'letter' && (
        <Meter value={pages > 1 ? 1 : fill} label={t('pages.used')} tone={tone} />
      )}
    </View>
  );
}
