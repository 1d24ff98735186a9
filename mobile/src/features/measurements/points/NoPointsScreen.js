import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen.js';
import {ExampleTable} from './ExampleTable.js';
import {useBulkAddActions} from './useBulkAddActions.js';

/** The empty state of a sheet, or without `itemId` and `onAddPoint` of a work type's stations. */
export function NoPointsScreen({header, workTypeId, itemId, onAddPoint}) {
  const {t} = useTranslation('measurements');
  const {generateAction, importAction} = useBulkAddActions({
    workTypeId,
    itemId,
  });
  const isShortScreen = useIsShortScreen();
  const footer = (
    <>
      {onAddPoint && (
        <Button
          variant="link"
          icon="add"
          title={t('add.one')}
          onPress={onAddPoint}
        />
      )}
      <Button variant="secondary" {...importAction} />
      <Button {...generateAction} />
    </>
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <StateView
        illustration={<ExampleTable isCompact={isShortScreen} />}
        title={t('sheet.emptyTitle')}
        message={t('sheet.emptyMessage')}
      />
    </Screen>
  );
}
