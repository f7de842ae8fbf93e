import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ITEM_KINDS } from '../../types/profile';
import { NotFound } from '../shared/NotFound';
import { ContactScreen } from './ContactScreen';
import { EducationScreen } from './EducationScreen';
import { ExperienceScreen } from './ExperienceScreen';
import { ItemScreen } from './ItemScreen';
import type { ProfilePart } from './openProfilePart';
import { SummaryScreen } from './SummaryScreen';

export function ProfilePartScreen(): ReactElement {
  const { part, id } = useLocalSearchParams<{ part: ProfilePart; id?: string }>();
  if (part === 'contact') return <ContactScreen />;
  if (part === 'summary') return <SummaryScreen />;
  if (part === 'experience') return <ExperienceScreen id={id} />;
  if (part === 'education') return <EducationScreen id={id} />;
  return ITEM_KINDS.includes(part) ? <ItemScreen id={id} kind={part} /> : <NotFound />;
}
