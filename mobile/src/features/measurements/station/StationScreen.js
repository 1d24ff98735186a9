import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {Header} from '../../../components/Header.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {selectStations} from '../../../store/points/pointSelectors.js';
import {
  selectItems,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {NoPointsScreen} from '../points/NoPointsScreen.js';
import {StationSheet} from './StationSheet.js';

/** All items of a work type at one station, which one photo records. */
export function StationScreen({navigation, route}) {
  const {workTypeId, stationLabel} = route.params;
  const {t} = useTranslation('measurements');
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const hasItems = useSelector(
    state => selectItems(state, workTypeId).length > 0,
  );
  const stations = useSelector(state => selectStations(state, workTypeId));

  if (stations.length > 0) {
    return (
      <StationSheet
        workType={workType}
        stations={stations}
        initialLabel={stationLabel}
      />
    );
  }
  const header = <Header title={workType.name} subtitle={t('station.title')} />;
  if (hasItems) {
    return <NoPointsScreen header={header} workTypeId={workTypeId} />;
  }
  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <Button
          icon="add"
          title={t('station.addItem')}
          onPress={() => navigation.navigate('ItemForm', {workTypeId})}
        />
      }>
      <StateView
        icon="list-outline"
        title={t('station.noItemsTitle')}
        message={t('station.noItemsMessage')}
      />
    </Screen>
  );
}
