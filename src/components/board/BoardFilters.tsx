import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { CORNER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { JOB_STATUSES, type JobStatus } from '../../types/job';
import { Chip } from '../shared/Chip';
import { IconAction } from '../shared/IconAction';

interface Props {
  onStatus: (status: JobStatus | null) => void;
  onQuery: (query: string) => void;
}

/** The text lives here and the list follows in a transition, so typing never waits for the list. */
function SearchBox({ onQuery }: Pick<Props, 'onQuery'>): ReactElement {
  const { t } = useTranslation('jobs');
  const { colors, fonts } = useLapelTheme();
  const [text, setText] = useState('');

  function search(query: string): void {
    setText(query);
    startTransition(() => onQuery(query));
  }

  return (
    <View style={[layout.row, styles.box, { borderColor: colors.outline }]}>
      <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={t('board.search')}
        placeholder={t('board.search')}
        placeholderTextColor={colors.onSurfaceVariant}
        enterKeyHint="search"
        autoCorrect={false}
        value={text}
        onChangeText={search}
        style={[styles.input, { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily }]}
      />
      {text !== '' && <IconAction icon="close" label={t('board.clearSearch')} onPress={() => search('')} />}
    </View>
  );
}

/** Holds its own selection, so that the chip updates before the list re-renders in a transition. */
function StatusChips({ onStatus }: Pick<Props, 'onStatus'>): ReactElement {
  const { t } = useTranslation('jobs');
  const [selectedStatus, setSelectedStatus] = useState<JobStatus | null>(null);

  function selectStatus(status: JobStatus | null): void {
    setSelectedStatus(status);
    startTransition(() => onStatus(status));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.row}
    >
      {[null, ...JOB_STATUSES].map((status) => (
        <Chip
          key={status ?? 'all'}
          label={t(status ? `status.${status}` : 'board.all')}
          selected={status === selectedStatus}
          onPress={() => selectStatus(status)}
        />
      ))}
    </ScrollView>
  );
}

export function BoardFilters({ onStatus, onQuery }: Props): ReactElement {
  return (
    <>
      <SearchBox onQuery={onQuery} />
      <StatusChips onStatus={onStatus} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: CORNER, paddingLeft: 12, paddingRight: 2 },
  input: { flex: 1, minWidth: 0, minHeight: 46, fontSize: 16 },
});
