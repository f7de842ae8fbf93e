import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { findLink } from '../../domain/postings/link';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLinkImport } from '../../hooks/useLinkImport';
import { useOnline } from '../../hooks/useOnline';
import { usePastedJob } from '../../hooks/usePastedJob';
import { toast } from '../../store/feedback';
import { layout } from '../../styles/metrics';
import type { AddedJob } from '../../types/callables/importJob';
import { Button } from '../shared/Button';
import { Field } from '../shared/Field';
import { Screen } from '../shared/Screen';
import { ImportStatus } from './ImportStatus';
import { LINK_INPUT } from './linkInput';
import { ModeChips, type Mode } from './ModeChips';
import { PasteButton } from './PasteButton';
import { PastedJobFields } from './PastedJobFields';

export function AddJobScreen(): ReactElement {
  const { t } = useTranslation(['addJob', 'common']);
  const params = useLocalSearchParams();
  const [mode, setMode] = useState<Mode>(params.mode === 'text' ? 'text' : 'link');
  const online = useOnline();
  const pasted = usePastedJob();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: pasted.form.control });
  const link = useLinkImport();
  const allowLeaving = useLeaveGuard(isDirty || (link.text !== '' && !link.failure));
  const canImport = online && link.text.trim() !== '' && link.retry !== 'used';

  function open({ job, duplicate }: AddedJob, losesNothing: boolean): void {
    if (losesNothing) allowLeaving();
    if (duplicate) toast(t('duplicate'));
    router.replace(`/job/${job.id}`);
    if (losesNothing && !job.company) router.push(`/job/edit?id=${job.id}`);
  }

  function startImport(): void {
    if (!canImport || link.busy) return;
    Keyboard.dismiss();
    link.start((added) => open(added, !pasted.form.getValues(['text', 'title', 'company']).some(Boolean)));
  }

  function enterText(): void {
    const adLink = link.failure === 'job_list' ? null : findLink(link.text);
    if (adLink) pasted.form.setValue('sourceUrl', adLink);
    setMode('text');
  }

  const footer =
    mode === 'link' ? (
      <Button
        grow
        mode="filled"
        label={link.retry ? t('common:retry') : t('link.import')}
        disabled={!canImport}
        busy={link.busy}
        onPress={startImport}
      />
    ) : (
      <Button
        grow
        mode="filled"
        label={t('common:save')}
        busy={isSubmitting || isSubmitSuccessful}
        onPress={() => pasted.save((added) => open(added, true))}
      />
    );
  return (
    <Screen title={t('title')} footer={footer}>
      <ModeChips mode={mode} onChange={setMode} />
      {mode === 'link' ? (
        <View style={layout.stack}>
          <Field
            {...LINK_INPUT}
            label={t('link.label')}
            placeholder={t('link.placeholder')}
            hint={t('link.hint')}
            enterKeyHint="go"
            editable={!link.busy}
            value={link.text}
            onChangeText={link.setText}
            onSubmitEditing={startImport}
          />
          {!link.busy && <PasteButton onPaste={link.setText} />}
          <ImportStatus link={link} onEnterText={enterText} />
        </View>
      ) : (
        <PastedJobFields entry={pasted} />
      )}
    </Screen>
  );
}
