import {normalizeLabel} from '@sokuten/core';
import {useMemo, useState} from 'react';

import {
  findNextCell,
  findUnmeasuredCell,
  getFirstCell,
} from '../entry/cells.js';
import {usePointCamera} from '../entry/usePointCamera.js';
import {useValueEntry} from '../entry/useValueEntry.js';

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

/** The open station among `stations`, its `valueEntry`, and the moves between cells and stations. */
export function useStationEntry(stations, initialLabel) {
  const [selectedLabel, setSelectedLabel] = useState(initialLabel);
  const index = useMemo(
    () => findStationIndex(stations, selectedLabel),
    [stations, selectedLabel],
  );
  const station = stations[index];
  // Otherwise the fallback for a missing label would advance as values are entered, away from the active cell.
  if (station.label !== selectedLabel) {
    setSelectedLabel(station.label);
  }

  const valueEntry = useValueEntry({
    mode: 'station',
    getInitialCell: () => getFirstCell(listPoints(station)),
  });
  const {activeCell, selectCell} = valueEntry;

  function selectStation(nextStation) {
    selectCell(getFirstCell(listPoints(nextStation)), () =>
      setSelectedLabel(nextStation.label),
    );
  }

  /** After the last station, the keypad closes. */
  function selectStationAfter(finishedIndex) {
    if (finishedIndex + 1 < stations.length) {
      selectStation(stations[finishedIndex + 1]);
    } else {
      selectCell(null, () => setSelectedLabel(stations[finishedIndex].label));
    }
  }

  function findNextStationCell() {
    return findNextCell(listPoints(station), activeCell);
  }

  function selectNextCell() {
    const cell = findNextStationCell();
    if (cell) {
      selectCell(cell);
    } else {
      selectStationAfter(index);
    }
  }

  const openCamera = usePointCamera(({savedStationLabel}) =>
    selectStationAfter(findStationIndex(stations, savedStationLabel)),
  );

  return {
    index,
    valueEntry,
    selectStation,
    selectNextCell,
    findNextStationCell,
    openCamera,
  };
}
