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
const SIZE = getFrameSize(getResolution('cals-1'), ORIENTATION);
const VIEWPOINTS = [
  {cameraX: -0.6},
  {cameraX: 1.2},
  {cameraX: -1.6, zoomRatio: 1.3},
];
const FIX = {latitude: 35.68124, longitude: 139.76713, accuracy: 4};
const MINUTES_BETWEEN_PHOTOS = 7;

// A shot of several items is a station photo, and one without `pointIndex` an overview.
const SHOTS = [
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
function drawPhoto(scene, displayList) {
  const {minimumWidthPx} = displayList;
  const limits = getPlacementLimits({
    displayList,
    minimumWidthPx,
    orientation: ORIENTATION,
  });
  const placement = getDefaultPlacement(ORIENTATION, limits);
  const boardMatrix = new DOMMatrix()
    .translate(placement.x * SIZE.widthPx, placement.y * SIZE.heightPx)
    .scale((placement.width * SIZE.widthPx) / displayList.width);

  const canvas = new OffscreenCanvas(SIZE.widthPx, SIZE.heightPx);
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.drawImage(scene, 0, 0);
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

async function writePhoto({language, services, store}, {shot, scene, time}) {
  const {blackboardFont, camera, crypto, fileSystem} = services;
  const state = store.getState();
  const entries = shot.itemIds.map(itemId => {
    const item = state.items[itemId];
    const point = item.points[shot.pointIndex];
    return {item, point: point ? {...point, ...shot.outdatedValues} : null};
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
    date: formatLocalDate(time),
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
    size: SIZE,
    mode: 'cals',
    takenAt: formatLocalTimestamp(time),
    fix: FIX,
    isLicenseActive: false,
  });
  const jpegBytes = await encodeCanvas(drawPhoto(scene, displayList));
  const {bytes, hash} = await writePhotoMetadata(
    {jpegBytes, photo, device: camera.deviceInfo},
    crypto.computeSha256,
  );
  await fileSystem.writeFile(fileSystem.getDocumentUri(photo.fileUri), bytes);
  return {...photo, hash};
}

/** Adds 14 verifiable photos to the project `road`, with the ids `photo-<id of the first point or the item>`. */
export async function addSamplePhotos(context) {
  const scenes = VIEWPOINTS.map(viewpoint =>
    drawWorkSite({...SIZE, ...viewpoint}),
  );
  const photos = await Promise.all(
    SHOTS.map((shot, index) =>
      writePhoto(context, {
        shot,
        scene: scenes[index % scenes.length],
        time: dayjs().subtract(
          (SHOTS.length - index) * MINUTES_BETWEEN_PHOTOS,
          'minute',
        ),
      }),
    ),
  );
  photos.forEach(photo => context.store.dispatch(photoAdded(photo)));
}
