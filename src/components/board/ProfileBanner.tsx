import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasMaterial } from '../../domain/profile/material';
import { useFullProfile } from '../../hooks/useProfile';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';

export function ProfileBanner(): ReactElement | null {
  const { t } = useTranslation('jobs');
  if (hasMaterial(useFullProfile(), ['experience', 'education'])) return null;
  return (
    <Notice icon="account-edit-outline" title={t('board.profileTitle')} message={t('board.profileMessage')}>
      <Button
        icon="file-upload-outline"
        label={t('board.importCv')}
        onPress={() => router.navigate('/profile/import')}
      />
      <Button mode="text" label={t('board.typeProfile')} onPress={() => router.navigate('/profile')} />
    </Notice>
  );
}
