import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../styles/metrics';
import { DeadlineTag } from '../board/DeadlineTag';
import { StatusPicker } from '../board/StatusPicker';
import { JobDocuments } from '../documents/JobDocuments';
import { MatchCard } from '../match/MatchCard';
import { AfterPaint } from '../shared/AfterPaint';
import { Button } from '../shared/Button';
import { IconAction } from '../shared/IconAction';
import { NotFound } from '../shared/NotFound';
import { Screen } from '../shared/Screen';
import { Tag } from '../shared/Tag';
import { AdText } from './AdText';
import { JobActions } from './JobActions';
import { JobNotes } from './JobNotes';
import { Timeline } from './Timeline';

export function JobScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const job = useRecord('jobs', id);
  const today = useToday();
  if (!job) return <NotFound />;
  return (
    <Screen
      title={t('detail.title')}
      actions={
        <IconAction
          icon="pencil-outline"
          label={t('detail.edit')}
          onPress={() => router.navigate(`/job/edit?id=${id}`)}
        />
      }
      footer={
        <>
          <Button
            grow
            label={t('detail.writeLetter')}
            onPress={() => router.navigate(`/wizard?jobId=${id}&type=letter`)}
          />
          <Button
            grow
            mode="filled"
            label={t('detail.tailorCv')}
            onPress={() => router.navigate(`/wizard?jobId=${id}&type=cv`)}
          />
        </>
      }
    >
      <View style={layout.tightStack}>
        <Text
          role="heading"
          aria-level={2}
          selectable
          variant="headlineSmall"
          maxFontSizeMultiplier={1.2}
          android_hyphenationFrequency="normal"
        >
          {job.title}
        </Text>
        <Text selectable variant="bodyLarge">
          {job.company}
        </Text>
        <View style={layout.wrapRow}>
          <StatusPicker job={job} />
          <View style={[layout.wrapRow, layout.shrink]}>
            <DeadlineTag job={job} today={today} />
            {job.contactPerson ? <Tag icon="account-outline" label={job.contactPerson} /> : null}
          </View>
        </View>
      </View>
      <JobDocuments jobId={id} />
      <MatchCard job={job} />
      <AfterPaint>
        <AdText job={job} />
        <JobNotes key={id} job={job} />
        <Timeline job={job} />
        <JobActions job={job} />
      </AfterPaint>
    </Screen>
  );
}
