import {useNavigation} from '@react-navigation/native';
import {normalizeLabel} from '@sokuten/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {Header} from '../../../components/Header.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {useDialogs} from '../../../hooks/useDialogs.js';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen.js';
import {selectStations} from '../../../store/points/pointSelectors.js';
import {
  selectItems,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {
  findNextCell,
  findUnmeasuredCell,
  getFirstCell,
} from '../entry/cells.js';
import {EntryPanel} from '../entry/EntryPanel.js';
import {HiddenKeypadBar} from '../entry/HiddenKeypadBar.js';
import {usePointCamera} from '../entry/usePointCamera.js';
import {useUndo} from '../entry/useUndo.js';
import {useValueEntry} from '../entry/useValueEntry.js';
import {NoPointsScreen} from '../points/NoPointsScreen.js';
import {usePointMenu} from '../points/usePointMenu.js';
import {MeasurementTable} from '../table/MeasurementTable.js';
import {StationBoard} from './StationBoard.js';
import {StationStepper} from './StationStepper.js';

const listPoints = station => station.entries.map(entry => entry.point);

/** The index of the station `label`. Without such a station, that of the first one left to measure. */
function findStationIndex(stations, label = '') {
  const key = normalizeLabel(label);
  const index = stations.findIndex(
    station => normalizeLabel(station.label) === key,
  );
  if (index !== -1) {
    return index;
  }
  return Math.max(
    0,
    stations.findIndex(station => findUnmeasuredCell(listPoints(station))),
  );
}

function StationSheet({workType, stations, initialLabel}) {
  const workTypeId = workType.id;
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const {showMenu} = useDialogs();
  const {offerUndo, undoMenuAction} = useUndo();
  const [selectedLabel, setSelectedLabel] = useState(
    () => stations[findStationIndex(stations, initialLabel)].label,
  );
  const index = useMemo(
    () => findStationIndex(stations, selectedLabel),
    [stations, selectedLabel],
  );
  const station = stations[index];

  const valueEntry = useValueEntry({
    mode: 'station',
    getInitialCell: () => getFirstCell(listPoints(station)),
    offerUndo,
  });
  const {activeCell, commitAndRun, selectCell} = valueEntry;

  const openBoardEditor = useLatestCallback(() =>
    commitAndRun(() =>
      navigation.navigate('Blackboard', {
        workTypeId,
        stationLabel: station.label,
      }),
    ),
  );
  const board = useMemo(
    () => (
      <StationBoard
        workTypeId={workTypeId}
        station={station}
        onOpenEditor={openBoardEditor}
      />
    ),
    [workTypeId, station, openBoardEditor],
  );

  function selectStation(nextStation) {
    selectCell(getFirstCell(listPoints(nextStation)), () =>
      setSelectedLabel(nextStation.label),
    );
  }

  /** Moves on from the station at `finishedIndex`. After the last one, the keypad closes. */
  function finishStation(finishedIndex) {
    if (finishedIndex + 1 < stations.length) {
      selectStation(stations[finishedIndex + 1]);
    } else {
      selectCell(null, () => setSelectedLabel(stations[finishedIndex].label));
    }
  }

  const findNextStationCell = () =>
    findNextCell(listPoints(station), activeCell);

  function selectNextCell() {
    const cell = findNextStationCell();
    if (cell) {
      selectCell(cell);
    } else {
      finishStation(index);
    }
  }

  const openCamera = usePointCamera(({savedStationLabel}) =>
    finishStation(findStationIndex(stations, savedStationLabel)),
  );

  const showPointMenu = usePointMenu({
    offerUndo,
    listScreenActions: point => [
      {
        icon: 'grid-outline',
        title: t('point.openSheet'),
        onPress: () =>
          navigation.replace('Sheet', {
            itemId: point.itemId,
            pointId: point.id,
          }),
      },
    ],
  });

  function showStationMenu() {
    showMenu({
      title: workType.name,
      actions: [
        undoMenuAction,
        {
          icon: 'list',
          title: t('add.generate'),
          subtitle: t('add.generateHint'),
          onPress: () => navigation.navigate('GeneratePoints', {workTypeId}),
        },
        {
          icon: 'clipboard-outline',
          title: t('add.import'),
          subtitle: t('add.importHint'),
          onPress: () => navigation.navigate('ImportPoints', {workTypeId}),
        },
        {
          icon: 'easel-outline',
          title: t('sheet.blackboard'),
          onPress: openBoardEditor,
        },
      ],
    });
  }

  // Without room for the stepper, the header names the station.
  const hasStepper = activeCell === null || !isShortScreen;
  const position = t('station.position', {
    number: index + 1,
    total: stations.length,
  });

  return (
    <Screen
      header={
        <Header
          title={hasStepper ? workType.name : station.label}
          subtitle={
            hasStepper
              ? `${t('station.title')} · ${position}`
              : `${position} · ${workType.name}`
          }
          action={{
            icon: 'ellipsis-horizontal',
            label: t('moreActions'),
            onPress: () => commitAndRun(showStationMenu),
          }}
        />
      }>
      {hasStepper && (
        <StationStepper
          stations={stations}
          index={index}
          onSelect={selectStation}
        />
      )}
      <MeasurementTable
        entries={station.entries}
        valueEntry={valueEntry}
        footer={board}
        onOpenMenu={showPointMenu}
      />
      {activeCell ? (
        <EntryPanel
          valueEntry={valueEntry}
          offerUndo={offerUndo}
          getCellAfterFillDown={findNextStationCell}
          onNext={selectNextCell}
          onPhotograph={() =>
            openCamera({workTypeId, stationLabel: station.label})
          }
        />
      ) : (
        <HiddenKeypadBar
          projectId={workType.projectId}
          onShowKeypad={() => selectStation(station)}
        />
      )}
    </Screen>
  );
}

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
    <Screen isScrollable header={header}>
      <StateView
        icon="resize-outline"
        title={t('station.noItemsTitle')}
        message={t('station.noItemsMessage')}
        action={{
          icon: 'add',
          title: t('station.addItem'),
          onPress: () => navigation.navigate('ItemForm', {workTypeId}),
        }}
      />
    </Screen>
  );
}
