import { memo, type ReactElement } from 'react';
import { itemFields } from '../../../domain/editing/forms';
import { itemList } from '../../../domain/editing/lists';
import { ownFields, profileItems } from '../../../domain/editing/profileParts';
import { WORDING } from '../../../domain/pages/wording';
import { itemValues, type ItemValues } from '../../../domain/profile/forms';
import { useCvPart } from '../../../hooks/useCvPart';
import { useLiveForm } from '../../../hooks/useLiveForm';
import { ITEM_SECTIONS, type CvContent } from '../../../types/content';
import { ItemFields } from '../../profile/ItemFields';
import { useCvEditing, type OpenItem } from './cvEditing';
import { PartSheet } from './PartSheet';

const Fields = memo(ItemFields<ItemValues>);

export function ItemSheet({ cv, section, item }: OpenItem & { cv: CvContent }): ReactElement {
  const { apply, material } = useCvEditing();
  const editing = useCvPart(cv, itemList(section), item, apply);
  const { part } = editing;
  const { control, finish } = useLiveForm({
    values: itemValues({ ...part, kind: ITEM_SECTIONS[section] }),
    revision: editing.revision,
    onType: (values) => editing.type(itemFields(values)),
  });
  const own = ownFields(part, ['label', 'detail', 'url'], profileItems(section, material));
  return (
    <PartSheet
      title={WORDING[material.language].headings[section]}
      editing={editing}
      saveFields={finish}
      isBlank={[part.label, part.detail, part.url].join('').trim() === ''}
      onOwnWords={own ? () => editing.replace(own.fields, own.source) : undefined}
    >
      <Fields control={control} />
    </PartSheet>
  );
}
