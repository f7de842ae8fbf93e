import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { Preferences } from '../../hooks/useSettings';
import { i18n, phoneLanguage } from '../../i18n';
import { tellPlatform } from '../../services/platformLook';
import { darkTheme, lightTheme } from '../../styles/theme';
import { FeedbackHost } from '../layout/FeedbackHost';
import { Glyph } from '../shared/Glyph';

const PAPER_SETTINGS = { icon: Glyph };

interface Props extends Partial<Pick<Preferences, 'appearance' | 'appLanguage'>> {
  children: ReactNode;
}

/** The theme and the language that everything inside is shown in. */
export function AppLook({ appearance = 'system', appLanguage = 'system', children }: Props): ReactElement {
  const phoneScheme = useColorScheme();
  const theme = (appearance === 'system' ? phoneScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  const language = appLanguage === 'system' ? phoneLanguage() : appLanguage;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    tellPlatform({ appearance, language });
  }, [appearance, language]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  const navigationTheme = useMemo(() => {
    const { primary, background, elevation, onSurface, outlineVariant, error } = theme.colors;
    const colors = {
      primary,
      background,
      card: elevation.level2,
      text: onSurface,
      border: outlineVariant,
      notification: error,
    };
    return { ...DefaultTheme, dark: theme.dark, colors };
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <FeedbackHost />
    </PaperProvider>
  );
}
