import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {Header} from '../../../components/Header.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {
  selectItems,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {ExampleTable} from '../points/ExampleTable.js';
import {ImportPreview} from './ImportPreview.js';
import {useTableSource} from './useTableSource.js';

/** Imports points and design values into a work type. A lone unnamed column goes to the route's `itemId`. */
export function ImportPointsScreen({route}) {
  const {workTypeId, itemId} = route.params;
  const {t} = useTranslation('measurements');
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const items = useSelector(state => selectItems(state, workTypeId));
  const {table, errorText, isReading, pasteCells, openFile, clearTable} =
    useTableSource();
  const header = (
    <Header
      title={t('add.import')}
      subtitle={workType.name}
      action={
        table && {
          icon: 'refresh',
          label: t('import.startOver'),
          onPress: clearTable,
        }
      }
    />
  );

  if (table) {
    return (
      <ImportPreview
        header={header}
        table={table}
        items={items}
        defaultItemId={itemId}
      />
    );
  }
  const footer = (
    <>
      {Boolean(errorText) && <Notice tone="danger" message={errorText} />}
      <Button
        variant="secondary"
        icon="document-outline"
        title={t('import.openFile')}
        isDisabled={isReading}
        onPress={openFile}
      />
      <Button
        icon="clipboard-outline"
        title={t('import.paste')}
        isDisabled={isReading}
        onPress={pasteCells}
      />
    </>
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <StateView
        illustration={<ExampleTable />}
        title={t('import.emptyTitle')}
        message={t('import.emptyMessage')}
      />
    </Screen>
  );
}
