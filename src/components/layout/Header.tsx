import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { goBack } from '../../services/navigation';
import { GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { SyncNotice } from '../settings/SyncNotice';
import { IconAction } from '../shared/IconAction';
import { Logo } from './Logo';
import { UserAvatar } from './UserAvatar';

export interface HeaderProps {
  title: string;
  /** A tab shows the logo and the avatar; any other screen shows the way back. */
  tab?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
}

export function Header({ title, tab, actions, onBack = goBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLapelTheme();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <View role="banner" style={{ backgroundColor: colors.elevation.level2, paddingTop: insets.top }}>
      <View style={[layout.row, styles.bar, tab && styles.tabBar]}>
        {tab ? (
          !wide && <Logo size={32} />
        ) : (
          <IconAction icon="arrow-left" label={t('back')} onPress={onBack} />
        )}
        <Text
          role="heading"
          aria-level={1}
          variant="titleLarge"
          // Wrapping would split a long Danish compound mid-word.
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
        {tab && <UserAvatar />}
      </View>
      <SyncNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: 6, gap: 4 },
  tabBar: { paddingLeft: GUTTER },
  title: { flex: 1, minWidth: 0, fontSize: 20, marginLeft: 6 },
});
