import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useRecord } from '../../hooks/useRecords';
import { Loading } from '../shared/Loading';
import { NotFound } from '../shared/NotFound';
import { Screen } from '../shared/Screen';
import { WhenLoaded } from '../shared/WhenLoaded';
import { CvEditor } from './cv/CvEditor';
import { GenerationScreen } from './generating/GenerationScreen';
import { LetterEditor } from './letter/LetterEditor';

function Editor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const online = useOnline();
  const document = useRecord('documents', id);
  const job = useRecord('jobs', document?.jobId ?? '');
  if (!document || !job) return <NotFound />;

  const { state, content } = document;
  if (state === 'generating' || state === 'failed') return <GenerationScreen document={document} job={job} />;
  if (content?.type === 'cv') return <CvEditor draft={{ ...document, content }} job={job} />;
  if (content?.type === 'letter') return <LetterEditor draft={{ ...document, content }} job={job} />;
  // A full store has given up the text, and `useRecord` is fetching it again.
  return (
    <Screen title={t(`common:documentTypes.${document.type}`)}>
      <Loading message={online ? undefined : t('fetchingOffline')} />
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded>
      <Editor key={id} id={id} />
    </WhenLoaded>
  );
}
