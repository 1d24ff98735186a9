export {
  alignPlacement,
  BOARD_CORNERS,
  dragPlacementCorner,
  findNearestCorner,
  getDefaultPlacement,
  getPlacementLimits,
  movePlacement,
  resizePlacement,
  scalePlacement,
} from './boardPlacement.js';
export {
  compositePhoto,
  planPhotoGeometry,
  renderDisplayList,
} from './compositePhoto.js';
export {getDeliveryFields} from './deliveryFields.js';
export {inspectCapture} from './inspectCapture.js';
export {createPhotoRecord} from './photoRecord.js';
export {
  calculateMegapixels,
  getFrameSize,
  getResolution,
  RESOLUTIONS,
} from './resolutions.js';
export {
  readPhotoIdentity,
  verifyPhoto,
  verifyPhotoRecord,
} from './tamperHash.js';
export {writePhotoMetadata} from './writePhotoMetadata.js';
