import {weakMapMemoize} from '@reduxjs/toolkit';
import {getDraftValue, getPointPhotoStatus} from '@sokuten/core';
import {createContext, memo, useContext} from 'react';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {estimateTextWidth} from '../../../components/fitTextSize.js';
import {selectPhotosByPointId} from '../../../store/projects/projectSelectors.js';
import {MeasurementRow} from './MeasurementRow.js';
import {getRowHeight} from './rowHeights.js';
import {PHOTO_MARK_WIDTH} from './RowTitle.js';
import {TableHeader} from './TableHeader.js';
import {useColumnLayout} from './useColumnLayout.js';
import {useRowVisibility} from './useRowVisibility.js';

const RENDERED_VIEWPORT_COUNT = 7;

/** The active point with the draft's value. A key press renders this context's consumers, and not the list. */
export const DraftPointContext = createContext(null);

/** An item changes with each of its points. Rows get only these fields, so that a commit renders no other row. */
const getItemFields = weakMapMemoize(
  (id, name, unit, differenceUnit, standardMin, standardMax) => ({
    id,
    name,
    unit,
    differenceUnit,
    standardMin,
    standardMax,
  }),
);

function ActiveRow(rowProps) {
  return <MeasurementRow {...rowProps} point={useContext(DraftPointContext)} />;
}

function buildRows(entries, photosByPointId, hasHeading) {
  let offset = 0;
  return entries.map(({item, point}, index) => {
    const photoStatus = getPointPhotoStatus(
      point,
      photosByPointId.get(point.id),
    );
    const rowLayout = {
      index,
      offset,
      length: getRowHeight({hasHeading, photoStatus}),
    };
    offset += rowLayout.length;
    return {item, point, photoStatus, rowLayout};
  });
}

const RowList = memo(function RowList({
  entries,
  mode,
  activePointId,
  activeField,
  footer,
  onSelectCell,
  onOpenMenu,
}) {
  const items = [...new Set(entries.map(entry => entry.item))];
  const layout = useColumnLayout(items);
  const photosByPointId = useSelector(state =>
    selectPhotosByPointId(state, items[0].workTypeId),
  );
  const isNameTooWide = item =>
    estimateTextWidth(item.name, 'caption') + PHOTO_MARK_WIDTH >
    layout.widths.title;
  const hasHeading = mode === 'station' && items.some(isNameTooWide);
  const rows = buildRows(entries, photosByPointId, hasHeading);
  const listProps = useRowVisibility(
    rows.find(row => row.point.id === activePointId)?.rowLayout,
  );

  function renderRow({item: {item, point, photoStatus}}) {
    const isActive = point.id === activePointId;
    const Row = isActive ? ActiveRow : MeasurementRow;
    return (
      <Row
        item={getItemFields(
          item.id,
          item.name,
          item.unit,
          item.differenceUnit,
          item.standardMin,
          item.standardMax,
        )}
        point={point}
        photoStatus={photoStatus}
        mode={mode}
        layout={layout}
        hasHeading={hasHeading}
        activeField={isActive ? activeField : null}
        onSelectCell={onSelectCell}
        onOpenMenu={onOpenMenu}
      />
    );
  }

  return (
    <>
      <TableHeader layout={layout} item={mode === 'sheet' ? items[0] : null} />
      <FlatList
        data={rows}
        keyExtractor={row => row.point.id}
        getItemLayout={(data, index) => data[index].rowLayout}
        windowSize={RENDERED_VIEWPORT_COUNT}
        renderItem={renderRow}
        ListFooterComponent={footer}
        {...listProps}
      />
    </>
  );
});

/** The rows of `entries`, a non-empty list of `{item, point}`. Memoize `entries` and `footer`. */
export function MeasurementTable({entries, valueEntry, footer, onOpenMenu}) {
  const {activeCell, mode, commitAndRun, selectCell} = valueEntry;
  const handleSelectCell = useLatestCallback(selectCell);
  const handleOpenMenu = useLatestCallback(ids =>
    commitAndRun(() => onOpenMenu(ids)),
  );
  const draftPoint = activeCell && {
    ...activeCell.point,
    [activeCell.field]: getDraftValue(activeCell.draft),
  };

  return (
    <DraftPointContext value={draftPoint}>
      <RowList
        entries={entries}
        mode={mode}
        activePointId={activeCell?.pointId}
        activeField={activeCell?.field}
        footer={footer}
        onSelectCell={handleSelectCell}
        onOpenMenu={handleOpenMenu}
      />
    </DraftPointContext>
  );
}
