export {LIMITS} from './limits.js';
export {
  getPointPhotoStatus,
  groupPhotosByItem,
  indexPhotosByPointId,
  isPhotoOutdated,
  listOutdatedRows,
} from './pointPhotos.js';
export {
  listPhotos,
  omitUnusedBlackboards,
  replacePhotos,
} from './projectData.js';
export {
  createItem,
  createPoint,
  createProject,
  createWorkType,
} from './records.js';
export {projectDataSchema} from './schemas.js';
