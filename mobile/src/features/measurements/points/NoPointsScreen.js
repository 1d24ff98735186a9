import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen.js';
import {ExampleTable} from './ExampleTable.js';

/** The empty state of a sheet, or without `itemId` and `onAddPoint` of a work type's stations. */
export function NoPointsScreen({header, workTypeId, itemId, onAddPoint}) {
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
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
      <Button
        variant="secondary"
        icon="clipboard-outline"
        title={t('add.import')}
        onPress={() =>
          navigation.navigate('ImportPoints', {workTypeId, itemId})
        }
      />
      <Button
        icon="list"
        title={t('add.generate')}
        onPress={() =>
          navigation.navigate('GeneratePoints', {workTypeId, itemId})
        }
      />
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
