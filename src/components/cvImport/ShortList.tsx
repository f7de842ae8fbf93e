import { Children, Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Button } from '../shared/Button';
import { Panel } from '../shared/Panel';

/** Rows in a panel. A long list shows its first rows and a button for the rest. */
export function ShortList({ shown, children }: { shown: number; children: ReactNode }): ReactElement {
  const { t } = useTranslation('cvImport');
  const [expanded, setExpanded] = useState(false);
  const rows = Children.toArray(children);
  // The button takes the room of one row, so it never stands in for just one.
  const isCut = !expanded && rows.length > shown + 1;
  return (
    <Panel flush>
      {(isCut ? rows.slice(0, shown) : rows).map((row, index) => (
        <Fragment key={index}>
          {row}
          {index < rows.length - 1 && <Divider />}
        </Fragment>
      ))}
      {isCut && (
        <Button
          mode="text"
          icon="chevron-down"
          label={t('review.showAll', { count: rows.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Panel>
  );
}
