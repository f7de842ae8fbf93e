import { router } from 'expo-router';
import {
  memo,
  useRef,
  type ComponentClass,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SwipeRow } from 'react-native-swipe-list-view';
import { useDeleteDocument } from '../../hooks/useDeleteDocument';
import { CONTENT_WIDTH, CORNER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import type { TailoredDocument } from '../../types/document';
import type { JobPosting } from '../../types/job';
import { DocumentCard } from './DocumentCard';

interface Props {
  document: TailoredDocument;
  job?: JobPosting;
  /** Lets a list hold still while a row is swiped. */
  setScrollEnabled?: (enabled: boolean) => void;
}

// The library's types leave out the two children that it needs.
const Swipeable = SwipeRow as ComponentClass<PropsWithChildren<ComponentProps<typeof SwipeRow>>>;

const SWIPE_TO_DELETE = {
  disableRightSwipe: true,
  closeOnRowPress: false,
  disableHiddenLayoutCalculation: true,
  directionalDistanceChangeThreshold: 10,
  rightActivationValue: -110,
  rightActionValue: -CONTENT_WIDTH,
  // The row counts as gone once it is out of sight, not when its spring has come to rest.
  restSpeedThreshold: 100,
  restDisplacementThreshold: 40,
  friction: 9,
  useNativeDriver: Platform.OS !== 'web',
};

function DeleteBackdrop(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLapelTheme();
  return (
    <View aria-hidden style={[layout.fill, layout.row, styles.backdrop, { backgroundColor: colors.error }]}>
      <Icon source="trash-can-outline" size={24} color={colors.onError} />
      <Text variant="labelLarge" style={{ color: colors.onError }}>
        {t('delete')}
      </Text>
    </View>
  );
}

export const DocumentRow = memo(function DocumentRow({
  document,
  job,
  setScrollEnabled,
}: Props): ReactElement {
  const deleteDocument = useDeleteDocument();
  const remove = (): void => deleteDocument(document);
  // With a mouse, a swipe also ends in a click.
  const swiping = useRef(false);
  const open = (): void => {
    if (!swiping.current) router.navigate(`/editor/${document.id}`);
  };
  return (
    <Swipeable
      {...SWIPE_TO_DELETE}
      setScrollEnabled={setScrollEnabled}
      swipeGestureBegan={() => (swiping.current = true)}
      onRowDidClose={() => (swiping.current = false)}
      onRightAction={remove}
      style={styles.row}
    >
      <DeleteBackdrop />
      <DocumentCard document={document} job={job} onOpen={open} onDelete={remove} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { userSelect: 'none' },
  // Inset, so that no red shows at the card's corners.
  backdrop: { justifyContent: 'flex-end', margin: 1, paddingRight: 20, borderRadius: CORNER },
});
