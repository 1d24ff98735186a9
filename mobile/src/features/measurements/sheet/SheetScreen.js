import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Header} from '../../../components/Header.js';
import {Screen} from '../../../components/Screen.js';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen.js';
import {
  selectItem,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {
  createCell,
  findNextCell,
  findUnmeasuredCell,
  getDefaultCell,
  getFirstCell,
} from '../entry/cells.js';
import {EntryPanel} from '../entry/EntryPanel.js';
import {HiddenKeypadBar} from '../entry/HiddenKeypadBar.js';
import {usePointCamera} from '../entry/usePointCamera.js';
import {useValueEntry} from '../entry/useValueEntry.js';
import {AddPointSheet} from '../points/AddPointSheet.js';
import {NoPointsScreen} from '../points/NoPointsScreen.js';
import {RenamePointSheet} from '../points/RenamePointSheet.js';
import {usePointMenu} from '../points/usePointMenu.js';
import {MeasurementTable} from '../table/MeasurementTable.js';
import {SheetToolbar} from './SheetToolbar.js';
import {useSheetMenus} from './useSheetMenus.js';

function MeasurementSheet({item, initialPointId}) {
  const {id: itemId, workTypeId, points} = item;
  const {t} = useTranslation('measurements');
  const isShortScreen = useIsShortScreen();
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const entries = useMemo(
    () => item.points.map(point => ({item, point})),
    [item],
  );
  const [isAddingPoint, setIsAddingPoint] = useState(false);
  const [renamedPoint, setRenamedPoint] = useState(null);

  function getInitialCell() {
    const point = points.find(({id}) => id === initialPointId);
    return point ? getDefaultCell(point) : findUnmeasuredCell(points);
  }

  const valueEntry = useValueEntry({mode: 'sheet', getInitialCell});
  const {activeCell, commitAndRun, offerUndo, selectCell} = valueEntry;

  const openCamera = usePointCamera(({savedPointId}) => {
    const point = points.find(({id}) => id === savedPointId);
    if (point) {
      const cell = createCell(point, 'actualValue');
      selectCell(
        point.actualValue === null ? cell : findNextCell(points, cell),
      );
    }
  });

  const showPointMenu = usePointMenu({
    offerUndo,
    listScreenActions: point => [
      {
        icon: 'create-outline',
        title: t('point.rename'),
        onPress: () => setRenamedPoint(point),
      },
    ],
  });

  const startAddingPoint = () => setIsAddingPoint(true);
  const {showPointsMenu, showSheetMenu} = useSheetMenus({
    item,
    valueEntry,
    showPointMenu,
    openCamera,
    onAddPoint: startAddingPoint,
  });

  function handlePointAdded(point) {
    setIsAddingPoint(false);
    selectCell(getDefaultCell(point));
  }

  const header = (
    <Header
      title={item.name}
      subtitle={workType.name}
      action={{
        icon: 'ellipsis-horizontal',
        label: t('moreActions'),
        onPress: () => commitAndRun(showSheetMenu),
      }}
    />
  );
  // On a short screen, the keypad and the toolbar together would leave fewer than three rows.
  const hasToolbar = activeCell === null || !isShortScreen;

  return (
    <>
      {points.length === 0 ? (
        <NoPointsScreen
          header={header}
          workTypeId={workTypeId}
          itemId={itemId}
          onAddPoint={startAddingPoint}
        />
      ) : (
        <Screen header={header}>
          {hasToolbar && (
            <SheetToolbar
              item={item}
              commitAndRun={commitAndRun}
              onOpenPointsMenu={showPointsMenu}
            />
          )}
          <MeasurementTable
            entries={entries}
            valueEntry={valueEntry}
            onOpenMenu={showPointMenu}
          />
          {activeCell ? (
            <EntryPanel
              valueEntry={valueEntry}
              getCellAfterFillDown={() =>
                createCell(activeCell.point, 'actualValue')
              }
              onNext={() => selectCell(findNextCell(points, activeCell))}
              onPhotograph={() =>
                openCamera({itemId, pointId: activeCell.pointId})
              }
            />
          ) : (
            <HiddenKeypadBar
              projectId={workType.projectId}
              itemId={itemId}
              onShowKeypad={() => selectCell(getFirstCell(points))}
            />
          )}
        </Screen>
      )}
      {isAddingPoint && (
        <AddPointSheet
          item={item}
          onAdded={handlePointAdded}
          onClose={() => setIsAddingPoint(false)}
        />
      )}
      {renamedPoint && (
        <RenamePointSheet
          item={item}
          point={renamedPoint}
          onClose={() => setRenamedPoint(null)}
        />
      )}
    </>
  );
}

/** One item's points. It renders nothing between the item's deletion and the screen's removal. */
export function SheetScreen({route}) {
  const {itemId, pointId} = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  // The first points remount the sheet, which opens the keypad on them.
  return (
    item && (
      <MeasurementSheet
        key={item.points.length > 0}
        item={item}
        initialPointId={pointId}
      />
    )
  );
}
