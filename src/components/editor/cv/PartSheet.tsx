import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CvPart } from '../../../hooks/useCvPart';
import { useSheetActions } from '../../../hooks/useSheetActions';
import { toast } from '../../../store/feedback';
import type { Traced } from '../../../types/content';
import { Button } from '../../shared/Button';
import { IconAction } from '../../shared/IconAction';
import { Sheet } from '../../shared/Sheet';
import { Deferred } from '../Deferred';
import { Evidence } from '../evidence/Evidence';
import { useCvEditing } from './cvEditing';

interface Props<Part extends Traced> {
  title: string;
  editing: CvPart<Part>;
  /** A part that is left blank is removed. */
  isBlank: boolean;
  onOwnWords?: () => void;
  /** Resolves to false if a field is invalid. Omitted for fields without validation. */
  saveFields?: () => Promise<boolean>;
  /** The fields. */
  children: ReactNode;
}

export function PartSheet<Part extends Traced>({
  title,
  editing,
  isBlank,
  onOwnWords,
  saveFields,
  children,
}: Props<Part>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { material, open } = useCvEditing();
  const { part, index, count } = editing;
  const isInCv = index >= 0;

  function remove(undo: (() => void) | null): void {
    open(null);
    editing.remove();
    if (undo) toast(t('cv.removed'), { label: t('common:undo'), onPress: undo });
  }

  const removeOnClose = isBlank && isInCv;

  async function savePart(): Promise<boolean> {
    return removeOnClose || !saveFields ? true : saveFields();
  }

  function closeSheet(): void {
    if (removeOnClose) remove(editing.isNew ? null : editing.restore);
    else open(null);
  }

  const { submitSheet, dismissSheet } = useSheetActions(savePart, closeSheet);

  return (
    <Sheet
      title={isInCv && count > 1 ? t('cv.position', { title, position: index + 1, total: count }) : title}
      onClose={dismissSheet}
      footer={
        <>
          <Deferred>
            <View style={styles.tools}>
              <IconAction
                icon="arrow-up"
                label={t('cv.moveUp')}
                disabled={index <= 0}
                onPress={() => editing.move(-1)}
              />
              <IconAction
                icon="arrow-down"
                label={t('cv.moveDown')}
                disabled={!isInCv || index === count - 1}
                onPress={() => editing.move(1)}
              />
              <IconAction
                icon="undo"
                label={t('cv.restore')}
                disabled={!editing.isChanged}
                onPress={editing.restore}
              />
              <IconAction
                icon="trash-can-outline"
                label={t('cv.remove')}
                disabled={!isInCv}
                onPress={() => remove(editing.putBack)}
              />
            </View>
          </Deferred>
          <Button grow mode="filled" label={t('common:done')} onPress={submitSheet} />
        </>
      }
    >
      {children}
      <Deferred>
        {(!editing.isNew || onOwnWords) && (
          <Evidence part={part} sources={material.sources} onOwnWords={onOwnWords} />
        )}
      </Deferred>
    </Sheet>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', marginLeft: -6 } });
