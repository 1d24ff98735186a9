export const BLACKBOARD_LIMITS = {
  minFontSize: 10,
  maxFontSize: 72,
  minElementSize: 20,
  minRowCount: 2,
  maxRowCount: 8,
  fieldCount: 30,
  ruleCount: 40,
};
