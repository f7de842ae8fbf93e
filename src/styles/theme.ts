import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { FONT } from './fonts';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error' | 'accent';

export interface LapelTheme extends MD3Theme {
  /** `ink` reads on its own `ground` and on the screen's. */
  tones: Record<Tone, { ink: string; ground: string }>;
  /** Laid over a control while it is pressed. */
  pressShade: string;
}

function familyFor(variant: string): string {
  if (/^(body|default)/.test(variant)) return FONT.regular;
  return /^(label|titleSmall)/.test(variant) ? FONT.semibold : FONT.bold;
}

// Each weight is its own family: a fontWeight on top would make Android fall back to the system font.
const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, fontFamily: familyFor(variant), fontWeight: 'normal', letterSpacing: 0 },
  ]),
) as MD3Theme['fonts'];

function elevation(low: string, middle: string, high: string): MD3Theme['colors']['elevation'] {
  return { level0: 'transparent', level1: low, level2: middle, level3: high, level4: high, level5: high };
}

export const lightTheme: LapelTheme = {
  ...MD3LightTheme,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#1746C8',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DFE7FF',
    onPrimaryContainer: '#0A2470',
    secondary: '#4A5573',
    secondaryContainer: '#DFE7FF',
    onSecondaryContainer: '#0A2470',
    tertiary: '#B8362A',
    tertiaryContainer: '#FFE4DF',
    onTertiaryContainer: '#5C130C',
    background: '#FFFFFF',
    onBackground: '#151923',
    surface: '#FFFFFF',
    onSurface: '#151923',
    surfaceVariant: '#E7EBF4',
    onSurfaceVariant: '#4C5467',
    outline: '#757E93',
    outlineVariant: '#D6DBE7',
    inverseSurface: '#232938',
    inverseOnSurface: '#F2F5FC',
    inversePrimary: '#AFC2FF',
    backdrop: 'rgba(15, 18, 25, 0.5)',
    elevation: elevation('#F8FAFE', '#F2F5FC', '#FFFFFF'),
  },
  pressShade: 'rgba(21, 25, 35, 0.14)',
  tones: {
    neutral: { ink: '#4C5467', ground: '#EDF0F7' },
    info: { ink: '#1746C8', ground: '#E9EFFF' },
    success: { ink: '#17693C', ground: '#E0F4E7' },
    warning: { ink: '#7D5200', ground: '#FFF1D3' },
    error: { ink: '#B3261E', ground: '#FCE9E7' },
    accent: { ink: '#B8362A', ground: '#FFE9E5' },
  },
};

export const darkTheme: LapelTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#AFC2FF',
    onPrimary: '#06206B',
    primaryContainer: '#21398A',
    onPrimaryContainer: '#DFE7FF',
    secondary: '#BAC4E2',
    secondaryContainer: '#21398A',
    onSecondaryContainer: '#DFE7FF',
    tertiary: '#FFB4A8',
    tertiaryContainer: '#6E1F16',
    onTertiaryContainer: '#FFE4DF',
    background: '#0F1219',
    onBackground: '#E6E9F2',
    surface: '#0F1219',
    onSurface: '#E6E9F2',
    surfaceVariant: '#2A3141',
    onSurfaceVariant: '#B4BCCF',
    outline: '#868FA5',
    outlineVariant: '#343C4E',
    inverseSurface: '#E6E9F2',
    inverseOnSurface: '#1A1F2B',
    inversePrimary: '#1746C8',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    elevation: elevation('#141822', '#1A1F2B', '#1F2533'),
  },
  pressShade: 'rgba(230, 233, 242, 0.2)',
  tones: {
    neutral: { ink: '#B4BCCF', ground: '#242A38' },
    info: { ink: '#AFC2FF', ground: '#1A2650' },
    success: { ink: '#86D9A4', ground: '#12301F' },
    warning: { ink: '#F3C06B', ground: '#382A0C' },
    error: { ink: '#F2B8B5', ground: '#451815' },
    accent: { ink: '#FFB4A8', ground: '#481B15' },
  },
};

/** The logo's colours, the same in light and dark. */
export const BRAND = { cobalt: '#1746C8', coral: '#FF7A66', white: '#FFFFFF' };

export function useLapelTheme(): LapelTheme {
  return useTheme<LapelTheme>();
}
