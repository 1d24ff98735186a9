export {BOARD_COLORS, changeBoardColor} from './boardColors.js';
export {containBox, getFrameBox} from './boxes.js';
export * from './customTemplates.js';
export {applyBlackboardEdits, extractBlackboardEdits} from './edits.js';
export * from './elements.js';
export {
  BOUND_FIELD_KEYS,
  ROW_FIELD_KEYS,
  isManualField,
} from './fieldValues.js';
export {ALIGNMENTS} from './layout/fitText.js';
export {parseBlackboardFont} from './layout/font.js';
export {
  findOverlappingFieldKeys,
  layoutBlackboard,
  layoutElement,
} from './layout/layoutBlackboard.js';
export {layoutSketch} from './layout/layoutSketch.js';
export {BLACKBOARD_LIMITS} from './limits.js';
export {
  getTableRowCount,
  hasTable,
  resolveTemplate,
} from './resolveTemplate.js';
export {buildBlackboardSnapshot, listManualFields} from './snapshot.js';
export {listBoardItems, listStationEntries} from './stationEntries.js';
export {LABEL_POSITIONS} from './templates/defineTemplate.js';
export {
  BLACKBOARD_TEMPLATES,
  findBuiltInTemplate,
  listStationTemplates,
} from './templates/index.js';
export {getBlackboardTerm, getFieldLabel, getTemplateName} from './terms.js';
