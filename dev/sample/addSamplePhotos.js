import {
  buildBlackboardSnapshot,
  createPhotoRecord,
  formatLocalDate,
  formatLocalTimestamp,
  getDefaultPlacement,
  getFrameSize,
  getPlacementLimits,
  getResolution,
  layoutBlackboard,
  resolveTemplate,
  writePhotoMetadata,
} from '@sokuten/core';
import dayjs from 'dayjs';

import {photoAdded} from '../../mobile/src/store/projects/itemsSlice.js';
import {loadSketchGraphic} from '../../mobile/src/store/sketches/loadSketchGraphic.js';
import {drawWorkSite, encodeCanvas} from '../workSite/drawWorkSite.js';

const ORIENTATION = 'landscape';
const PHOTO_SIZE = getFrameSize(getResolution('cals-1'), ORIENTATION);
const VIEWPOINTS = [
  {cameraX: -0.6},
  {cameraX: 1.2},
  {cameraX: -1.6, zoomRatio: 1.3},
];
const LOCATION_FIX = {latitude: 35.68124, longitude: 139.76713, accuracy: 4};
const MINUTES_BETWEEN_PHOTOS = 7;

// A subject with several `itemIds` is a station photo, and one without `pointIndex` an overview.
const SUBJECTS = [
  {itemIds: ['width']},
  {itemIds: ['elevation', 'width', 'thickness'], pointIndex: 0},
  ...[1, 2, 3, 4].map(pointIndex => ({itemIds: ['elevation'], pointIndex})),
  {
    itemIds: ['elevation'],
    pointIndex: 5,
    outdatedValues: {actualValue: '12.433'},
  },
  ...[6, 7].map(pointIndex => ({itemIds: ['elevation'], pointIndex})),
  ...[1, 2].map(pointIndex => ({itemIds: ['width'], pointIndex})),
  {itemIds: ['thickness'], pointIndex: 1},
  ...[0, 1].map(pointIndex => ({itemIds: ['ditch-elevation'], pointIndex})),
];

/** Draws on a browser canvas, because loading and running CanvasKit would add seconds to each page load. */
function drawPhoto(background, displayList) {
  const {minimumWidthPx} = displayList;
  const limits = getPlacementLimits({
    displayList,
    minimumWidthPx,
    orientation: ORIENTATION,
  });
  const placement = getDefaultPlacement(ORIENTATION, limits);
  const boardMatrix = new DOMMatrix()
    .translate(
      placement.x * PHOTO_SIZE.widthPx,
      placement.y * PHOTO_SIZE.heightPx,
    )
    .scale((placement.width * PHOTO_SIZE.widthPx) / displayList.width);

  const canvas = new OffscreenCanvas(PHOTO_SIZE.widthPx, PHOTO_SIZE.heightPx);
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.drawImage(background, 0, 0);
  Object.assign(context, {lineCap: 'round', lineJoin: 'round'});
  for (const node of displayList.nodes.filter(({type}) => type === 'path')) {
    const {x = 0, y = 0, scale = 1} = node.transform ?? {};
    const path = new Path2D(node.d);
    context.setTransform(boardMatrix.translate(x, y).scale(scale));
    Object.assign(context, {
      fillStyle: node.fill,
      strokeStyle: node.stroke,
      lineWidth: node.strokeWidth,
    });
    if (node.fill) {
      context.fill(path);
    }
    if (node.stroke && node.strokeWidth > 0) {
      context.stroke(path);
    }
  }
  return canvas;
}

async function writePhoto(
  {language, services, store},
  {subject, background, captureTime},
) {
  const {blackboardFont, camera, crypto, fileSystem} = services;
  const state = store.getState();
  const entries = subject.itemIds.map(itemId => {
    const item = state.items[itemId];
    const point = item.points[subject.pointIndex];
    return {item, point: point ? {...point, ...subject.outdatedValues} : null};
  });
  const [{item, point}] = entries;
  const workType = state.workTypes[item.workTypeId];
  const isStation = entries.length > 1;
  const {template} = resolveTemplate({
    owner: isStation ? workType : item,
    isLicenseActive: false,
    stationRowCount: isStation ? entries.length : null,
  });
  const project = state.projects[workType.projectId];
  const snapshot = buildBlackboardSnapshot({
    project,
    workType,
    entries,
    template,
    texts: {},
    language,
  });
  const displayList = layoutBlackboard({
    font: await blackboardFont.loadFont(),
    template,
    snapshot,
    date: formatLocalDate(captureTime),
    language,
    sketchGraphic: await loadSketchGraphic(
      services,
      state.sketches[item.sketchId],
    ),
  });

  const photo = createPhotoRecord({
    id: `photo-${(point ?? item).id}`,
    workType,
    itemId: item.id,
    snapshot,
    size: PHOTO_SIZE,
    mode: 'cals',
    takenAt: formatLocalTimestamp(captureTime),
    fix: LOCATION_FIX,
    isLicenseActive: false,
  });
  const jpegBytes = await encodeCanvas(drawPhoto(background, displayList));
  const {bytes, hash} = await writePhotoMetadata(
    {jpegBytes, photo, device: camera.deviceInfo},
    crypto.computeSha256,
  );
  await fileSystem.writeFile(fileSystem.getDocumentUri(photo.fileUri), bytes);
  return {...photo, hash};
}

/** Adds 14 verifiable photos to the project `road`, with the ids `photo-<id of the first point or the item>`. */
export async function addSamplePhotos(context) {
  const backgrounds = VIEWPOINTS.map(viewpoint =>
    drawWorkSite({...PHOTO_SIZE, ...viewpoint}),
  );
  const photos = await Promise.all(
    SUBJECTS.map((subject, index) =>
      writePhoto(context, {
        subject,
        background: backgrounds[index % backgrounds.length],
        captureTime: dayjs().subtract(
          (SUBJECTS.length - index) * MINUTES_BETWEEN_PHOTOS,
          'minute',
        ),
      }),
    ),
  );
  photos.forEach(photo => context.store.dispatch(photoAdded(photo)));
}
