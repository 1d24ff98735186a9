import {
  formatSnapshotRow,
  formatStandard,
  isPhotoOutdated,
} from '@sokuten/core';

import {buildBadge} from './badges.js';
import {formatCaptureTime} from './formatters.js';

const JUDGEMENT_TONES = {pass: 'success', fail: 'danger', pending: 'neutral'};
const TAMPER_TONES = {ok: 'success', altered: 'warning', unknown: 'warning'};
const COORDINATE_DECIMAL_PLACES = 5;

/** The server verifies every file that it receives, so only a missing one is 'unknown'. */
export function hasPhotoFile(photo) {
  return photo.tamperState !== 'unknown';
}

function buildRowView(row, {texts, language}) {
  const values = formatSnapshotRow(row);
  const tone = JUDGEMENT_TONES[values.judgement];
  return {
    ...values,
    itemName: row.itemName,
    standard: formatStandard(row, language),
    judgementBadge: buildBadge(tone, texts.photo.judgements[values.judgement]),
  };
}

function buildDifferenceBadge(row, request) {
  const {difference, judgementBadge} = buildRowView(row, request);
  return {...judgementBadge, text: `${judgementBadge.text} ${difference}`};
}

function listPointRows(photo) {
  return photo.blackboardSnapshot.rows.filter(row => row.pointId !== null);
}

function buildLocationView(
  {latitude, longitude, locationAccuracy, locationSource},
  texts,
) {
  if (latitude === null || longitude === null) {
    return null;
  }
  return {
    coordinates: [latitude, longitude]
      .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_PLACES))
      .join(', '),
    source: texts.photo.locationSources[locationSource],
    accuracy: locationAccuracy && `±${Math.round(locationAccuracy)} m`,
  };
}

function buildPhotoView({texts, language}, photo, pointsById) {
  const {id, tamperState, blackboardSnapshot} = photo;
  return {
    id,
    label: blackboardSnapshot.pointLabel ?? texts.terms.overview,
    workTypeName: blackboardSnapshot.workTypeName,
    takenAt: formatCaptureTime(photo.takenAt, language),
    hasFile: hasPhotoFile(photo),
    isAltered: tamperState === 'altered',
    tamperBadge: buildBadge(
      TAMPER_TONES[tamperState],
      texts.photo.tamperStates[tamperState],
    ),
    isOutdated: isPhotoOutdated(photo, pointsById),
  };
}

/** `pointsById` holds the points of the item `itemId`, and selects that item's row of a station photo. */
export function buildPhotoCardView(
  request,
  {photo, itemId, pointsById = new Map()},
) {
  const rows = listPointRows(photo);
  const row = rows.find(({pointId}) => pointsById.has(pointId)) ?? rows[0];
  const view = buildPhotoView(request, photo, pointsById);
  const warningBadges = [
    photo.tamperState !== 'ok' && view.tamperBadge,
    view.isOutdated && buildBadge('warning', request.texts.terms.outdated),
  ];
  return {
    ...view,
    itemId,
    itemName: photo.blackboardSnapshot.rows[0].itemName,
    differenceBadge: row && buildDifferenceBadge(row, request),
    warningBadges: warningBadges.filter(Boolean),
  };
}

export function buildPhotoDetailView(request, {photo, pointsById}) {
  const {texts} = request;
  const rows = listPointRows(photo).map(row => buildRowView(row, request));
  const manualTexts = photo.blackboardSnapshot.manualTexts.filter(
    ({text}) => text !== '',
  );
  return {
    ...buildPhotoView(request, photo, pointsById),
    rows,
    manualTexts,
    hasBoardValues: rows.length + manualTexts.length > 0,
    location: buildLocationView(photo, texts),
    size: `${photo.widthPx} × ${photo.heightPx}`,
    mode: texts.photo.modes[photo.mode],
  };
}
