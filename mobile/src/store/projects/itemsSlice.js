import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {groupBy, indexById} from '@sokuten/core';

import {putRecords, removeRecords, reorderRecords} from '../recordTables.js';
import {withTimestamp} from '../timestampedActions.js';
import {detachPhotos} from './detachPhotos.js';
import {
  itemDeleted,
  projectDataStored,
  projectDeleted,
  workTypeAdded,
  workTypeDeleted,
} from './projectActions.js';

/** Searches the original list, so that Immer creates a draft of the match only. */
function findPointDraft(item, pointId) {
  return item.points[
    original(item).points.findIndex(point => point.id === pointId)
  ];
}

function setPoints(item, points, timestamp) {
  item.points = points.map((point, sortOrder) =>
    point.sortOrder === sortOrder ? point : {...point, sortOrder},
  );
  item.updatedAt = timestamp;
}

export const itemsSlice = createSlice({
  name: 'items',
  initialState: {},
  reducers: {
    itemAdded(items, {payload: item}) {
      items[item.id] = item;
    },

    itemUpdated: withTimestamp((items, {payload: {id, changes}, meta}) => {
      Object.assign(items[id], changes, {updatedAt: meta.timestamp});
    }),

    itemsReordered(items, {payload: orderedIds}) {
      reorderRecords(items, orderedIds);
    },

    /** Payload: points of any items. A known id merges its fields; a new one is appended. */
    pointsUpserted: withTimestamp((items, {payload: points, meta}) => {
      for (const [itemId, itemPoints] of groupBy(
        points,
        point => point.itemId,
      )) {
        const pointsById = indexById(original(items[itemId]).points);
        for (const point of itemPoints) {
          pointsById.set(point.id, {...pointsById.get(point.id), ...point});
        }
        setPoints(items[itemId], [...pointsById.values()], meta.timestamp);
      }
    }),

    /** Commits a keypad entry. `field` is 'designValue' or 'actualValue'; `mode` is 'sheet' or 'station'. */
    pointValueEntered: withTimestamp((items, {payload, meta}) => {
      const {itemId, pointId, field, value, mode} = payload;
      const item = items[itemId];
      findPointDraft(item, pointId)[field] = value;
      item.lastEntry = {pointId, mode, enteredAt: meta.timestamp};
      item.updatedAt = meta.timestamp;
    }),

    pointsReordered: withTimestamp(
      (items, {payload: {itemId, pointIds}, meta}) => {
        const indexesById = new Map(pointIds.map((id, index) => [id, index]));
        const points = [...original(items[itemId]).points].sort(
          (left, right) => indexesById.get(left.id) - indexesById.get(right.id),
        );
        setPoints(items[itemId], points, meta.timestamp);
      },
    ),

    /** Dispatch it through `deletePoints`, which also deletes the files. */
    pointsDeleted: withTimestamp(
      (items, {payload: {itemId, pointIds}, meta}) => {
        const item = items[itemId];
        const deletedIds = new Set(pointIds);
        const remainingPoints = original(item).points.filter(
          point => !deletedIds.has(point.id),
        );
        detachPhotos(items, item.workTypeId, deletedIds);
        setPoints(item, remainingPoints, meta.timestamp);
        if (deletedIds.has(item.lastEntry?.pointId)) {
          item.lastEntry = null;
        }
      },
    ),

    /** Dispatch it through `storePhoto`, which writes the file first. */
    photoAdded: withTimestamp((items, {payload: photo, meta}) => {
      items[photo.itemId].photos.push(photo);
      items[photo.itemId].updatedAt = meta.timestamp;
    }),

    /** Payload: `[{itemId, id, changes}]`. */
    photosUpdated(items, {payload: updates}) {
      for (const [itemId, itemUpdates] of groupBy(
        updates,
        update => update.itemId,
      )) {
        const updatesById = indexById(itemUpdates);
        original(items[itemId]).photos.forEach((photo, index) => {
          if (updatesById.has(photo.id)) {
            Object.assign(
              items[itemId].photos[index],
              updatesById.get(photo.id).changes,
            );
          }
        });
      }
    },

    /** Payload: photo records. Dispatch it through `deletePhotos`, which also deletes the files. */
    photosDeleted: withTimestamp((items, {payload: photos, meta}) => {
      const deletedIds = new Set(photos.map(photo => photo.id));
      for (const itemId of new Set(photos.map(photo => photo.itemId))) {
        const item = items[itemId];
        item.photos = original(item).photos.filter(
          photo => !deletedIds.has(photo.id),
        );
        item.updatedAt = meta.timestamp;
      }
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(itemDeleted, (items, {payload: {item}}) => {
        detachPhotos(
          items,
          item.workTypeId,
          new Set(item.points.map(point => point.id)),
        );
        delete items[item.id];
      })
      .addMatcher(
        isAnyOf(workTypeAdded, projectDataStored),
        (items, {payload}) => {
          putRecords(items, payload.items);
        },
      )
      .addMatcher(
        isAnyOf(workTypeDeleted, projectDeleted),
        (items, {payload}) => {
          removeRecords(items, payload.itemIds);
        },
      ),
});

export const {
  itemAdded,
  itemsReordered,
  itemUpdated,
  photoAdded,
  photosDeleted,
  photosUpdated,
  pointsDeleted,
  pointsReordered,
  pointsUpserted,
  pointValueEntered,
} = itemsSlice.actions;
