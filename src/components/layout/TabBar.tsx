import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { CORNER, GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Touchable } from '../shared/Touchable';
import { Logo } from './Logo';

const TABS = [
  { route: 'index', name: 'board', icon: 'briefcase' },
  { route: 'documents', name: 'documents', icon: 'file-document' },
  { route: 'profile', name: 'profile', icon: 'account' },
  { route: 'settings', name: 'settings', icon: 'cog' },
] as const;

/** Bottom tabs at phone width, and a sidebar when wide. */
export function TabBar({
  state,
  navigation,
  insets,
  wide,
}: BottomTabBarProps & { wide: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLapelTheme();
  const highlight = { backgroundColor: colors.primaryContainer };
  const frame = wide
    ? [styles.sidebar, { paddingTop: insets.top, marginLeft: insets.left }]
    : { paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      style={[frame, { backgroundColor: colors.elevation.level2, borderColor: colors.outlineVariant }]}
    >
      {wide && (
        <View style={styles.sideItem}>
          <Logo size={32} />
          <Text variant="titleLarge">Lapel</Text>
        </View>
      )}
      <View role="tablist" style={!wide && styles.tabs}>
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={selected}
              style={[styles.target, wide ? selected && highlight : layout.fill]}
              onPress={() => navigation.navigate(route)}
            >
              <View style={wide ? styles.sideItem : styles.tab}>
                <View style={!wide && [styles.pill, selected && highlight]}>
                  <Icon source={selected ? icon : `${icon}-outline`} size={24} color={color} />
                </View>
                <Text
                  variant={wide ? 'labelLarge' : 'labelMedium'}
                  maxFontSizeMultiplier={wide ? undefined : 1.1}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={{ color }}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 240, paddingHorizontal: 8, borderRightWidth: 1, gap: GUTTER },
  sideItem: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingHorizontal: 12 },
  tabs: { flexDirection: 'row' },
  target: { borderRadius: CORNER },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: { borderRadius: 16, overflow: 'hidden', paddingHorizontal: 18, paddingVertical: 3 },
});
