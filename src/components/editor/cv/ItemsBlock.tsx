import { randomUUID } from 'expo-crypto';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { leftOutParts } from '../../../domain/editing/leftOut';
import { itemList } from '../../../domain/editing/lists';
import { profileItems } from '../../../domain/editing/profileParts';
import type { CvItem, ItemSection } from '../../../types/content';
import { Block } from './Block';
import { BlockPanel } from './BlockPanel';
import { useCvEditing, type OpenItem } from './cvEditing';
import { ItemChip } from './ItemChip';
import { ListFooter } from './ListFooter';
import { PartRow } from './PartRow';

const BLANK: Omit<CvItem, 'id'> = { label: '', detail: null, url: null, sourceIds: [], origin: 'user' };

const SHORT_ITEMS: ItemSection[] = ['skills', 'languages', 'interests'];

const ItemRow = memo(function ItemRow({ section, item }: OpenItem): ReactElement {
  const { open } = useCvEditing();
  const detail = [item.detail, item.url].filter(Boolean).join(' · ');
  return <PartRow part={item} text={item.label} detail={detail} onPress={() => open({ section, item })} />;
});

interface Props {
  section: ItemSection;
  items: CvItem[];
}

export const ItemsBlock = memo(function ItemsBlock({ section, items }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { material, open } = useCvEditing();
  const isShort = SHORT_ITEMS.includes(section);
  const Item = isShort ? ItemChip : ItemRow;
  return (
    <Block section={section}>
      <BlockPanel>
        <View style={isShort && styles.chips}>
          {items.map((item) => (
            <Item key={item.id} section={section} item={item} />
          ))}
        </View>
        <ListFooter
          list={itemList(section)}
          leftOut={leftOutParts(profileItems(section, material), items)}
          addLabel={t(`cv.add.${section}`)}
          onAdd={() => open({ section, item: { ...BLANK, id: randomUUID() } })}
        />
      </BlockPanel>
    </Block>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: 12, paddingTop: 6 },
});
