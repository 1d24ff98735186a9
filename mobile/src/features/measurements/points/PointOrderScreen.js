import {sortByStation} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {Header} from '../../../components/Header.js';
import {ReorderList} from '../../../components/ReorderList.js';
import {Screen} from '../../../components/Screen.js';
import {Text} from '../../../components/Text.js';
import {showToast} from '../../../components/ToastHost.js';
import {pointsReordered} from '../../../store/projects/itemsSlice.js';
import {selectItem} from '../../../store/projects/projectSelectors.js';
import {createStyles, SIZES, SPACING} from '../../../theme/index.js';
import {describePoint} from './describePoint.js';

const listIds = points => points.map(point => point.id);

export function PointOrderScreen({route}) {
  const {itemId} = route.params;
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const dispatch = useDispatch();
  const item = useSelector(state => selectItem(state, itemId));

  const reorderPoints = pointIds =>
    dispatch(pointsReordered({itemId, pointIds}));

  function sortPoints() {
    const previousIds = listIds(item.points);
    reorderPoints(listIds(sortByStation(item.points)));
    showToast({
      title: t('order.sorted'),
      action: {title: t('undo'), onPress: () => reorderPoints(previousIds)},
    });
  }

  return (
    <Screen
      header={<Header title={t('order.title')} subtitle={item.name} />}
      footer={
        <Button
          variant="secondary"
          icon="swap-vertical"
          title={t('order.sort')}
          onPress={sortPoints}
        />
      }>
      <Text size="small" color="textMuted" style={styles.hint}>
        {t('order.hint')}
      </Text>
      <ReorderList
        rows={item.points.map(point => ({
          id: point.id,
          title: point.label,
          subtitle: describePoint(t, item, point),
        }))}
        onReorder={reorderPoints}
      />
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  hint: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
}));
