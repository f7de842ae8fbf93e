import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { NotFound } from '../shared/NotFound';
import { WhenLoaded } from '../shared/WhenLoaded';
import { Wizard } from './Wizard';

export function WizardScreen(): ReactElement {
  const { jobId = '', type } = useLocalSearchParams<{ jobId?: string; type?: string }>();
  const job = useRecord('jobs', jobId);
  return (
    <WhenLoaded>
      {job ? <Wizard job={job} type={type === 'letter' ? 'letter' : 'cv'} /> : <NotFound />}
    </WhenLoaded>
  );
}
