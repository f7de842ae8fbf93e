import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EXPECTED_PAGES } from '../../domain/pages/estimatePages';
import type { DocumentType } from '../../types/choices';
import { Tag } from '../shared/Tag';

export function PageCount({ type, pages }: { type: DocumentType; pages: number }): ReactElement {
  const { t } = useTranslation('documents');
  const label = pages === 1 ? t('pages.one') : t('pages.several', { pages });
  return (
    <View style={styles.count}>
      {pages > EXPECTED_PAGES[type] ? (
        <Tag label={label} tone="warning" icon="alert-outline" />
      ) : (
        <Tag label={label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ count: { marginRight: 10 } });
