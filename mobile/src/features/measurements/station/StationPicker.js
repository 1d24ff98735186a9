import {evaluatePoint, getPointPhotoStatus} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Badge} from '../../../components/Badge.js';
import {ChoiceRow} from '../../../components/ChoiceRow.js';
import {Sheet} from '../../../components/Sheet.js';
import {selectPhotosByPointId} from '../../../store/projects/projectSelectors.js';
import {SIZES, SPACING} from '../../../theme/index.js';
import {PhotoMark} from '../table/PhotoMark.js';
import {useRowVisibility} from '../table/useRowVisibility.js';

const getRowLayout = (data, index) => ({
  index,
  length: SIZES.row,
  offset: index * SIZES.row,
});

function StationBadge({entries}) {
  const {t} = useTranslation('measurements');
  const judgements = entries.map(
    ({item, point}) => evaluatePoint(item, point).judgement,
  );
  if (judgements.includes('fail')) {
    return <Badge tone="danger" title={t('judgement.fail')} />;
  }
  if (!judgements.includes('pending')) {
    return <Badge tone="success" title={t('judgement.pass')} />;
  }
  const measuredCount = entries.filter(
    ({point}) => point.actualValue !== null,
  ).length;
  return (
    <Badge
      title={t('station.measuredCount', {measuredCount, total: entries.length})}
    />
  );
}

function StationStatus({entries}) {
  const photosByPointId = useSelector(state =>
    selectPhotosByPointId(state, entries[0].item.workTypeId),
  );
  const isPhotographed = entries.every(
    ({point}) =>
      getPointPhotoStatus(point, photosByPointId.get(point.id)) === 'current',
  );
  return (
    <>
      {isPhotographed && <PhotoMark />}
      <StationBadge entries={entries} />
    </>
  );
}

export function StationPicker({stations, currentIndex, onPick, onClose}) {
  const {t} = useTranslation('measurements');
  const {listProps} = useRowVisibility(getRowLayout(stations, currentIndex));
  return (
    <Sheet title={t('station.choose')} isScrollable={false} onClose={onClose}>
      <FlatList
        role="radiogroup"
        data={stations}
        keyExtractor={station => station.label}
        getItemLayout={getRowLayout}
        renderItem={({item: station, index}) => (
          <ChoiceRow
            isBold
            role="radio"
            title={station.label}
            isChecked={index === currentIndex}
            trailing={<StationStatus entries={station.entries} />}
            style={styles.row}
            onPress={() => onPick(station)}
          />
        )}
        {...listProps}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {height: SIZES.row, paddingHorizontal: SPACING.lg},
});
