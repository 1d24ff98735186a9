import account from './account.js';
import blackboards from './blackboards.js';
import camera from './camera.js';
import common from './common.js';
import delivery from './delivery.js';
import exportTexts from './exports.js';
import ledger from './ledger.js';
import measurements from './measurements.js';
import projects from './projects.js';
import recovery from './recovery.js';
import reports from './reports.js';
import settings from './settings.js';
import sketches from './sketches.js';

export default {
  account,
  blackboards,
  camera,
  common,
  delivery,
  exports: exportTexts,
  ledger,
  measurements,
  projects,
  recovery,
  reports,
  settings,
  sketches,
};
