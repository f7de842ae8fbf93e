import { randomUUID } from 'expo-crypto';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leftOutParts } from '../../../domain/editing/leftOut';
import { itemList } from '../../../domain/editing/lists';
import { profileItems } from '../../../domain/editing/profileParts';
import type { CvItem, ItemSection } from '../../../types/content';
import { Block } from './Block';
import { BlockPanel } from './BlockPanel';
import { useCvEditing, type OpenItem } from './cvEditing';
import { ListFooter } from './ListFooter';
import { PartRow } from './PartRow';

const BLANK: Omit<CvItem, 'id'> = { label: '', detail: null, url: null, sourceIds: [], origin: 'user' };

const Item = memo(function Item({ section, item }: OpenItem): ReactElement {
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
  return (
    <Block section={section}>
      <BlockPanel>
        {items.map((item) => (
          <Item key={item.id} section={section} item={item} />
        ))}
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
