import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  memo,
  use,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {selectPhotosByPointId} from '../../../store/projects/projectSelectors.js';
import {DraftPointContext} from './DraftPointContext.js';
import {MeasurementRow} from './MeasurementRow.js';
import {layoutRows} from './rowLayout.js';
import {TableHeader} from './TableHeader.js';
import {useColumnLayout} from './useColumnLayout.js';
import {useRowVisibility} from './useRowVisibility.js';

const RENDERED_VIEWPORT_COUNT = 7;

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

/** Only the active row subscribes to the draft. */
function LiveRow({point, ...rowProps}) {
  const shownPoint = rowProps.activeField ? use(DraftPointContext) : point;
  return <MeasurementRow {...rowProps} point={shownPoint} />;
}

const RowList = memo(function RowList({
  ref,
  entries,
  mode,
  activePointId,
  activeField,
  footer,
  onSelectCell,
  onOpenMenu,
}) {
  const {language} = useTranslation().i18n;
  const [{item: firstItem}] = entries;
  const layout = useColumnLayout(entries);
  const photosByPointId = useSelector(state =>
    selectPhotosByPointId(state, firstItem.workTypeId),
  );
  const rows = useMemo(
    () => layoutRows({entries, photosByPointId, layout, mode, language}),
    [entries, photosByPointId, layout, mode, language],
  );
  const {listProps, scrollToRow} = useRowVisibility(
    rows.find(row => row.point.id === activePointId)?.rowLayout,
  );
  useImperativeHandle(ref, () => ({scrollToRow}), [scrollToRow]);

  function renderRow({item: {item, rowLayout, ...rowProps}}) {
    return (
      <LiveRow
        {...rowProps}
        item={getItemFields(
          item.id,
          item.name,
          item.unit,
          item.differenceUnit,
          item.standardMin,
          item.standardMax,
        )}
        layout={layout}
        height={rowLayout.length}
        activeField={rowProps.point.id === activePointId ? activeField : null}
        onSelectCell={onSelectCell}
        onOpenMenu={onOpenMenu}
      />
    );
  }

  return (
    <>
      <TableHeader layout={layout} item={mode === 'sheet' ? firstItem : null} />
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
  const listRef = useRef(null);
  const handleSelectCell = useLatestCallback(selectCell);
  const handleOpenMenu = useLatestCallback(ids =>
    commitAndRun(() => onOpenMenu(ids)),
  );

  // A key brings the active row back after the user has scrolled away from it.
  const draftText = activeCell?.draft.text;
  useEffect(() => {
    listRef.current.scrollToRow();
  }, [draftText]);

  return (
    <DraftPointContext value={activeCell?.draftPoint}>
      <RowList
        ref={listRef}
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
