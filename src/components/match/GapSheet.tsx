import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import {
  answerRecord,
  gapAnswerForm,
  likelyList,
  placeOf,
  type GapAnswer,
} from '../../domain/matching/gapAnswer';
import { useFullProfile } from '../../hooks/useProfile';
import { useUserData } from '../../hooks/useUserData';
import { toast } from '../../store/feedback';
import { openProfilePart } from '../profile/openProfilePart';
import { Button } from '../shared/Button';
import { FormField } from '../shared/FormField';
import { Hint } from '../shared/Hint';
import { Sheet } from '../shared/Sheet';
import { AnswerOutcome } from './AnswerOutcome';
import { PlacePicker } from './PlacePicker';

interface Props {
  requirement: string;
  onClose: () => void;
}

/** The field starts empty: what goes into the profile is the user's own claim, never the ad's. */
export function GapSheet({ requirement, onClose }: Props): ReactElement {
  const { t } = useTranslation(['match', 'common']);
  const data = useUserData();
  const profile = useFullProfile();
  const [isLeaving, setLeaving] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm<GapAnswer>({
    resolver: zodResolver(gapAnswerForm(profile)),
    defaultValues: { place: likelyList(requirement), text: '', level: '' },
  });
  const answer = useWatch({ control, compute: (values) => values });
  const place = placeOf(answer.place, profile);
  const [placeId, kind] = typeof place === 'string' ? [place, place] : [place.id, 'job' as const];
  const hasTyped = answer.text.trim() !== '';
  const leave = (): void => (hasTyped ? setLeaving(true) : onClose());

  async function save(values: GapAnswer): Promise<void> {
    const { collection, record } = answerRecord(values, profile, randomUUID(), Date.now());
    await data.save(collection, record);
    onClose();
    toast(t('gap.saved'));
  }

  function addEducation(): void {
    onClose();
    openProfilePart('education');
  }

  // The question is asked here, since a sheet covers the app's own confirmation dialog.
  if (isLeaving) {
    const choices = (
      <>
        <Button grow destructive label={t('common:discard.confirm')} onPress={onClose} />
        <Button grow mode="filled" label={t('common:discard.cancel')} onPress={() => setLeaving(false)} />
      </>
    );
    return (
      <Sheet title={t('common:discard.title')} onClose={() => setLeaving(false)} footer={choices}>
        <Hint>{t('common:discard.message')}</Hint>
      </Sheet>
    );
  }

  const actions = (
    <>
      <Button label={t('gap.no')} onPress={leave} />
      <Button
        grow
        mode="filled"
        label={t('gap.save')}
        busy={formState.isSubmitting}
        onPress={() => void handleSubmit(save)()}
      />
    </>
  );
  return (
    <Sheet title={t('gap.question')} onClose={leave} footer={actions}>
      <Text variant="bodyLarge">{requirement}</Text>
      <Hint>{t('gap.hint')}</Hint>
      <FormField control={control} name="text" label={t(`gap.answer.${kind}`)} lines={2} />
      {kind === 'language' && (
        <FormField control={control} name="level" label={t('gap.level')} hint={t('gap.levelHint')} />
      )}
      <AnswerOutcome requirement={requirement} answer={answer} />
      <PlacePicker
        jobs={profile.experience}
        value={placeId}
        onChange={(picked) => setValue('place', picked)}
      />
      {kind === 'certificate' && !hasTyped && (
        <Button mode="text" icon="school-outline" label={t('gap.addEducation')} onPress={addEducation} />
      )}
    </Sheet>
  );
}
