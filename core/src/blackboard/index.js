export {BOARD_COLORS, changeBoardColor} from './boardColors.js';
export {extractBlackboardEdits} from './edits.js';
export {findMissingGlyphs, parseBlackboardFont} from './layout/font.js';
export {layoutBlackboard} from './layout/layoutBlackboard.js';
export {layoutSketch} from './layout/layoutSketch.js';
export {
  getTableRowCount,
  isStationTemplate,
  resolveTemplate,
} from './resolveTemplate.js';
export {buildBlackboardSnapshot, listManualFields} from './snapshot.js';
export {BLACKBOARD_TEMPLATES, findBuiltInTemplate} from './templates/index.js';
export {MAX_STATION_ROW_COUNT} from './templates/tableTemplates.js';
export {getBlackboardTerm, getFieldLabel, getTemplateName} from './terms.js';
export {listBoardItems, listStationEntries} from './stationEntries.js';
