import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { useProfile } from '../../hooks/useProfile';
import { TOUCH_TARGET } from '../../styles/metrics';
import { Touchable } from '../shared/Touchable';

const SIZE = 32;

function initialsOf(fullName: string): string {
  const initials = fullName
    .normalize()
    .split(/\s+/)
    .flatMap((word) => [...word].slice(0, 1));
  return [...initials.slice(0, 1), ...initials.slice(1).slice(-1)].join('').toUpperCase();
}

export function UserAvatar(): ReactElement {
  const { t } = useTranslation();
  const { fullName, photo } = useProfile();
  const initials = initialsOf(fullName);
  return (
    <Touchable
      role="button"
      aria-label={t('yourProfile')}
      style={styles.target}
      onPress={() => router.navigate('/profile')}
    >
      {photo ? (
        <Avatar.Image size={SIZE} source={{ uri: photo }} />
      ) : initials ? (
        <Avatar.Text size={SIZE} label={initials} maxFontSizeMultiplier={1} labelStyle={styles.initials} />
      ) : (
        <Avatar.Icon size={SIZE} icon="account" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: (TOUCH_TARGET - SIZE) / 2, borderRadius: TOUCH_TARGET / 2 },
  initials: { fontSize: 13 },
});
