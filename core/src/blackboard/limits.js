export const BLACKBOARD_LIMITS = {
  minFontSize: 10,
  maxFontSize: 72,
  minElementSize: 20,
  minBoardSize: 120,
  maxBoardSize: 760,
  minRowCount: 2,
  maxRowCount: 8,
  fieldCount: 30,
  ruleCount: 40,
};
