import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { CORNER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { THEMES, type DocumentType, type Theme } from '../../types/choices';
import type { Language } from '../../types/common';
import { Hint } from '../shared/Hint';
import { Touchable } from '../shared/Touchable';
import { ThemePicture } from './ThemePicture';

interface Props {
  type: DocumentType;
  language: Language;
  value: Theme;
  onChange: (theme: Theme) => void;
}

export function ThemePicker({ type, language, value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { colors, tones } = useLapelTheme();
  const chosen = { borderColor: colors.primary, backgroundColor: tones.info.ground };
  return (
    <View role="radiogroup" aria-label={t('theme')} style={layout.stack}>
      {THEMES.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={[styles.option, theme === value ? chosen : { borderColor: colors.outlineVariant }]}
        >
          <View style={styles.content}>
            <ThemePicture type={type} theme={theme} language={language} width={112} />
            <View style={[layout.fill, layout.tightStack]}>
              <View style={layout.row}>
                <Text variant="titleMedium" style={layout.fill}>
                  {t(`common:themes.${theme}`)}
                </Text>
                <Icon
                  source={theme === value ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  color={theme === value ? colors.primary : colors.outline}
                />
              </View>
              <Hint>{t(`themes.${theme}`)}</Hint>
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderRadius: CORNER },
  content: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 10 },
});
