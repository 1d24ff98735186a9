import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import {Header} from '../../../components/Header.js';
import {Screen} from '../../../components/Screen.js';
import {useDialogs} from '../../../hooks/useDialogs.js';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen.js';
import {EntryPanel} from '../entry/EntryPanel.js';
import {HiddenKeypadBar} from '../entry/HiddenKeypadBar.js';
import {useBulkAddActions} from '../points/useBulkAddActions.js';
import {usePointMenu} from '../points/usePointMenu.js';
import {MeasurementTable} from '../table/MeasurementTable.js';
import {StationBoard} from './StationBoard.js';
import {StationStepper} from './StationStepper.js';
import {useStationEntry} from './useStationEntry.js';

/** The table and the keypad of one station among the non-empty `stations`. */
export function StationSheet({workType, stations, initialLabel}) {
  const workTypeId = workType.id;
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const {showMenu} = useDialogs();
  const {generateAction, importAction} = useBulkAddActions({workTypeId});
  const {
    index,
    valueEntry,
    selectStation,
    selectNextCell,
    findNextStationCell,
    openCamera,
  } = useStationEntry(stations, initialLabel);
  const {activeCell, commitAndRun, createUndoMenuAction, offerUndo} =
    valueEntry;
  const station = stations[index];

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
        createUndoMenuAction(),
        generateAction,
        importAction,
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
          getCellAfterFillDown={findNextStationCell}
          onNext={selectNextCell}
          onPhotograph={() =>
            openCamera({workTypeId, stationLabel: station.label})
          }
        />
      ) : (
        <HiddenKeypadBar
          projectId={workType.projectId}
          itemId={station.entries[0].item.id}
          onShowKeypad={() => selectStation(station)}
        />
      )}
    </Screen>
  );
}
