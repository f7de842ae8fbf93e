import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Blocker } from '../../domain/generation/blockers';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';

const ICONS: Record<Blocker, string> = {
  offline: 'cloud-off-outline',
  empty_profile: 'account-edit-outline',
  no_name: 'account-edit-outline',
  incomplete_job: 'briefcase-edit-outline',
  no_sections: 'toggle-switch-off-outline',
  no_consent: 'shield-lock-outline',
  no_credits: 'alert-outline',
};

const REMEDIES = {
  empty_profile: (): void => router.dismissTo('/profile'),
  no_name: (): void => router.push('/profile/contact'),
  incomplete_job: (jobId: string): void => router.push(`/job/edit?id=${jobId}`),
  no_consent: (): void => router.push('/consent'),
  no_credits: (): void => router.push('/settings/credits'),
};

export function BlockerNotice({ blocker, jobId }: { blocker: Blocker; jobId: string }): ReactElement {
  const { t } = useTranslation('wizard');
  return (
    <Notice
      tone="warning"
      icon={ICONS[blocker]}
      title={t(`blockers.${blocker}.title`)}
      message={t(`blockers.${blocker}.message`)}
    >
      {blocker !== 'offline' && blocker !== 'no_sections' && (
        <Button label={t(`blockers.${blocker}.action`)} onPress={() => REMEDIES[blocker](jobId)} />
      )}
    </Notice>
  );
}
