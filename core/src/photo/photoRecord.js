import {calculateMegapixels} from './resolutions.js';

// The platform does not name the source of a fix, so its accuracy decides.
const MAX_GNSS_ACCURACY_METERS = 20;

function getLocationSource(fix) {
  if (fix === null) {
    return 'none';
  }
  const isPrecise =
    fix.accuracy !== null && fix.accuracy <= MAX_GNSS_ACCURACY_METERS;
  return isPrecise ? 'gnss' : 'network';
}

function getDeliveryMeta({middleClassification, smallClassification}) {
  return {middleClassification, smallClassification};
}

/**
 * Builds the record of a new photo, without its hash. `itemId` is the item of
 * the first row of `snapshot`, `size` is `{widthPx, heightPx}`, and `fix` is
 * `{latitude, longitude, accuracy}` or null.
 */
export function createPhotoRecord({
  id,
  workType,
  itemId,
  snapshot,
  size,
  mode,
  takenAt,
  fix,
  isLicenseActive,
}) {
  const pointIds = snapshot.rows
    .map(row => row.pointId)
    .filter(pointId => pointId !== null);
  return {
    id,
    pointId: pointIds[0] ?? null,
    pointIds,
    itemId,
    fileUri: `projects/${workType.projectId}/${id}.jpg`,
    widthPx: size.widthPx,
    heightPx: size.heightPx,
    megapixels: calculateMegapixels(size),
    mode,
    takenAt,
    latitude: fix?.latitude ?? null,
    longitude: fix?.longitude ?? null,
    locationAccuracy: fix?.accuracy ?? null,
    locationSource: getLocationSource(fix),
    blackboardSnapshot: snapshot,
    tamperState: 'ok',
    deliveryMeta: isLicenseActive ? getDeliveryMeta(workType) : null,
  };
}
