import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as Span } from 'react-native';
import { Text } from 'react-native-paper';
import { markAdWording } from '../../../domain/matching/adWording';
import { FONT } from '../../../styles/fonts';
import { useLapelTheme } from '../../../styles/theme';
import { Hint } from '../../shared/Hint';

/** Heavier as well as coloured, so that the mark does not rest on colour alone. */
function AdMark({ children }: { children: string }): ReactElement {
  const { ink, ground } = useLapelTheme().tones.info;
  return <Span style={[styles.mark, { color: ink, backgroundColor: ground }]}>{children}</Span>;
}

export function AdWordingKey(): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Hint>
      <AdMark>{t('comparison.adWording')}</AdMark> {t('comparison.isMarked')}
    </Hint>
  );
}

/** A text with the wording that it shares with the ad marked. */
export const AdWording = memo(function AdWording({
  text,
  adText,
}: {
  text: string;
  adText: string;
}): ReactElement {
  return (
    <Text variant="bodyLarge">
      {markAdWording(text, adText).map((piece, index) =>
        piece.fromAd ? <AdMark key={index}>{piece.text}</AdMark> : piece.text,
      )}
    </Text>
  );
});

const styles = StyleSheet.create({ mark: { fontFamily: FONT.semibold } });
