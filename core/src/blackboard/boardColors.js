const CHALK_COLORS = {
  white: '#FFFFFF',
  yellow: '#FFE066',
  orange: '#FF9F43',
  pink: '#FF8FA3',
  green: '#8CE99A',
  blue: '#74C0FC',
};

const MARKER_COLORS = {
  black: '#111111',
  red: '#C1121F',
  brown: '#8A4B00',
  purple: '#862E9C',
  green: '#0B6B2B',
  blue: '#0B57B0',
};

/**
 * Each board colour with its text palette. Palettes correspond by index: the
 * first entry is the plain text colour and the second marks measured values.
 */
export const BOARD_COLORS = {
  green: {fill: '#12402F', textColors: CHALK_COLORS},
  black: {fill: '#17191C', textColors: CHALK_COLORS},
  white: {fill: '#F7F7F2', textColors: MARKER_COLORS},
};

/** Returns `template` on another board colour, with each text colour replaced by its legible counterpart. */
export function changeBoardColor(template, boardColor) {
  const oldColors = Object.values(BOARD_COLORS[template.boardColor].textColors);
  const newColors = Object.values(BOARD_COLORS[boardColor].textColors);
  const convertColor = color =>
    newColors[oldColors.indexOf(color)] ?? newColors[0];

  return {
    ...template,
    boardColor,
    textColor: convertColor(template.textColor),
    fields: template.fields.map(field => ({
      ...field,
      color: convertColor(field.color),
    })),
  };
}
