// `blackboardEdits` is `{boardColor, textColor, sketchBox, fields: {[key]: changes}}`. The sketch
// box and each field hold only the properties that differ from the template.
import {changeBoardColor} from './boardColors.js';
import {clampBox, getFrameBox} from './boxes.js';

const BOX_PROPERTIES = ['x', 'y', 'width', 'height'];
const FIELD_PROPERTIES = [...BOX_PROPERTIES, 'fontSize', 'color', 'align'];

/** Returns `template` with `edits`, which may be null. Edits of a removed field are ignored. */
export function applyBlackboardEdits(template, edits) {
  if (!edits) {
    return template;
  }
  const frame = getFrameBox(template);
  const recolored = changeBoardColor(template, edits.boardColor);
  return {
    ...recolored,
    textColor: edits.textColor,
    sketchBox:
      template.sketchBox &&
      clampBox({...template.sketchBox, ...edits.sketchBox}, frame),
    fields: recolored.fields.map(field => {
      const editedField = {...field, ...edits.fields[field.key]};
      return {...editedField, ...clampBox(editedField, frame)};
    }),
  };
}

/** Returns the part of `edits`, which may be null, that suits any other template. */
export function pickColorEdits(edits) {
  if (!edits) {
    return null;
  }
  const fieldColors = Object.entries(edits.fields)
    .filter(([, {color}]) => color)
    .map(([key, {color}]) => [key, {color}]);
  return {...edits, sketchBox: {}, fields: Object.fromEntries(fieldColors)};
}

function pickChanges(original, edited, propertyNames) {
  return Object.fromEntries(
    propertyNames
      .filter(name => original?.[name] !== edited?.[name])
      .map(name => [name, edited[name]]),
  );
}

function hasEntries(object) {
  return Object.keys(object).length > 0;
}

/** Returns the edits that turn `template` into `draft`, which has the same elements, or null without any. */
export function extractBlackboardEdits(template, draft) {
  const {boardColor, textColor} = draft;
  const recolored = changeBoardColor(template, boardColor);
  const sketchBox = pickChanges(
    template.sketchBox,
    draft.sketchBox,
    BOX_PROPERTIES,
  );
  const fields = Object.fromEntries(
    recolored.fields
      .map((field, index) => [
        field.key,
        pickChanges(field, draft.fields[index], FIELD_PROPERTIES),
      ])
      .filter(([, changes]) => hasEntries(changes)),
  );
  const isEdited =
    boardColor !== template.boardColor ||
    textColor !== template.textColor ||
    hasEntries(sketchBox) ||
    hasEntries(fields);
  return isEdited ? {boardColor, textColor, sketchBox, fields} : null;
}
